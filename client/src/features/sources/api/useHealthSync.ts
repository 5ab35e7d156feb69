import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';
import { usePorts } from '../../../ports/PortsContext';
import { useViewerId } from '../../../store/SessionContext';
import { invalidateImports } from './invalidateImports';
import { syncHealthStore } from './syncHealthStore';
import { HEALTH_QUERY_KEY, HEALTH_SYNC_STATE_QUERY_KEY } from './useHealthStatus';

const MUTATION_KEY = ['health-sync'];

export function useHealthSync() {
  const api = useApi();
  const ports = usePorts();
  const userId = useViewerId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ canPrompt }: { canPrompt: boolean }) =>
      syncHealthStore({
        api,
        ports,
        userId,
        canPrompt,
        onStateChange: (state) => queryClient.setQueryData(HEALTH_SYNC_STATE_QUERY_KEY, state),
      }),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY });
      void invalidateImports(queryClient);
    },
  });
}

/** The status of the latest health sync, whichever component started it. */
export function useHealthSyncStatus() {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  }).at(-1);
}
