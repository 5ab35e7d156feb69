import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/useApi';

export function useArchiveImports() {
  const api = useApi();
  return useQuery({
    queryKey: ['imports', 'archives'],
    queryFn: ({ signal }) => api.get('/archive-imports', { signal }),
  });
}

export function useIsImportingArchive(): boolean {
  return useArchiveImports().data?.some((archive) => archive.status === 'running') ?? false;
}
