import { screen } from '@testing-library/react-native';

import { buildFailure } from '../support/FakeBackend';
import { buildPack, buildRide, CURRENT_WEEK } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pullToRefresh } from '../support/userActions';

const LEADER_ROW = { id: '2', rank: 1, name: 'Jonas', color: '#ef4444', cellCount: 9 };
const ROUTES = {
  'GET /leaderboards': { ...CURRENT_WEEK, items: [LEADER_ROW], pinnedRows: [] },
  'GET /packs': [buildPack()],
  'GET /rides': { items: [buildRide()] },
};

test.each([
  ['/leaderboards', 'GET /leaderboards', 'Jonas'],
  ['/packs', 'GET /packs', 'Night Owls'],
  ['/pack/10', 'GET /packs/{packId}/members', 'Night Owls'],
  ['/profile', 'GET /me', 'Mara'],
  ['/rides', 'GET /rides', 'Morning ride'],
])('%s reports a failed refresh above its cached content', async (url, route, cachedText) => {
  const { backend } = await renderApp({ url, routes: ROUTES });
  backend.setRoute(route, buildFailure(429, 'rate_limited'));

  await pullToRefresh();

  expect(screen.getByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByText(cachedText)).toBeOnTheScreen();
});

test('offline, a failed refresh adds nothing to the offline bar', async () => {
  const { setDevice } = await renderApp({ url: '/packs', routes: ROUTES });
  await setDevice({ isAirplaneMode: true });

  await pullToRefresh();

  expect(screen.queryByText("Couldn't refresh")).toBeNull();
});
