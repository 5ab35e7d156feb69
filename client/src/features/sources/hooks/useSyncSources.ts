import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LinkableSource } from '../../../api/schema';
import { invalidateTopics } from '../../../api/topics';
import { useApi } from '../../../api/useApi';
import { useErrorToast } from '../../../components/useErrorToast';
import { useHealthSync } from '../api/useHealthSync';

/** Returns a function that reads the health store, or has the server queue a sync of a platform. */
export function useSyncSource(): (source: LinkableSource) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const syncHealth = useHealthSync().mutateAsync;
  return useCallback(
    async (source) => {
      if (source === 'health') return syncHealth({ canPrompt: false });
      await api.post('/rides/import', { body: { source } });
      await invalidateTopics(queryClient, ['imports']);
    },
    [api, queryClient, syncHealth],
  );
}

/**
 * Returns a function that syncs every linked source. A source that fails delays no other, and is tried again by
 * the next sync. A platform's rides arrive afterwards, with a live event.
 */
export function useSyncSources(): () => Promise<void> {
  const api = useApi();
  const syncSource = useSyncSource();
  return useCallback(async () => {
    const links = await api.get('/sources');
    const activeLinks = links.filter((link) => link.isAvailable && link.status === 'linked');
    await Promise.all(activeLinks.map((link) => syncSource(link.source)));
  }, [api, syncSource]);
}

/** For a sync that the user asked for: shows its failure and never rejects. */
export function useManualSync(): () => Promise<void> {
  const syncSources = useSyncSources();
  const showErrorToast = useErrorToast();
  return () => syncSources().catch(showErrorToast);
}
