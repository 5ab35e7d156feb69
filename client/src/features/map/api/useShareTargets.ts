import { useMutation } from '@tanstack/react-query';

import type { TargetFormat } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { usePorts } from '../../../ports/PortsContext';

/** Downloads the scope's targets as a file for a route planner, and opens the share sheet with it. */
export function useShareTargets(scope: string) {
  const api = useApi();
  const { sharing } = usePorts();
  return useMutation({
    mutationFn: async (format: TargetFormat) =>
      sharing.shareTextFile(await api.get('/targets/export', { query: { format, scope } })),
  });
}
