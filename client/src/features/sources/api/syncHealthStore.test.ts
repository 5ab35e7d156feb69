import { addDays, subHours } from 'date-fns';

import type { FakeHealthRecord } from '../../../../dev/fakes/FakeHealthStore';
import { buildHealthRecord } from '../../../../dev/fakes/healthRecords';
import { createTestPorts } from '../../../../tests/support/createTestPorts';
import { buildFailure, type FakeRequest, NETWORK_FAILURE } from '../../../../tests/support/FakeBackend';
import { TEST_NOW, TEST_SESSION } from '../../../../tests/support/fixtures';
import { createApiClient } from '../../../api/apiClient';
import type { SyncRequest } from '../../../api/schema';
import { runBackgroundSync } from '../../../runBackgroundSync';
import { SESSION_KEY } from '../../../store/sessionStorage';
import { createHealthSyncState } from '../core/healthSyncState';
import { createHealthSyncStorage } from './healthSyncStorage';
import { syncHealthStore } from './syncHealthStore';

const IMPORT_ROUTE = 'POST /rides/import';
const MISSING_ROUTE = { route: { status: 'missing' } } as const;

const listActivities = ({ body }: FakeRequest) => (body as SyncRequest).activities ?? [];

/** A user who has just linked the health store. */
async function setUpSync() {
  const { backend, ports } = createTestPorts({ routes: { [IMPORT_ROUTE]: {} } });
  const storage = createHealthSyncStorage(TEST_SESSION.userId);
  ports.clock.setNow(TEST_NOW);
  await ports.secureStorage.setItem(SESSION_KEY, JSON.stringify(TEST_SESSION));
  await storage.save(createHealthSyncState(TEST_NOW));

  const api = createApiClient({ transport: backend });
  const listSentActivities = () => backend.listRequests(IMPORT_ROUTE).flatMap(listActivities);
  return {
    backend,
    ports,
    storage,
    listSentActivities,
    listSentIds: () => listSentActivities().map((activity) => activity.externalId),
    runSync: (options = {}) => syncHealthStore({ api, ports, userId: TEST_SESSION.userId, ...options }),
    saveRide(id: string, ageHours: number, overrides: Partial<FakeHealthRecord> = {}) {
      const record = buildHealthRecord({ id, startedAt: subHours(TEST_NOW, ageHours).toISOString() });
      return ports.healthStore.saveRecord({ ...record, ...overrides });
    },
    failRide(id: string, failure: object) {
      backend.setRoute(IMPORT_ROUTE, (request) =>
        listActivities(request)[0]?.externalId === id ? failure : {},
      );
    },
  };
}

describe('read position', () => {
  test('starts 28 days before the link', async () => {
    const { saveRide, runSync, listSentIds } = await setUpSync();
    await saveRide('outside', 29 * 24);
    await saveRide('inside', 27 * 24);
    await runSync();
    expect(listSentIds()).toEqual(['inside']);
  });

  test('passes each ride once', async () => {
    const { saveRide, runSync, listSentIds } = await setUpSync();
    await saveRide('A', 5);
    await runSync();
    await saveRide('B', 10);
    await runSync();
    expect(listSentIds()).toEqual(['A', 'B']);
  });

  test('passes each ride once when syncs are concurrent', async () => {
    const { saveRide, runSync, listSentIds } = await setUpSync();
    await saveRide('A', 5);
    await Promise.all([runSync(), runSync()]);
    expect(listSentIds()).toEqual(['A']);
  });

  test('resumes at the ride whose request failed', async () => {
    const { backend, saveRide, failRide, runSync, listSentIds } = await setUpSync();
    await saveRide('A', 10);
    await saveRide('B', 5);
    failRide('B', NETWORK_FAILURE);
    await expect(runSync()).rejects.toMatchObject({ code: 'network' });
    backend.setRoute(IMPORT_ROUTE, {});
    await runSync();
    expect(listSentIds()).toEqual(['A', 'B', 'B']);
  });

  test('passes a ride that the server cannot accept', async () => {
    const { saveRide, failRide, runSync, listSentIds } = await setUpSync();
    await saveRide('A', 10);
    await saveRide('B', 5);
    failRide('A', buildFailure(400, 'invalid_request'));
    await runSync();
    await runSync();
    expect(listSentIds()).toEqual(['A', 'B']);
  });

  test('does not advance while nothing is readable', async () => {
    const { ports, storage, saveRide, runSync } = await setUpSync();
    await saveRide('A', 5);
    ports.healthStore.access = 'nothing_readable';
    await runSync();
    expect((await storage.read())?.cursor).toBeUndefined();
  });

  test('does not exist for another rider on the same phone', async () => {
    const { backend, saveRide, runSync } = await setUpSync();
    await saveRide('A', 5);
    await runSync({ userId: '2' });
    expect(backend.requests).toEqual([]);
  });

  test('ends the sync when signing out removes it', async () => {
    const { backend, storage, saveRide, runSync, listSentIds } = await setUpSync();
    await saveRide('A', 10);
    await saveRide('B', 5);
    backend.setRoute(IMPORT_ROUTE, () => storage.clear());
    await runSync();
    expect(listSentIds()).toEqual(['A']);
    expect(await storage.read()).toBeNull();
  });

  test('is removed when the source was unlinked on another phone', async () => {
    const { backend, storage, runSync } = await setUpSync();
    backend.setRoute(IMPORT_ROUTE, buildFailure(409, 'source_not_linked'));
    await expect(runSync()).rejects.toMatchObject({ code: 'source_not_linked' });
    expect(await storage.read()).toBeNull();
  });
});

