import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHasPassed } from './useHasPassed';

/** A phone whose clock is ahead gets the old week again, so the refetch repeats. */
const REFETCH_INTERVAL_MS = 20_000;

interface RefetchableQuery {
  refetch: (options?: RefetchOptions) => Promise<unknown>;
}

/** Whether the week of the query's data has ended. From then on, refetches until the new week arrives. */
export function useHasWeekEnded({ refetch }: RefetchableQuery, resetsAt: string | undefined): boolean {
  const hasEnded = useHasPassed(resetsAt);

  useEffect(() => {
    if (!hasEnded) return;
    const refetchWeek = () => void refetch({ cancelRefetch: false });
    refetchWeek();
    const timer = setInterval(refetchWeek, REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasEnded, refetch]);

  return hasEnded;
}

/** Returns the query's data, or undefined once its week has ended. */
export function useCurrentWeekData<Data>(
  query: RefetchableQuery & { data: Data | undefined },
  resetsAt: string | undefined,
): Data | undefined {
  return useHasWeekEnded(query, resetsAt) ? undefined : query.data;
}
