import { parseISO } from 'date-fns/parseISO';
import { Linking, NativeModules } from 'react-native';
import type {
  AnchoredQueryResults,
  AppleHealthKit,
  HealthInputOptions,
  HealthPermission,
  HKErrorResponse,
  HKWorkoutQueriedSampleType,
  WorkoutRouteQueryResults,
} from 'react-native-health';

import type { HealthAccess, HealthStore, HealthWorkout, RouteResult } from '../../ports/healthStore';
import { hasRequestedAccess, recordAccessRequest } from './accessRequestFlag';
import { withTimeout } from './withTimeout';

const READ_PERMISSIONS = ['Workout', 'WorkoutRoute'] as HealthPermission[];
const CYCLING_ACTIVITY_NAMES = ['Cycling', 'HandCycling'];
const MISSING_ROUTE_MESSAGE = 'does not have a route';

type NativeCall<Result> = (
  nativeModule: AppleHealthKit,
  callback: (error: unknown, result: Result) => void,
) => void;

/** The package's default export is a copy of the module that has no methods on the New Architecture. */
function callNativeModule<Result>(call: NativeCall<Result>): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(NativeModules.AppleHealthKit as AppleHealthKit, (error, result) =>
      error ? reject(new Error(`HealthKit: ${(error as HKErrorResponse).message}`)) : resolve(result),
    ),
  );
}

function queryWorkouts(options: HealthInputOptions): Promise<AnchoredQueryResults> {
  return withTimeout(
    'getAnchoredWorkouts',
    callNativeModule((nativeModule, callback) => nativeModule.getAnchoredWorkouts(options, callback)),
  );
}

function queryRoute(id: string): Promise<WorkoutRouteQueryResults> {
  return withTimeout(
    'getWorkoutRouteSamples',
    callNativeModule((nativeModule, callback) => nativeModule.getWorkoutRouteSamples({ id }, callback)),
  );
}

/** The library writes UTC offsets without a colon, which `parseISO` accepts and RFC 3339 does not. */
function toWorkout({ id, start, end, tracked, metadata }: HKWorkoutQueriedSampleType): HealthWorkout {
  return {
    id,
    startedAt: parseISO(start).toISOString(),
    endedAt: parseISO(end).toISOString(),
    isIndoor: !tracked || Boolean((metadata as Record<string, unknown>).HKIndoorWorkout),
  };
}

async function getAccess(): Promise<HealthAccess> {
  const isAvailable = await callNativeModule<boolean>((nativeModule, callback) =>
    nativeModule.isAvailable(callback),
  );
  if (!isAvailable) return 'unsupported';
  if (!(await hasRequestedAccess())) return 'undetermined';

  const { data } = await queryWorkouts({ limit: 1 });
  return data.length > 0 ? 'granted' : 'nothing_readable';
}

async function readRoute(workoutId: string): Promise<RouteResult> {
  try {
    const { data } = await queryRoute(workoutId);
    const points = data.locations.map(({ latitude, longitude, timestamp }) => ({
      latitude,
      longitude,
      timeMs: parseISO(timestamp).getTime(),
    }));
    // The points of a workout with several routes arrive interleaved.
    return { status: 'found', points: points.sort((left, right) => left.timeMs - right.timeMs) };
  } catch (error) {
    if (String(error).includes(MISSING_ROUTE_MESSAGE)) return { status: 'missing_or_denied' };
    throw error;
  }
}

export const healthKit: HealthStore = {
  canReadInBackground: true,
  getAccess,
  readRoute,
  openSettings: () => Linking.openSettings(),

  async requestAccess() {
    await callNativeModule((nativeModule, callback) =>
      nativeModule.initHealthKit({ permissions: { read: READ_PERMISSIONS, write: [] } }, callback),
    );
    await recordAccessRequest();
    return getAccess();
  },

  async listWorkouts(since, cursor) {
    const { data, anchor } = await queryWorkouts({
      startDate: since.toISOString(),
      ...(cursor && { anchor: cursor }),
    });
    const rides = data.filter((sample) => CYCLING_ACTIVITY_NAMES.includes(sample.activityName));
    return { workouts: rides.map(toWorkout), cursor: anchor };
  },
};
