import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export const MAX_CITY_QUERY_LENGTH = 100;

export function useCitySearch(typedQuery: string) {
  const api = useApi();
  const query = useDebouncedValue(typedQuery);
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['cities', query],
    queryFn: async ({ signal }) => ({
      query,
      cities: await api.get('/cities', { query: { q: query }, signal }),
    }),
    placeholderData: keepPreviousData,
  });
}
