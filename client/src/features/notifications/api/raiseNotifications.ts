import type { BackgroundContext } from '../../../runBackgroundSync';
import { collectNotifications } from './collectNotifications';

const MAX_RAISED_COUNT = 5;

/** Without the permission, notifications stay on the server for the in-app banner. */
export async function raiseNotifications({ api, ports }: BackgroundContext): Promise<void> {
  if ((await ports.notifications.getPermission()) !== 'granted') return;

  await collectNotifications(api, async (notifications) => {
    for (const { id, title, body, cellId } of notifications.slice(-MAX_RAISED_COUNT)) {
      await ports.notifications.schedule({ id: `cell-taken-${id}`, title, body, cellId });
    }
  });
}
