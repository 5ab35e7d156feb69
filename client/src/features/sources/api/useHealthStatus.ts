import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { usePorts } from '../../../ports/PortsContext';
import { useViewerId } from '../../../store/SessionContext';
import type { HealthStatus } from '../core/healthIssue';
import { createHealthSyncStorage } from './healthSyncStorage';

export const HEALTH_QUERY_KEY = ['health'] as const;
export const HEALTH_SYNC_STATE_QUERY_KEY = [...HEALTH_QUERY_KEY, 'sync-state'] as const;

/** Always stale, so that returning from the system settings reads the access again. */
const DEVICE_QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, staleTime: 0 };

export function useHealthStatus(): HealthStatus {
  const { healthStore } = usePorts();
  const userId = useViewerId();
  const access = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [...HEALTH_QUERY_KEY, 'access'],
    queryFn: () => healthStore.getAccess(),
  });
  const syncState = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: HEALTH_SYNC_STATE_QUERY_KEY,
    queryFn: createHealthSyncStorage(userId).read,
  });
  return { access: access.data, syncState: syncState.data };
}
