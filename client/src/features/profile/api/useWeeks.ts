import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import type { WeekPage, WeekSummary } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

const getWeekKey = (week: WeekSummary) => week.weekKey;

/** Lists the viewer's weeks, newest first. A new `currentWeekKey` starts a new list. */
export function useWeeks(currentWeekKey: string) {
  const api = useApi();
  return usePagedQuery<WeekPage>({
    queryKey: ['territory', 'weeks', currentWeekKey],
    fetchPage: (cursor, signal) => api.get('/me/weeks', { query: { cursor }, signal }),
    getItemKey: getWeekKey,
  });
}

/** Returns the current week and the two before it. Rivals' rides cannot change those two, hence the topic. */
export function useRecapWeeks(currentWeekKey: string) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['rides', 'recapWeeks', currentWeekKey],
    queryFn: ({ signal }) => api.get('/me/weeks', { query: { limit: 3 }, signal }),
  });
}
