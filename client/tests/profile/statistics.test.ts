import { screen } from '@testing-library/react-native';

import { buildFailure } from '../support/FakeBackend';
import { buildProfile, CURRENT_WEEK } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { buildWeeks } from './buildWeeks';

const PROFILE = buildProfile({
  level: 6,
  levelThreshold: 125,
  nextLevelThreshold: 180,
  stats: { distinctCells: 139, rides: 23, distanceM: 318_200, rings: 1 },
  lastRecapWeekKey: '2025-W18',
});

function renderProfile(routes = {}) {
  return renderApp({
    url: '/profile',
    routes: { 'GET /me': PROFILE, 'GET /me/weeks': { items: buildWeeks([30, 24]) }, ...routes },
  });
}

test('shows the progress from this level to the next', async () => {
  await renderProfile();

  expect(screen.getByText('41 new squares to level 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Progress to the next level')).toHaveAccessibilityValue({ now: 25 });
});

test('shows the all-time statistics', async () => {
  await renderProfile();

  const labels = screen.getAllByRole('group').map((stat) => stat.props['aria-label']);
  expect(labels).toEqual(['139 squares', '23 rides', '318 km', '1 ring']);
});

test('shows the max square and the max cluster', async () => {
  await renderProfile({ 'GET /me/explorer': { maxSquareSide: 3, maxClusterCellIds: ['33U-389-5819'] } });

  expect(screen.getByRole('button', { name: 'Max square' })).toHaveTextContent(/^3×3/);
  expect(screen.getByRole('button', { name: 'Max cluster' })).toHaveTextContent(/^1/);
});

describe('squares owned by week', () => {
  test('opens a past week from its bar', async () => {
    await renderProfile();
    await pressControl('Week of 28 Apr: 24 squares');

    expect(screen).toHavePathname('/week/2025-W18');
  });

  test("opens the Map from this week's bar", async () => {
    await renderProfile();
    await pressControl('This week: 30 squares');

    expect(screen).toHavePathname('/');
  });

  test('loads older weeks from the next page', async () => {
    const weeks = buildWeeks([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    await renderProfile({
      'GET /me/weeks': ({ query }) =>
        query.cursor ? { items: weeks.slice(9) } : { items: weeks.slice(0, 9), nextCursor: 'next' },
    });
    await pressControl('Older weeks');

    expect(screen.getByRole('button', { name: 'Week of 3 Mar: 10 squares' })).toBeOnTheScreen();
  });

  test('dates the cached current week once it has ended', async () => {
    const { setDevice, setNow } = await renderProfile();
    await setDevice({ isAirplaneMode: true });
    await setNow(CURRENT_WEEK.resetsAt);

    expect(screen.getByRole('button', { name: 'Week of 5 May: 30 squares' })).toBeOnTheScreen();
  });

  test('invites a rider without rides to add some', async () => {
    await renderProfile({ 'GET /me/weeks': { items: buildWeeks([0], { rideCount: 0 }) } });

    expect(screen.getByRole('button', { name: 'Add rides' })).toBeOnTheScreen();
  });

  test('recovers from a failure with Retry', async () => {
    const { backend } = await renderProfile({ 'GET /me/weeks': buildFailure(400, 'invalid_request') });
    backend.setRoute('GET /me/weeks', { items: buildWeeks([30]) });
    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'This week: 30 squares' })).toBeOnTheScreen();
  });
});