describe('routes', () => {
  test('a ride waits for a route that is saved after it', async () => {
    const { saveRide, runSync, listSentActivities } = await setUpSync();
    await saveRide('A', 0.5, MISSING_ROUTE);
    await runSync();
    await saveRide('A', 0.5);
    await runSync();
    expect(listSentActivities().map((activity) => activity.offsetsS.length)).toEqual([60]);
  });

  test('a route that is overdue is reported once and still imported when it arrives', async () => {
    const { saveRide, runSync, listSentActivities } = await setUpSync();
    await saveRide('A', 5, MISSING_ROUTE);
    await runSync();
    await runSync();
    await saveRide('A', 5);
    await runSync();
    expect(listSentActivities().map((activity) => activity.offsetsS.length)).toEqual([0, 60]);
  });

  test('a ride without a route leaves the queue after 28 days', async () => {
    const { ports, storage, saveRide, runSync } = await setUpSync();
    await saveRide('A', 5, MISSING_ROUTE);
    await runSync();
    ports.clock.setNow(addDays(TEST_NOW, 29));
    await runSync();
    expect((await storage.read())?.queue).toEqual([]);
  });

  test('a failed read is retried, and delays no other ride', async () => {
    const { ports, saveRide, runSync, listSentIds } = await setUpSync();
    await saveRide('A', 10);
    await saveRide('B', 5);
    jest.spyOn(ports.healthStore, 'readRoute').mockRejectedValueOnce(new Error('timeout'));
    await runSync();
    await runSync();
    expect(listSentIds()).toEqual(['B', 'A']);
  });

  test('an indoor ride is sent without its route', async () => {
    const { ports, runSync, listSentActivities } = await setUpSync();
    await ports.healthStore.saveRecord(
      buildHealthRecord({ startedAt: TEST_NOW.toISOString(), isIndoor: true }),
    );
    await runSync();
    expect(listSentActivities()).toMatchObject([{ isIndoor: true, polyline: '' }]);
  });
});

describe('background task', () => {
  test('sends new rides', async () => {
    const { ports, saveRide, listSentIds } = await setUpSync();
    await saveRide('A', 5);
    await runBackgroundSync(ports);
    expect(listSentIds()).toEqual(['A']);
  });

  test('never asks for consent', async () => {
    const { ports, saveRide } = await setUpSync();
    await saveRide('A', 5, { isConsentRequired: true });
    await runBackgroundSync(ports);
    expect(ports.healthStore.consentPromptCount).toBe(0);
  });

  test('skips a store that cannot be read in the background', async () => {
    const { ports, saveRide, listSentIds } = await setUpSync();
    ports.healthStore.canReadInBackground = false;
    await saveRide('A', 5);
    await runBackgroundSync(ports);
    expect(listSentIds()).toEqual([]);
  });
});
