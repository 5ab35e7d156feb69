import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';
import { useCurrentWeekData } from '../../../hooks/useCurrentWeekData';

export function useTargets(scope: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['territory', 'targets', scope],
    queryFn: ({ signal }) => api.get('/targets', { query: { scope }, signal }),
  });
  return { ...query, data: useCurrentWeekData(query, query.data?.resetsAt) };
}
