import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './apiError';

const STALE_TIME_MS = 30_000;

/** Spread into a query with many short-lived keys, such as a search. It is not persisted. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 5 * 60_000, meta: { isTransient: true } } as const;

export function createQueryClient(isOffline: () => boolean): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline query fails and keeps its data, where the default would leave a skeleton on screen.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // Restored data must outlive any time spent offline.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.isOutage && !isOffline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
