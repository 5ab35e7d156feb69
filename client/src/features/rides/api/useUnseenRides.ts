import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import type { UnseenRides } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import type { QueuedEdit } from '../../offline/core/edit';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';
import { applyEditToRides } from '../core/applyRideEdit';

function applyEditToUnseenRides(unseen: UnseenRides, edit: QueuedEdit): UnseenRides {
  const isMarkedSeen = edit.type === 'updateProfile' && edit.body.lastSeenRideId === unseen.lastRideId;
  return { ...unseen, latestRides: isMarkedSeen ? [] : applyEditToRides(unseen.latestRides, edit) };
}

/** Returns what the rides imported since the last ride result won. Without `latestRides` there is nothing to show. */
export function useUnseenRides() {
  const api = useApi();
  const query = useQuery({
    queryKey: ['rides', 'unseen'],
    queryFn: ({ signal }) => api.get('/me/unseen-rides', { signal }),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  return { ...query, data: useEditOverlay(query, applyEditToUnseenRides) };
}
