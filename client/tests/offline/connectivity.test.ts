import { screen } from '@testing-library/react-native';

import { buildFailure } from '../support/FakeBackend';
import { buildProfile } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const OFFLINE_BAR = 'Offline, showing last sync';
const MAX_BACKOFF_MS = 30_000;

test('the bar goes and the data refreshes when the network returns', async () => {
  const { backend, setDevice } = await renderApp({ url: '/profile' });
  await setDevice({ isAirplaneMode: true });
  backend.setRoute('GET /me', buildProfile({ displayName: 'Renamed' }));

  await setDevice({ isAirplaneMode: false });

  expect(screen.queryByText(OFFLINE_BAR)).toBeNull();
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('the bar shows for as long as the server is down', async () => {
  const { backend } = await renderApp({ url: '/profile' });

  backend.isDown = true;
  backend.closeSockets(1006);
  await advanceTime();
  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();

  backend.isDown = false;
  await advanceTime(MAX_BACKOFF_MS);
  expect(screen.queryByText(OFFLINE_BAR)).toBeNull();
});

test('one failing endpoint does not count as offline', async () => {
  await renderApp({ url: '/profile', routes: { 'GET /me/weeks': buildFailure(500, 'internal') } });

  await advanceTime(MAX_BACKOFF_MS);

  expect(screen.getByText("Couldn't load your weeks")).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BAR)).toBeNull();
});
