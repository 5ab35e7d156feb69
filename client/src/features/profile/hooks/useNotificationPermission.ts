import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { usePorts } from '../../../ports/PortsContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The permission is read again when the app returns to the foreground, as from the system settings. */
export function useNotificationPermission() {
  const { notifications } = usePorts();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
  });
  return { permission, requestPermission };
}
