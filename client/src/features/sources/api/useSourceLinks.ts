import { type QueryClient, useQuery } from '@tanstack/react-query';

import type { SourceLink } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { applyHealthStatus } from '../core/healthIssue';
import { useHealthStatus } from './useHealthStatus';

const SOURCE_LINKS_QUERY_KEY = ['imports', 'source-links'] as const;

export function setCachedSourceLink(queryClient: QueryClient, link: SourceLink): void {
  queryClient.setQueryData<SourceLink[]>(SOURCE_LINKS_QUERY_KEY, (links) =>
    links?.map((cachedLink) => (cachedLink.source === link.source ? link : cachedLink)),
  );
}

/** One link for each source. That of `health` reflects this phone's access. */
export function useSourceLinks() {
  const api = useApi();
  const healthStatus = useHealthStatus();
  return useQuery({
    queryKey: SOURCE_LINKS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/sources', { signal }),
    select: (links) => links.map((link) => applyHealthStatus(link, healthStatus)),
  });
}
