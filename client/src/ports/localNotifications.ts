/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  cellId?: string;
  /** Absent to show the notification at once. */
  showAt?: Date;
}

export type NotificationTap = Pick<LocalNotification, 'cellId'>;

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(notification: LocalNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}
