import type { ApiClient } from '../../../api/apiClient';
import type { Notification } from '../../../api/schema';

/** Acknowledges notifications only after `deliver` has taken them, so a failure loses none. */
export async function collectNotifications(
  api: ApiClient,
  deliver: (notifications: Notification[]) => Promise<void> | void,
): Promise<void> {
  const notifications = await api.get('/notifications');
  const newest = notifications.at(-1);
  if (!newest) return;
  await deliver(notifications);
  await api.delete('/notifications', { query: { throughId: newest.id } });
}
