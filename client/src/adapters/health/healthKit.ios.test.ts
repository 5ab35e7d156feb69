import { Linking, NativeModules } from 'react-native';

import { healthKit } from './healthKit';
import { HEALTH_TIMEOUT_MS } from './withTimeout';

type Callback = (error: { message: string } | null, result?: unknown) => void;

const SINCE = new Date('2025-04-11T00:00:00Z');
const NO_PROMPT = { canPrompt: false };

function buildSample(overrides = {}) {
  return {
    id: 'A',
    activityName: 'Cycling',
    start: '2025-05-08T08:00:00.000+0200',
    end: '2025-05-08T08:40:00.000+0200',
    tracked: true,
    metadata: {},
    ...overrides,
  };
}

/** Follows RCTAppleHealthKit. As on the New Architecture, its methods are on the prototype. */
class FakeHealthKitModule {
  isSupported = true;
  isLocked = false;
  isDenied = false;
  requestedPermissions: unknown;
  samples = [buildSample()];
  routes: Record<string, object[]> = {};

  isAvailable(callback: Callback) {
    callback(null, this.isSupported);
  }

  initHealthKit({ permissions }: { permissions: unknown }, callback: Callback) {
    this.requestedPermissions = permissions;
    callback(null, true);
  }

  getAnchoredWorkouts(options: { anchor?: string; startDate?: string; limit?: number }, callback: Callback) {
    if (this.isLocked)
      return callback({ message: 'error getting samples: Protected health data is inaccessible' });
    const data = (this.isDenied ? [] : this.samples)
      .slice(Number(options.anchor ?? 0))
      .filter(({ start }) => new Date(start) >= new Date(options.startDate ?? 0))
      .slice(0, options.limit);
    callback(null, { data, anchor: String(this.samples.length) });
  }

  getWorkoutRouteSamples({ id }: { id: string }, callback: Callback) {
    if (this.isLocked)
      return callback({ message: 'error getting samples: Protected health data is inaccessible' });
    if (!this.samples.some((sample) => sample.id === id)) return;
    const locations = this.routes[id];
    if (!locations)
      return callback({ message: 'error getting samples. Activity possibly does not have a route.' });
    callback(null, { data: { locations } });
  }
}

let nativeModule: FakeHealthKitModule;
beforeEach(() => {
  nativeModule = new FakeHealthKitModule();
  NativeModules.AppleHealthKit = nativeModule;
});
afterEach(() => jest.useRealTimers());

describe('access', () => {
  test('is unsupported on a device without HealthKit', async () => {
    nativeModule.isSupported = false;
    expect(await healthKit.getAccess()).toBe('unsupported');
  });

  test('is undetermined, without a prompt, until it is requested', async () => {
    expect(await healthKit.getAccess()).toBe('undetermined');
    expect(nativeModule.requestedPermissions).toBeUndefined();
  });

  test('is requested for reading workouts and routes only', async () => {
    expect(await healthKit.requestAccess()).toBe('granted');
    expect(nativeModule.requestedPermissions).toEqual({ read: ['Workout', 'WorkoutRoute'], write: [] });
  });

  test('is nothing_readable after a denial, which HealthKit reports as success', async () => {
    nativeModule.isDenied = true;
    expect(await healthKit.requestAccess()).toBe('nothing_readable');
  });

  test('is changed in the system settings', async () => {
    await healthKit.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('listWorkouts', () => {
  async function listWorkoutIds(cursor?: string) {
    return (await healthKit.listWorkouts(SINCE, cursor)).workouts.map((workout) => workout.id);
  }

  test('converts local times to RFC 3339', async () => {
    expect((await healthKit.listWorkouts(SINCE, undefined)).workouts).toEqual([
      {
        id: 'A',
        startedAt: '2025-05-08T06:00:00.000Z',
        endedAt: '2025-05-08T06:40:00.000Z',
        isIndoor: false,
      },
    ]);
  });

  test('keeps only cycling and handcycling', async () => {
    nativeModule.samples.push(
      buildSample({ id: 'B', activityName: 'Running' }),
      buildSample({ id: 'C', activityName: 'HandCycling' }),
    );
    expect(await listWorkoutIds()).toEqual(['A', 'C']);
  });

  test('omits workouts that start before since', async () => {
    nativeModule.samples.push(buildSample({ id: 'B', start: '2025-03-01T08:00:00.000+0100' }));
    expect(await listWorkoutIds()).toEqual(['A']);
  });

  test.each([{ metadata: { HKIndoorWorkout: 1 } }, { tracked: false }])(
    'marks %j as indoor',
    async (overrides) => {
      nativeModule.samples = [buildSample(overrides)];
      expect((await healthKit.listWorkouts(SINCE, undefined)).workouts).toMatchObject([{ isIndoor: true }]);
    },
  );

  test('lists an earlier workout that was saved after the cursor', async () => {
    const { cursor } = await healthKit.listWorkouts(SINCE, undefined);
    nativeModule.samples.push(buildSample({ id: 'B', start: '2025-05-01T08:00:00.000+0200' }));
    expect(await listWorkoutIds(cursor)).toEqual(['B']);
  });

  test('rejects while the phone is locked', async () => {
    nativeModule.isLocked = true;
    await expect(listWorkoutIds()).rejects.toThrow('Protected health data is inaccessible');
  });
});

describe('readRoute', () => {
  test('orders the points of several routes by time', async () => {
    nativeModule.routes.A = [
      { latitude: 52.6, longitude: 13.5, timestamp: '2025-05-08T08:20:00.500+0200' },
      { latitude: 52.5, longitude: 13.4, timestamp: '2025-05-08T08:00:00.000+0200' },
    ];
    expect(await healthKit.readRoute('A', NO_PROMPT)).toEqual({
      status: 'found',
      points: [
        { latitude: 52.5, longitude: 13.4, timeMs: Date.parse('2025-05-08T06:00:00Z') },
        { latitude: 52.6, longitude: 13.5, timeMs: Date.parse('2025-05-08T06:20:00.500Z') },
      ],
    });
  });

  test('reports a workout without a route as missing_or_denied', async () => {
    expect(await healthKit.readRoute('A', NO_PROMPT)).toEqual({ status: 'missing_or_denied' });
  });

  test('rejects while the phone is locked', async () => {
    nativeModule.isLocked = true;
    await expect(healthKit.readRoute('A', NO_PROMPT)).rejects.toThrow(
      'Protected health data is inaccessible',
    );
  });

  test('times out when the module never calls back', async () => {
    jest.useFakeTimers();
    const route = healthKit.readRoute('deleted', NO_PROMPT);
    jest.advanceTimersByTime(HEALTH_TIMEOUT_MS);
    await expect(route).rejects.toThrow('getWorkoutRouteSamples: no result');
  });
});
