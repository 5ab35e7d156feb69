import { useMutation } from '@tanstack/react-query';

import type { CodeVerification } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useSessionActions } from '../../../store/SessionContext';

/** Signs in on success, after which the root guards leave the sign-in screens. */
export function useVerifyCode() {
  const api = useApi();
  const { signIn } = useSessionActions();
  return useMutation({
    mutationFn: async (body: CodeVerification) => signIn(await api.post('/auth/verify', { body })),
  });
}
