import { AppState, Linking, NativeModules } from 'react-native';

import { buildSession, FakeHealthConnectModule } from '../../../tests/sources/FakeHealthConnectModule';
import type { HealthStore } from '../../ports/healthStore';
import { HEALTH_TIMEOUT_MS } from './withTimeout';

const SINCE = new Date('2025-04-11T00:00:00Z');
const FOUND_ROUTE = {
  status: 'found',
  points: [{ latitude: 52.5, longitude: 13.4, timeMs: Date.parse('2025-05-08T06:00:01.250Z') }],
};

// The package reads its native module once, on import.
const nativeModule = new FakeHealthConnectModule();
NativeModules.HealthConnect = nativeModule;
const { healthConnect } = jest.requireActual<{ healthConnect: HealthStore }>('./healthConnect');

beforeEach(() => {
  Object.assign(nativeModule, new FakeHealthConnectModule());
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('access', () => {
  test.each([
    [1, 'unsupported'],
    [2, 'update_required'],
    [3, 'undetermined'],
  ])('for SDK status %i is %s', async (sdkStatus, expected) => {
    nativeModule.sdkStatus = sdkStatus;
    expect(await healthConnect.getAccess()).toBe(expected);
  });

  test('is requested for reading exercise sessions only', async () => {
    expect(await healthConnect.requestAccess()).toBe('granted');
    expect(nativeModule.grantedPermissions).toEqual([{ accessType: 'read', recordType: 'ExerciseSession' }]);
  });

  test('is not requested while Health Connect is missing', async () => {
    nativeModule.sdkStatus = 2;
    expect(await healthConnect.requestAccess()).toBe('update_required');
  });

  test('is denied after a refusal', async () => {
    nativeModule.isPermissionRefused = true;
    expect(await healthConnect.requestAccess()).toBe('denied');
  });

  test('is denied after a revocation in the settings', async () => {
    await healthConnect.requestAccess();
    nativeModule.grantedPermissions = [];
    expect(await healthConnect.getAccess()).toBe('denied');
  });
});

describe('openSettings', () => {
  test("opens Health Connect's settings", async () => {
    await healthConnect.openSettings();
    expect(nativeModule.settingsOpenCount).toBe(1);
  });

  test('opens the Play Store while Health Connect is missing or outdated', async () => {
    nativeModule.sdkStatus = 2;
    await healthConnect.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });
});

describe('listWorkouts', () => {
  async function listWorkouts(cursor?: string) {
    return (await healthConnect.listWorkouts(SINCE, cursor)).workouts;
  }

  test('converts null text to undefined', async () => {
    expect(await listWorkouts()).toEqual([
      {
        id: 'A',
        startedAt: '2025-05-08T06:00:00.000Z',
        endedAt: '2025-05-08T06:40:00.000Z',
        isIndoor: false,
      },
    ]);
  });

  test('keeps the title and the device', async () => {
    const metadata = { id: 'A', device: { manufacturer: 'Polar', model: 'Vantage V3' } };
    nativeModule.sessions = [buildSession('A', { title: 'Commute', metadata })];
    expect(await listWorkouts()).toMatchObject([{ title: 'Commute', deviceName: 'Polar Vantage V3' }]);
  });

  test('omits other sports', async () => {
    nativeModule.sessions.push(buildSession('B', { exerciseType: 56 }));
    expect(await listWorkouts()).toMatchObject([{ id: 'A' }]);
  });

  test.each([{ exerciseType: 9 }, { metadata: { id: 'A', recordingMethod: 3 } }])(
    'marks %j as indoor',
    async (overrides) => {
      nativeModule.sessions = [buildSession('A', overrides)];
      expect(await listWorkouts()).toMatchObject([{ isIndoor: true }]);
    },
  );

  test('reads every page of records', async () => {
    nativeModule.sessions = Array.from({ length: 45 }, (_, index) => buildSession(`id-${index}`));
    expect(await listWorkouts()).toHaveLength(45);
  });

  test('reads every page of changes after the cursor', async () => {
    const { cursor } = await healthConnect.listWorkouts(SINCE, undefined);
    nativeModule.sessions.push(buildSession('B'), buildSession('C'), buildSession('D'));
    expect(await listWorkouts(cursor)).toMatchObject([{ id: 'B' }, { id: 'C' }, { id: 'D' }]);
  });

  test('omits a change to a session that starts before since', async () => {
    const { cursor } = await healthConnect.listWorkouts(SINCE, undefined);
    nativeModule.sessions.push(buildSession('B', { startTime: '2025-03-01T06:00:00Z' }));
    expect(await listWorkouts(cursor)).toEqual([]);
  });

  test('reads all records again when the cursor has expired', async () => {
    const { cursor } = await healthConnect.listWorkouts(SINCE, undefined);
    nativeModule.isTokenExpired = true;
    expect(await listWorkouts(cursor)).toMatchObject([{ id: 'A' }]);
  });

  test('rejects a read that ends in the background', async () => {
    AppState.currentState = 'background';
    await expect(listWorkouts()).rejects.toThrow('left the foreground');
  });

  test('times out when the service does not respond', async () => {
    jest.useFakeTimers();
    jest.spyOn(nativeModule, 'getChanges').mockReturnValueOnce(new Promise(() => undefined));
    const assertion = expect(listWorkouts()).rejects.toThrow('getChanges: no result');
    await jest.advanceTimersByTimeAsync(HEALTH_TIMEOUT_MS);
    await assertion;
  });
});

describe('readRoute', () => {
  test('returns a readable route without a prompt', async () => {
    expect(await healthConnect.readRoute('A', { canPrompt: true })).toEqual(FOUND_ROUTE);
    expect(nativeModule.routePromptCount).toBe(0);
  });

  test('reports a session without a route as missing', async () => {
    nativeModule.sessions = [buildSession('A', { exerciseRoute: { type: 'NO_DATA', route: [] } })];
    expect(await healthConnect.readRoute('A', { canPrompt: true })).toEqual({ status: 'missing' });
  });

  describe('when the route needs consent', () => {
    beforeEach(() => {
      nativeModule.sessions = [buildSession('A', { exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } })];
    });

    test('returns the route that the user allows', async () => {
      expect(await healthConnect.readRoute('A', { canPrompt: true })).toEqual(FOUND_ROUTE);
    });

    test('reports a refusal', async () => {
      nativeModule.isRouteRefused = true;
      expect(await healthConnect.readRoute('A', { canPrompt: true })).toEqual({ status: 'consent_refused' });
    });

    test('does not prompt without canPrompt', async () => {
      expect(await healthConnect.readRoute('A', { canPrompt: false })).toEqual({
        status: 'consent_required',
      });
    });

    test('does not prompt in the background', async () => {
      AppState.currentState = 'background';
      expect(await healthConnect.readRoute('A', { canPrompt: true })).toEqual({ status: 'consent_required' });
    });
  });
});
