import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';
import { useCurrentWeekData } from '../../../hooks/useCurrentWeekData';
import { ME_SCOPE, type MapMode } from '../core/mapRequest';

/** `week` is a week key, `all` for explored cells, or undefined for the current week. */
function useCellMapQuery(scope: string, week: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['territory', 'cells', scope, week ?? 'current'],
    queryFn: ({ signal }) => api.get('/cells', { query: { scope, week }, signal }),
  });
}

/** The cells around the home city, and all of the scope's own. */
export function useCellMap(scope: string, mode: MapMode) {
  const isWeekly = mode === 'week';
  const query = useCellMapQuery(scope, isWeekly ? undefined : 'all');
  const data = useCurrentWeekData(query, isWeekly ? query.data?.resetsAt : undefined);
  return { ...query, data };
}

export function usePastCellMap(weekKey: string) {
  return useCellMapQuery(ME_SCOPE, weekKey);
}
