import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { LinkableSource } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useViewerId } from '../../../store/SessionContext';
import { createHealthSyncStorage } from './healthSyncStorage';
import { invalidateImports } from './invalidateImports';
import { HEALTH_QUERY_KEY } from './useHealthStatus';

/** Deleting years of rides takes longer than an ordinary request. */
const UNLINK_TIMEOUT_MS = 120_000;

export function useUnlinkSource(source: LinkableSource) {
  const api = useApi();
  const userId = useViewerId();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(query: { deleteRides: boolean }) {
      await api.delete('/sources/{source}/link', { path: { source }, query, timeoutMs: UNLINK_TIMEOUT_MS });
      if (source === 'health') await createHealthSyncStorage(userId).clear();
      await invalidateImports(queryClient);
      await queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY });
    },
  });
}
