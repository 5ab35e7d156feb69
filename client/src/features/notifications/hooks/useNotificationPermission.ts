import { useQuery, useQueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import type { NotificationPermission } from '../../../ports/localNotifications';
import { usePorts } from '../../../ports/PortsContext';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is read again whenever the app returns, as from the system settings. */
export function useNotificationPermission() {
  const { notifications } = usePorts();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  /** Shows the system prompt, so call it on a tap. */
  async function requestPermission(): Promise<NotificationPermission> {
    const newPermission = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, newPermission);
    return newPermission;
  }

  return { permission, requestPermission };
}
