import { screen } from '@testing-library/react-native';

import { getCellCenter } from '../../src/features/map/core/cells';
import { buildFailure, respondNever } from '../support/FakeBackend';
import {
  BERLIN,
  buildCellMap,
  buildRideDetail,
  buildSourceLink,
  buildUnseenRides,
  CURRENT_WEEK,
} from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { openRoute, pressControl } from '../support/userActions';
import {
  CONTEST_ROUTES,
  EXPLORED_CELL_ID,
  OWN_CELL_ID,
  PACK,
  PACK_CELL_ID,
  renderContest,
  RIVAL,
  RIVAL_CELL_ID,
  VIEWER,
} from './contest';
import { getCellColors, getMapProps, isCameraOn, panToCell } from './mapDriver';

const MAJORCA_CELL_ID = '31S-470-4380';
const POTSDAM_CELL_ID = '33U-368-5807';

describe('without rides', () => {
  test('the Map asks for a source', async () => {
    await renderApp();
    expect(screen.getByText('No rides yet — link a source or go ride.')).toBeOnTheScreen();
  });

  test('the camera is on the home city', async () => {
    await renderApp();
    expect(isCameraOn({ latitude: BERLIN.lat, longitude: BERLIN.lon })).toBe(true);
  });

  test('the countdown runs to the reset', async () => {
    await renderApp();
    expect(screen.getByText(/^Resets Monday in 2d [34]h$/)).toBeOnTheScreen();
  });
});

