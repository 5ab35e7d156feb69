import { act, screen } from '@testing-library/react-native';

import { buildNotification, buildProfile } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl, signOut } from '../support/userActions';

const NOTIFICATION = buildNotification();

async function receiveNotifications(notifications) {
  const app = await renderApp({ url: '/profile' });
  app.backend.setRoute('GET /notifications', notifications);
  app.backend.emitLiveEvent('notifications');
  await advanceTime(1000);
  return app;
}

function renderWithReminder(options = {}) {
  const routes = { 'GET /me': buildProfile({ isSundayReminderEnabled: true }) };
  return renderApp({ url: '/profile', routes, ...options });
}

const listReminderTimes = (ports) => ports.notifications.scheduled.map(({ showAt }) => showAt.toISOString());

test('the same installation token is registered at each start', async () => {
  const { backend, restart } = await renderApp({ url: '/profile' });

  await restart();

  const tokens = backend.listRequests('PUT /me/installation').map((request) => request.body.token);
  expect(tokens).toEqual([expect.any(String), tokens[0]]);
});

describe('the banner', () => {
  test('shows a notification and acknowledges it', async () => {
    const { backend } = await receiveNotifications([NOTIFICATION]);

    expect(screen.getByText('Your cell was taken')).toBeOnTheScreen();
    expect(backend.listRequests('DELETE /notifications')).toMatchObject([
      { query: { throughId: NOTIFICATION.id } },
    ]);
  });

  test('shows the newest notification and counts the others', async () => {
    await receiveNotifications([NOTIFICATION, buildNotification({ id: '1001', body: 'Newest body.' })]);

    expect(screen.getByText(/Newest body\.\s+You lost squares to 1 earlier ride too\./)).toBeOnTheScreen();
  });

  test('opens the square', async () => {
    await receiveNotifications([NOTIFICATION]);

    await pressControl('Show the square');

    expect(screen.getByText(NOTIFICATION.cellId)).toBeOnTheScreen();
  });
});

test('a tap on a system notification opens the square', async () => {
  const { ports } = await renderApp({ url: '/profile' });

  act(() => ports.notifications.emitTap({ cellId: NOTIFICATION.cellId }));
  await advanceTime();

  expect(screen.getByText(NOTIFICATION.cellId)).toBeOnTheScreen();
});

describe('the Sunday reminder', () => {
  test("is scheduled for each of the profile's times, asking to sync", async () => {
    const { ports } = await renderWithReminder();

    expect(listReminderTimes(ports)).toEqual(['2025-05-11T16:00:00.000Z', '2025-05-18T16:00:00.000Z']);
    expect(ports.notifications.scheduled[0].body).toContain("sync today's rides");
  });

  test('skips a cached time that has passed', async () => {
    const { ports, restart, setNow } = await renderWithReminder();

    await setNow('2025-05-11T17:00:00Z');
    await restart();

    expect(listReminderTimes(ports)).toEqual(['2025-05-18T16:00:00.000Z']);
  });

  test('is cancelled by its switch, also offline', async () => {
    const { ports, setDevice } = await renderWithReminder();
    await setDevice({ isAirplaneMode: true });

    await pressControl(/Sunday evening reminder/, 'switch');

    expect(listReminderTimes(ports)).toEqual([]);
  });

  test('waits for the rider to allow notifications', async () => {
    const { ports } = await renderWithReminder({
      configurePorts: ({ notifications }) => (notifications.hasPrompted = false),
    });
    expect(listReminderTimes(ports)).toEqual([]);

    await pressControl('Allow notifications');

    expect(listReminderTimes(ports)).toHaveLength(2);
  });
});

test('signing out clears scheduled and delivered notifications', async () => {
  const { ports } = await renderWithReminder();
  await ports.notifications.schedule(NOTIFICATION);

  await signOut();

  expect(ports.notifications).toMatchObject({ scheduled: [], delivered: [] });
});

test('the background task is registered for as long as the rider is signed in', async () => {
  const { ports } = await renderApp({ url: '/profile' });
  expect(ports.backgroundTask.isRegistered).toBe(true);

  await signOut();

  expect(ports.backgroundTask.isRegistered).toBe(false);
});
