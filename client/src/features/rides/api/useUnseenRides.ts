import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';

/** Returns what the rides imported since the last ride result won. */
export function useUnseenRides() {
  const api = useApi();
  return useQuery({
    queryKey: ['rides', 'unseen'],
    queryFn: ({ signal }) => api.get('/me/unseen-rides', { signal }),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}
