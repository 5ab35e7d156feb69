import { screen } from '@testing-library/react-native';

import { getCellColors } from '../map/mapDriver';
import {
  buildCellMap,
  buildCellOwner,
  buildPack,
  buildProfile,
  buildRide,
  CURRENT_WEEK,
  NEXT_WEEK,
} from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const OFFLINE_BAR = 'Offline, showing last sync';
const OWNER = buildCellOwner();
const [CELL_ID] = OWNER.cellIds;

const ROUTES = {
  'GET /me': buildProfile({ stats: { distinctCells: 139, rides: 12, distanceM: 480_000, rings: 3 } }),
  'GET /cells': buildCellMap({ visitedCellIds: OWNER.cellIds, owners: [OWNER] }),
  'GET /rides': { items: [buildRide()] },
  'GET /packs': [buildPack()],
};

describe.each([
  ['without a network', (app) => app.setDevice({ isAirplaneMode: true })],
  ['while the server is down', (app) => (app.backend.isDown = true)],
])('a cold start %s', (_, disconnect) => {
  async function restartOffline(url) {
    const app = await renderApp({ url, routes: ROUTES });
    await disconnect(app);
    await app.restart();
    expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
  }

  test('shows the cached map', async () => {
    await restartOffline('/');

    expect(getCellColors(CELL_ID)).toEqual([OWNER.color]);
  });

  test.each([
    ['rides', '/rides', 'Morning ride'],
    ['packs', '/packs', 'Night Owls'],
    ['statistics', '/profile', '139'],
  ])('shows the cached %s', async (_, url, expectedText) => {
    await restartOffline(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("last week's owners", () => {
  test('are not shown at an offline start after the reset', async () => {
    const { restart, setDevice, setNow } = await renderApp({ routes: ROUTES });
    await setDevice({ isAirplaneMode: true });

    await setNow(CURRENT_WEEK.resetsAt);
    await restart();

    expect(getCellColors(CELL_ID)).toEqual([]);
  });

  test('leave an open map at the reset, also offline', async () => {
    const { setDevice, setNow } = await renderApp({ routes: ROUTES });
    await setDevice({ isAirplaneMode: true });
    await setNow('2025-05-11T21:59:58Z');
    expect(getCellColors(CELL_ID)).toEqual([OWNER.color]);

    await advanceTime(2000);

    expect(getCellColors(CELL_ID)).toEqual([]);
  });

  test("give way to the new week's when the server resets later than the phone", async () => {
    const { backend, setNow } = await renderApp({ routes: ROUTES });
    const rival = buildCellOwner({ id: '2', color: '#2563eb' });
    await setNow(CURRENT_WEEK.resetsAt);

    backend.setRoute('GET /cells', buildCellMap({ ...NEXT_WEEK, owners: [rival] }));
    await advanceTime(30_000);

    expect(getCellColors(CELL_ID)).toEqual([rival.color]);
  });
});
