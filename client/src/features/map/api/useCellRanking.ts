import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';
import { useCurrentWeekData } from '../../../hooks/useCurrentWeekData';

export function useCellRanking(cellId: string, scope: string) {
  const api = useApi();
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['territory', 'ranking', scope, cellId],
    queryFn: ({ signal }) => api.get('/cells/{cellId}', { path: { cellId }, query: { scope }, signal }),
  });
  return { ...query, data: useCurrentWeekData(query, query.data?.resetsAt) };
}
