import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const CELL_ID = '33U-389-5819';
const CONTENT = { title: 'Title', body: 'Body' };

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the status %j as %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await localNotifications.getPermission()).toBe(expected);
});

test('has a channel before the permission prompt on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await localNotifications.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('shows a notification without a time at once, carrying its cell', async () => {
  await localNotifications.schedule({ ...CONTENT, id: 'taken', cellId: CELL_ID });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'taken',
    content: { ...CONTENT, data: { cellId: CELL_ID } },
    trigger: { channelId: 'game' },
  });
});

test('schedules a notification for its time', async () => {
  const showAt = new Date('2025-05-11T16:00:00Z');

  await localNotifications.schedule({ ...CONTENT, id: 'reminder', showAt });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({ type: 'date', date: showAt, channelId: 'game' });
});

test('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ cellId: CELL_ID }));
  const listener = jest.fn();

  localNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ cellId: CELL_ID }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a later tap on a notification without data', () => {
  const listener = jest.fn();
  localNotifications.subscribeToTaps(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  emitResponse(buildResponse(null));

  expect(listener.mock.calls).toEqual([[{}]]);
});
