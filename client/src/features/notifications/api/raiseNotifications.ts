import type { BackgroundContext } from '../../../runBackgroundSync';

const MAX_RAISED_COUNT = 5;

/**
 * Raises the newest stored notifications as local ones, and only then acknowledges them.
 * Without the permission they stay on the server, for the in-app banner.
 */
export async function raiseNotifications({ api, ports }: BackgroundContext): Promise<void> {
  if ((await ports.notifications.getPermission()) !== 'granted') return;

  const notifications = await api.get('/notifications');
  const newest = notifications.at(-1);
  if (!newest) return;

  for (const { id, title, body, cellId } of notifications.slice(-MAX_RAISED_COUNT)) {
    await ports.notifications.schedule({ id: `cell-taken-${id}`, title, body, cellId });
  }
  await api.delete('/notifications', { query: { throughId: newest.id } });
}
