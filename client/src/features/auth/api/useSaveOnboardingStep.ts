import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ProfileUpdate } from '../../../api/schema';
import { PROFILE_QUERY_KEY } from '../../../api/topics';
import { useApi } from '../../../api/useApi';

/** Bypasses the pending-edit queue: the next step needs the server to have accepted this one. */
export function useSaveOnboardingStep() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileUpdate) => api.patch('/me', { body }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}
