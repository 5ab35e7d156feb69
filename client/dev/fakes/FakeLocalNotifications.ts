import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  NotificationTap,
} from '../../src/ports/localNotifications';
import type { DeviceSettingsStore } from './deviceSettings';

export class FakeLocalNotifications implements LocalNotifications {
  scheduled: LocalNotification[] = [];
  delivered: LocalNotification[] = [];
  /** False for a phone that has not shown the permission prompt yet. */
  hasPrompted = true;
  private readonly tapListeners = new Set<(tap: NotificationTap) => void>();

  constructor(private readonly settings: DeviceSettingsStore) {}

  async getPermission(): Promise<NotificationPermission> {
    if (!this.hasPrompted) return 'undetermined';
    return this.settings.getState().isNotificationsDenied ? 'denied' : 'granted';
  }

  requestPermission() {
    this.hasPrompted = true;
    return this.getPermission();
  }

  async schedule(notification: LocalNotification) {
    const list = notification.showAt ? 'scheduled' : 'delivered';
    this[list] = [...this[list].filter(({ id }) => id !== notification.id), notification];
  }

  async cancelScheduled() {
    this.scheduled = [];
  }

  async dismissDelivered() {
    this.delivered = [];
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  emitTap(tap: NotificationTap) {
    this.tapListeners.forEach((listener) => listener(tap));
  }
}
