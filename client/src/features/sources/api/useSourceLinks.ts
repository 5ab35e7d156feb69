import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { applyHealthStatus } from '../core/healthIssue';
import { useHealthStatus } from './useHealthStatus';

/** One link for each source. That of `health` reflects this phone's access. */
export function useSourceLinks() {
  const api = useApi();
  const healthStatus = useHealthStatus();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['imports', 'source-links'],
    queryFn: ({ signal }) => api.get('/sources', { signal }),
    select: (links) =>
      links.map((link) => ({
        ...applyHealthStatus(link, healthStatus),
        // Offline, the end of a cached sync would never arrive.
        isSyncing: link.isSyncing && !isOffline,
      })),
  });
}

/** A sync that waits for its retry does not count. */
export function useIsSyncing(): boolean {
  return useSourceLinks().data?.some((link) => link.isSyncing && !link.retryAt) ?? false;
}
