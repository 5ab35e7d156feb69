import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { LocalNotifications, NotificationPermission } from '../ports/localNotifications';

const CHANNEL_ID = 'game';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** No notification handler is set, so the system shows nothing while the app is in the foreground. */
export const localNotifications: LocalNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async schedule({ id, title, body, cellId, showAt }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: cellId ? { cellId } : {} },
      trigger: showAt
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
    });
  },

  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const cellId = response.notification.request.content.data?.cellId;
      listener(typeof cellId === 'string' ? { cellId } : {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
