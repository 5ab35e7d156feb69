import { createTestPorts } from '../tests/support/createTestPorts';
import { buildNotification, TEST_SESSION } from '../tests/support/fixtures';
import { runBackgroundSync } from './runBackgroundSync';
import { SESSION_KEY } from './store/sessionStorage';

const NOTIFICATION = buildNotification();

async function createSignedInPorts(device) {
  const { backend, ports } = createTestPorts({ device, routes: { 'GET /notifications': [NOTIFICATION] } });
  await ports.secureStorage.setItem(SESSION_KEY, JSON.stringify(TEST_SESSION));
  return { backend, ports };
}

test('sends no request while signed out', async () => {
  const { backend, ports } = createTestPorts();

  await runBackgroundSync(ports);

  expect(backend.requests).toEqual([]);
});

test('raises a stored notification locally and acknowledges it', async () => {
  const { backend, ports } = await createSignedInPorts();

  await runBackgroundSync(ports);

  expect(ports.notifications.delivered).toMatchObject([
    { title: 'Your cell was taken', cellId: NOTIFICATION.cellId },
  ]);
  expect(backend.listRequests('DELETE /notifications')).toMatchObject([
    { query: { throughId: NOTIFICATION.id } },
  ]);
});

test('leaves notifications for the in-app banner when the permission is denied', async () => {
  const { backend, ports } = await createSignedInPorts({ isNotificationsDenied: true });

  await runBackgroundSync(ports);

  expect(backend.listRequests('DELETE /notifications')).toEqual([]);
});

test('does not acknowledge a notification that it failed to raise', async () => {
  const { backend, ports } = await createSignedInPorts();
  jest.spyOn(ports.notifications, 'schedule').mockRejectedValue(new Error('scheduling failed'));

  await expect(runBackgroundSync(ports)).rejects.toThrow('scheduling failed');
  expect(backend.listRequests('DELETE /notifications')).toEqual([]);
});
