import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useWeeks } from '../api/useWeeks';

/** Each bar is a touch target. */
const MIN_BAR_WIDTH = 44;
const MAX_BAR_COUNT = 8;
/** The screen's margins and the card's padding and border. */
const HORIZONTAL_INSET = 66;

/** Steps through the viewer's weeks, as many at a time as the chart has room for. */
export function useWeekPager(currentWeekKey: string) {
  const query = useWeeks(currentWeekKey);
  const { width } = useWindowDimensions();
  const [startIndex, setStartIndex] = useState(0);
  const barCount = Math.min(MAX_BAR_COUNT, Math.floor((width - HORIZONTAL_INSET) / MIN_BAR_WIDTH));
  const endIndex = startIndex + barCount;

  function getStatus() {
    const isIncomplete = !query.data || (query.items.length < endIndex && query.hasNextPage);
    if (isIncomplete) return query.isError && !query.isFetching ? 'error' : 'loading';
    // The list reaches back to the first ride, so without rides it holds only the current week.
    return query.items.length <= 1 && !query.items[0]?.rideCount ? 'empty' : 'ready';
  }

  function showOlder() {
    setStartIndex(endIndex);
    if (query.items.length < endIndex + barCount) query.loadMore();
  }

  const status = getStatus();
  return {
    status,
    error: query.error,
    weeks: query.items.slice(startIndex, endIndex),
    barCount,
    hasOlder: status === 'ready' && (query.items.length > endIndex || query.hasNextPage),
    hasNewer: startIndex > 0,
    showOlder,
    showNewer: () => setStartIndex(Math.max(0, startIndex - barCount)),
    retry: query.data ? query.loadMore : query.refetch,
  };
}
