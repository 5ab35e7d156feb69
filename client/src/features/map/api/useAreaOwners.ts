import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import type { CellOwner } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useCurrentWeekData } from '../../../hooks/useCurrentWeekData';

/** This week's users and their cells within `bbox`, for a map that was panned out of the home area. */
export function useAreaOwners(bbox: number[] | undefined): CellOwner[] | undefined {
  const api = useApi();
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['territory', 'area', bbox],
    queryFn: bbox ? ({ signal }) => api.get('/cells', { query: { bbox }, signal }) : skipToken,
    placeholderData: bbox ? keepPreviousData : undefined,
  });
  return useCurrentWeekData(query, query.data?.resetsAt)?.owners;
}
