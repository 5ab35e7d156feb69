import { useQuery } from '@tanstack/react-query';

import { ApiError } from '../../../api/apiError';
import { hasValidLength } from '../../../api/nameSchema';
import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';
import { DISPLAY_NAME_LENGTH } from '../core/profileSchemas';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export function isDisplayNameError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'name_taken' || error.code === 'invalid_name');
}

/** Checks a name as it is typed. A check that cannot reach the server reports nothing: saving checks again. */
export function useDisplayNameCheck(typedName: string) {
  const api = useApi();
  const displayName = useDebouncedValue(typedName);
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['displayNameCheck', displayName],
    queryFn: ({ signal }) =>
      api.get('/me/display-name-check', { query: { displayName }, signal }).then(() => true),
    enabled: hasValidLength(displayName, DISPLAY_NAME_LENGTH),
  });
  const isCurrent = displayName === typedName;
  return {
    isAvailable: isCurrent && query.isSuccess,
    refusal: isCurrent && isDisplayNameError(query.error) ? query.error : null,
  };
}
