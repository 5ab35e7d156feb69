import { fireEvent, screen } from '@testing-library/react-native';

import { buildFailure, type Routes } from '../support/FakeBackend';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const ROUTE = 'GET /skipped-activities';
const TRAIN_JOURNEY = {
  id: '1',
  source: 'strava',
  result: 'speed_above_maximum',
  title: 'Train home',
  skippedAt: '2025-05-09T12:00:00Z',
};

function renderSkippedActivities(responder: Routes[string]) {
  return renderApp({ url: '/sources/skipped', routes: { [ROUTE]: responder } });
}

test("an activity shows its reason in the rider's words", async () => {
  await renderSkippedActivities({ items: [TRAIN_JOURNEY] });
  expect(screen.getByText('Train home')).toBeOnTheScreen();
  expect(screen.getByText('Not a ride')).toBeOnTheScreen();
});

test('an empty list says that nothing was skipped', async () => {
  await renderSkippedActivities({ items: [] });
  expect(screen.getByText('Nothing skipped')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const firstPage = { items: [TRAIN_JOURNEY], nextCursor: '1' };
  const secondPage = { items: [{ ...TRAIN_JOURNEY, id: '2', title: 'Train out' }] };
  await renderSkippedActivities(({ query }) => (query.cursor ? secondPage : firstPage));
  fireEvent(screen.getByText('Train home'), 'endReached');
  await advanceTime(100);
  expect(screen.getByText('Train out')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { backend } = await renderSkippedActivities(buildFailure(429, 'rate_limited'));
  backend.setRoute(ROUTE, { items: [TRAIN_JOURNEY] });
  await pressControl('Retry');
  expect(screen.getByText('Train home')).toBeOnTheScreen();
});
