import type { Ride, RidePage } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';
import { applyEditToRides } from '../core/applyRideEdit';

export const RIDE_LIST_QUERY_KEY = ['rides', 'list'];

const getRideKey = (ride: Ride) => ride.id;

export function useRides() {
  const api = useApi();
  const query = usePagedQuery<RidePage>({
    queryKey: RIDE_LIST_QUERY_KEY,
    fetchPage: (cursor, signal) => api.get('/rides', { query: { cursor }, signal }),
    getItemKey: getRideKey,
  });
  const items = useEditOverlay({ data: query.items, dataUpdatedAt: query.dataUpdatedAt }, applyEditToRides);
  return { ...query, items: items ?? [] };
}
