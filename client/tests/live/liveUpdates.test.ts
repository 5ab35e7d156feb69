import { screen } from '@testing-library/react-native';

import { buildProfile } from '../support/fixtures';
import { advanceTime, renderApp, setAppState } from '../support/renderApp';

const REFETCH_DELAY_MS = 2000;

test('a burst of events refetches the queries of its topic once, and no others', async () => {
  const { backend } = await renderApp({ url: '/profile' });
  backend.requests.length = 0;

  for (let index = 0; index < 20; index += 1) backend.emitLiveEvent('profile');
  await advanceTime(REFETCH_DELAY_MS);

  expect(backend.requests.map((request) => request.route)).toEqual(['GET /me']);
});

test('a change missed while disconnected shows after reconnecting', async () => {
  const { backend } = await renderApp({ url: '/profile' });
  backend.closeSockets(1006);
  backend.setRoute('GET /me', buildProfile({ displayName: 'Renamed' }));
  await advanceTime(REFETCH_DELAY_MS);

  backend.emitLiveEvent('ready');
  await advanceTime(REFETCH_DELAY_MS);

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('the socket is open in the foreground only', async () => {
  const { backend } = await renderApp({ url: '/profile' });

  await setAppState('background');
  expect(backend.openSockets.size).toBe(0);

  await setAppState('active');
  expect(backend.openSockets.size).toBe(1);
});

test('close code 4401 returns to sign-in', async () => {
  const { backend } = await renderApp({ url: '/profile' });

  backend.closeSockets(4401);
  await advanceTime();

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});
