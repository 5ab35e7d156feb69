import { useQuery } from '@tanstack/react-query';

import { ApiError } from '../../../api/apiError';
import type { RideDetail } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import type { QueuedEdit } from '../../offline/core/edit';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';
import { applyRideEdit } from '../core/applyRideEdit';

export const getRideDetailQueryKey = (rideId: string) => ['rides', 'detail', rideId];

function applyEditToDetail(detail: RideDetail, edit: QueuedEdit): RideDetail {
  return { ...detail, ride: applyRideEdit(detail.ride, edit) };
}

/** A ride that the server no longer has is `isMissing`, and its cached data is withheld. */
export function useRideDetail(rideId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: getRideDetailQueryKey(rideId),
    queryFn: ({ signal }) => api.get('/rides/{rideId}', { path: { rideId }, signal }),
  });
  const detail = useEditOverlay(query, applyEditToDetail);
  const isMissing = query.error instanceof ApiError && query.error.isRefusal;
  return { ...query, data: isMissing ? undefined : detail, isMissing };
}
