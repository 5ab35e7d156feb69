import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';

export function useExplorerStats() {
  const api = useApi();
  return useQuery({
    queryKey: ['rides', 'explorer'],
    queryFn: ({ signal }) => api.get('/me/explorer', { signal }),
  });
}
