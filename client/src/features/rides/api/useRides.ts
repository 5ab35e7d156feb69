import type { Ride, RidePage } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';
import { applyEditToRides } from '../core/applyRideEdit';

const getRideKey = (ride: Ride) => ride.id;

export function useRides() {
  const api = useApi();
  const query = usePagedQuery<RidePage>({
    queryKey: ['rides', 'list'],
    fetchPage: (cursor, signal) => api.get('/rides', { query: { cursor }, signal }),
    getItemKey: getRideKey,
  });
  const items = useEditOverlay({ data: query.items, dataUpdatedAt: query.dataUpdatedAt }, applyEditToRides);
  return { ...query, items: items ?? [] };
}
