import { type InfiniteData, type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';

import type { RidePage } from '../../../api/schema';
import { invalidateTopics } from '../../../api/topics';
import { useApi } from '../../../api/useApi';
import { getRideDetailQueryKey } from './useRideDetail';
import { RIDE_LIST_QUERY_KEY } from './useRides';

/** Invalidation alone would leave the ride in the offline cache until a refetch succeeds. */
function removeCachedRide(queryClient: QueryClient, rideId: string): void {
  const removeFromPage = (page: RidePage) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== rideId),
  });
  queryClient.removeQueries({ queryKey: getRideDetailQueryKey(rideId) });
  queryClient.setQueryData<InfiniteData<RidePage>>(
    RIDE_LIST_QUERY_KEY,
    (list) => list && { ...list, pages: list.pages.map(removeFromPage) },
    // The time of the fetch decides which edits overlay the list.
    { updatedAt: queryClient.getQueryState(RIDE_LIST_QUERY_KEY)?.dataUpdatedAt },
  );
}

export function useDeleteRide(rideId: string, onDeleted: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/rides/{rideId}', { path: { rideId } }),
    onSuccess: () => {
      onDeleted();
      removeCachedRide(queryClient, rideId);
      void invalidateTopics(queryClient, ['rides', 'territory']);
    },
  });
}
