import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';

export function useRequestCode() {
  const api = useApi();
  return useMutation({ mutationFn: (email: string) => api.post('/auth/code', { body: { email } }) });
}