describe('this week', () => {
  test("each cell has its owner's colour, and a mark where the viewer rode without owning", async () => {
    await renderContest();
    expect(getCellColors(OWN_CELL_ID)).toEqual([VIEWER.color]);
    expect(getCellColors(RIVAL_CELL_ID)).toEqual([RIVAL.color, VIEWER.color]);
  });

  test('the summary has the owned count, the rank and the cells within reach', async () => {
    const pinnedRows = [{ id: VIEWER.id, rank: 9, name: 'Mara', color: VIEWER.color, cellCount: 1 }];
    await renderContest({ routes: { 'GET /leaderboards': { ...CURRENT_WEEK, items: [], pinnedRows } } });
    expect(screen.getAllByLabelText(/^(1 square owned|#9 in Berlin|1 within reach)$/)).toHaveLength(3);
  });

  test('a rider with older rides only is invited to claim a cell', async () => {
    await renderContest({ routes: { 'GET /cells': buildCellMap() } });
    expect(screen.getByText('Claim your first square this week')).toBeOnTheScreen();
  });

  test('a live event repaints a cell that changed owner', async () => {
    const { backend } = await renderContest();
    backend.setRoute('GET /cells', buildCellMap({ owners: [{ ...RIVAL, cellIds: [OWN_CELL_ID] }] }));

    backend.emitLiveEvent('territory');
    await advanceTime(5000);

    expect(getCellColors(OWN_CELL_ID)).toEqual([RIVAL.color]);
  });

  test('the targets switch highlights a cell within reach and explains it', async () => {
    await renderContest();
    await pressControl('Highlight targets', 'switch');
    expect(getCellColors(RIVAL_CELL_ID)).toHaveLength(3);
    expect(screen.getByText('Yours in one or two passes')).toBeOnTheScreen();
  });

  test('panning out of the home area loads the cells there', async () => {
    const { backend } = await renderContest();
    backend.setRoute('GET /cells', buildCellMap({ owners: [{ ...RIVAL, cellIds: [MAJORCA_CELL_ID] }] }));
    await panToCell(MAJORCA_CELL_ID);
    expect(getCellColors(MAJORCA_CELL_ID)).toEqual([RIVAL.color]);
  });
});

describe('My explored', () => {
  test('draws the cells of earlier weeks', async () => {
    await renderContest();
    await pressControl('My explored', 'radio');
    expect(getCellColors(EXPLORED_CELL_ID)).toContain(VIEWER.color);
  });

  test('sums up explored cells, max square and max cluster', async () => {
    const stats = { maxSquareSide: 1, maxSquareSouthWestCellId: OWN_CELL_ID, maxClusterCellIds: [] };
    await renderContest({ url: '/?mode=explored', routes: { 'GET /me/explorer': stats } });
    expect(screen.getAllByLabelText(/^(3 explored|1×1 max square|0 max cluster)$/)).toHaveLength(3);
  });
});

describe('the scope', () => {
  test("a pack replaces the riders' cells with its own", async () => {
    await renderContest();
    await pressControl('Whose map: Me');
    await pressControl(/Night Owls/, 'radio');
    expect([getCellColors(PACK_CELL_ID), getCellColors(OWN_CELL_ID)]).toEqual([[PACK.color], []]);
  });

  test('a pack that the viewer does not belong to falls back to Me', async () => {
    await renderContest({ url: '/?scope=999' });
    expect(screen.getByRole('button', { name: 'Whose map: Me' })).toBeOnTheScreen();
  });
});

describe('after an import', () => {
  async function importRide(backend, overrides) {
    const detail = buildRideDetail({ crossedCellIds: [MAJORCA_CELL_ID], ...overrides });
    backend.setRoute('GET /me/unseen-rides', buildUnseenRides(detail.ride));
    backend.setRoute('GET /rides/{rideId}', detail);
    backend.emitLiveEvent('rides');
    await advanceTime(5000);
  }

  test('the camera moves to the new cells', async () => {
    const { backend } = await renderContest();
    await importRide(backend);
    expect(isCameraOn(getCellCenter(MAJORCA_CELL_ID))).toBe(true);
  });

  test('returning to the Map without a request keeps the new cells in view', async () => {
    const { backend } = await renderContest({ url: `/?scope=${PACK.id}` });
    await openRoute('/profile');
    await importRide(backend, { weekKey: '2025-W17' });
    await openRoute('/');
    expect(isCameraOn(getCellCenter(MAJORCA_CELL_ID))).toBe(true);
  });

  test('a ride of a past week switches to My explored', async () => {
    const { backend } = await renderContest();
    await importRide(backend, { weekKey: '2025-W17' });
    await pressControl('Done');
    expect(screen.getByRole('radio', { name: 'My explored' })).toBeChecked();
  });

  test("This week returns from a distant ride of a past week to this week's territory", async () => {
    const { backend } = await renderContest();
    await importRide(backend, { weekKey: '2025-W17' });
    await pressControl('Done');
    await panToCell(MAJORCA_CELL_ID);

    await pressControl('This week', 'radio');

    expect(isCameraOn(getCellCenter(OWN_CELL_ID))).toBe(true);
  });

  test('This week keeps the camera on a ride of a past week near home', async () => {
    const { backend } = await renderContest();
    await importRide(backend, { weekKey: '2025-W17', crossedCellIds: [POTSDAM_CELL_ID] });
    await pressControl('Done');
    await panToCell(POTSDAM_CELL_ID);

    await pressControl('This week', 'radio');

    expect(isCameraOn(getCellCenter(POTSDAM_CELL_ID))).toBe(true);
  });
});

describe('sources', () => {
  test('a revoked link shows the banner', async () => {
    await renderContest({ routes: { 'GET /sources': [buildSourceLink({ status: 'error' })] } });
    expect(screen.getByText('Reconnect source')).toBeOnTheScreen();
  });

  test('the sync button shows its failure', async () => {
    await renderContest({
      routes: {
        'GET /sources': [buildSourceLink({ status: 'linked' })],
        'POST /rides/import': buildFailure(503, 'source_unavailable'),
      },
    });

    await pressControl('Sync rides');

    expect(screen.getByText(/That source isn't available right now/)).toBeOnTheScreen();
  });

  test('a running sync is not shown offline', async () => {
    const link = buildSourceLink({ status: 'linked', isSyncing: true });
    const { setDevice } = await renderContest({ routes: { 'GET /sources': [link] } });
    expect(screen.getByText('Syncing rides…')).toBeOnTheScreen();

    await setDevice({ isAirplaneMode: true });

    expect(screen.queryByText('Syncing rides…')).toBeNull();
  });

  test('the sync button syncs a linked source again', async () => {
    const link = buildSourceLink({ status: 'linked' });
    const { backend } = await renderContest({
      routes: { 'GET /sources': [link], 'POST /rides/import': { link, results: [] } },
    });
    const initialCount = backend.listRequests('POST /rides/import').length;

    await pressControl('Sync rides');

    expect(backend.listRequests('POST /rides/import')).toHaveLength(initialCount + 1);
  });
});

describe('locating', () => {
  test('moves the camera to the device', async () => {
    const result = { status: 'found', lat: 48.14, lon: 11.58 };
    await renderApp({ configurePorts: (ports) => (ports.location.result = result) });
    await pressControl('Show my location');
    expect(isCameraOn({ latitude: 48.14, longitude: 11.58 })).toBe(true);
  });

  test('does not start before the tap', async () => {
    await renderApp();
    expect(getMapProps().userPosition).toBeUndefined();
  });

  test('a denied permission leads to Settings', async () => {
    const { ports } = await renderApp({ device: { isLocationDenied: true } });
    await pressControl('Show my location');
    await pressControl('Open Settings');
    expect(ports.systemSettings.openCount).toBe(1);
  });
});

describe('loading', () => {
  test('shows a skeleton instead of the empty state', async () => {
    await renderApp({ routes: { 'GET /cells': respondNever } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('Retry after a failure draws the cells', async () => {
    const { backend } = await renderContest({ routes: { 'GET /cells': buildFailure(500, 'internal') } });
    await advanceTime(5000);
    backend.setRoute('GET /cells', CONTEST_ROUTES['GET /cells']);

    await pressControl('Retry');

    expect(getCellColors(OWN_CELL_ID)).toEqual([VIEWER.color]);
  });

  test('an offline cold start draws the cached cells', async () => {
    const { setDevice, restart } = await renderContest();
    await advanceTime(5000);
    await setDevice({ isAirplaneMode: true });
    await restart();
    expect(getCellColors(OWN_CELL_ID)).toEqual([VIEWER.color]);
  });

  test('cached owners are not drawn after the reset', async () => {
    const { setDevice, setNow } = await renderContest();
    await setDevice({ isAirplaneMode: true });
    await setNow('2025-05-12T06:00:00Z');
    expect(getCellColors(OWN_CELL_ID)).toEqual([]);
  });
});
