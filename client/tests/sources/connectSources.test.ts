import { screen } from '@testing-library/react-native';

import { buildFailure, respondNever } from '../support/FakeBackend';
import { buildSourceLink } from '../support/fixtures';
import { setAppState } from '../support/renderApp';
import { pressAndAwaitDialog, pressControl, pullToRefresh } from '../support/userActions';
import { renderSources, SYNC_ROUTE, UNLINK_ROUTE } from './renderSources';

const LINKED = { status: 'linked' } as const;

describe('rows', () => {
  test.each([
    [{ ...LINKED, lastSyncAt: '2025-05-09T17:56:00Z' }, 'Synced 4 min ago'],
    [{ ...LINKED, lastSyncAt: '2025-05-09T17:56:00Z', importedCount: 12 }, 'Synced 4 min ago · 12 new'],
    [{ status: 'error', lastSyncAt: '2025-05-06T12:00:00Z' }, 'Last synced 3 days ago'],
    [{ ...LINKED, isSyncing: true }, 'Looking for rides…'],
    [{ ...LINKED, isSyncing: true, importedCount: 3 }, 'Importing… 3 rides so far'],
    [{ ...LINKED, isSyncing: true, retryAt: '2025-05-09T18:15:30Z' }, 'Trying again in 15m'],
    [{ isAvailable: false }, 'Not available yet'],
  ] as const)('a link %j reads "%s"', async (link, expected) => {
    await renderSources({ garmin: link });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('an unavailable source cannot be pressed', async () => {
    await renderSources({ garmin: { isAvailable: false } });
    expect(screen.queryByRole('button', { name: /Garmin/ })).toBeNull();
  });

  test('a skeleton shows during the first load', async () => {
    await renderSources({}, { routes: { 'GET /sources': respondNever } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { backend } = await renderSources(
      {},
      { routes: { 'GET /sources': buildFailure(429, 'rate_limited') } },
    );
    backend.setRoute('GET /sources', [buildSourceLink()]);
    await pressControl('Retry');
    expect(screen.getByText('Strava')).toBeOnTheScreen();
  });

  test('offline, a press says that linking needs a connection', async () => {
    const { setDevice } = await renderSources();
    await setDevice({ isAirplaneMode: true });
    await pressControl(/Strava/);
    expect(screen.getByText(/Linking and syncing need a connection/)).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  test('the step can be skipped', async () => {
    await renderSources({}, { url: '/onboarding/sources' });
    await pressControl('Skip for now');
    expect(screen.queryByText('Bring in your rides')).toBeNull();
  });

  test('a linked source leads on to the map', async () => {
    await renderSources({ strava: LINKED }, { url: '/onboarding/sources' });
    expect(screen.getByRole('button', { name: 'Go to my map' })).toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('opening the app syncs only the working links', async () => {
    const { backend } = await renderSources({ garmin: LINKED, strava: { status: 'error' } });
    expect(backend.listRequests(SYNC_ROUTE)).toMatchObject([{ body: { source: 'garmin' } }]);
  });

  test('returning to the foreground syncs again', async () => {
    const { backend } = await renderSources({ garmin: LINKED });
    await setAppState('background');
    await setAppState('active');
    expect(backend.listRequests(SYNC_ROUTE)).toHaveLength(2);
  });

  test('pulling to refresh syncs again', async () => {
    const { backend } = await renderSources({ garmin: LINKED });
    await pullToRefresh();
    expect(backend.listRequests(SYNC_ROUTE)).toHaveLength(2);
  });

  test('a source that does not respond delays no other', async () => {
    const { backend } = await renderSources(
      { garmin: LINKED, wahoo: LINKED },
      { routes: { [SYNC_ROUTE]: respondNever } },
    );
    expect(backend.listRequests(SYNC_ROUTE)).toHaveLength(2);
  });

  test('Sync now shows its failure', async () => {
    await renderSources(
      { garmin: LINKED },
      { routes: { [SYNC_ROUTE]: buildFailure(503, 'source_unavailable') } },
    );
    await pressControl(/Garmin/);
    await pressControl(/Sync now/);
    expect(screen.getByText(/That source isn't available right now/)).toBeOnTheScreen();
  });
});

describe('unlinking', () => {
  async function openUnlinkDialog() {
    const app = await renderSources({ strava: LINKED });
    await pressControl(/Strava/);
    await pressAndAwaitDialog(/Unlink/);
    return app;
  }

  test('keeps the rides by default', async () => {
    const { backend } = await openUnlinkDialog();
    await pressControl('Unlink');
    expect(backend.listRequests(UNLINK_ROUTE)).toMatchObject([{ query: { deleteRides: 'false' } }]);
    expect(screen.queryByText('Linked')).toBeNull();
  });

  test('deletes the rides when the rider chooses to', async () => {
    const { backend } = await openUnlinkDialog();
    await pressControl(/Delete its rides/, 'radio');
    await pressControl('Unlink and delete rides');
    expect(backend.listRequests(UNLINK_ROUTE)).toMatchObject([{ query: { deleteRides: 'true' } }]);
  });

  test('shows a failure in the dialog', async () => {
    const { backend } = await openUnlinkDialog();
    backend.setRoute(UNLINK_ROUTE, buildFailure(500, 'internal'));
    await pressControl('Unlink');
    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});
