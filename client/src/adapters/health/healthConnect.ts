import { parseISO } from 'date-fns/parseISO';
import { AppState, Linking } from 'react-native';
import {
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecord,
  readRecords,
  RecordingMethod,
  type RecordResult,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type {
  HealthAccess,
  HealthStore,
  HealthWorkout,
  RouteResult,
  WorkoutChanges,
} from '../../ports/healthStore';
import { hasRequestedAccess, recordAccessRequest } from './accessRequestFlag';
import { withTimeout } from './withTimeout';

const RECORD_TYPE = 'ExerciseSession';
const CYCLING_TYPES: number[] = [ExerciseType.BIKING, ExerciseType.BIKING_STATIONARY];
const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** Small, because a record can hold its whole route. */
const PAGE_SIZE = 20;

type Session = RecordResult<typeof RECORD_TYPE>;
type Locations = Awaited<ReturnType<typeof requestExerciseRoute>>;

function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** The native module sends null for absent text, where its types say undefined. */
function toWorkouts(sessions: Session[], since: Date): HealthWorkout[] {
  return sessions.flatMap(({ exerciseType, startTime, endTime, title, metadata }) => {
    if (!metadata?.id || !CYCLING_TYPES.includes(exerciseType) || parseISO(startTime) < since) return [];
    const { id, device, recordingMethod } = metadata;
    return {
      id,
      startedAt: parseISO(startTime).toISOString(),
      endedAt: parseISO(endTime).toISOString(),
      isIndoor:
        exerciseType === ExerciseType.BIKING_STATIONARY ||
        recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      title: title || undefined,
      deviceName: [device?.manufacturer, device?.model].filter(Boolean).join(' ') || undefined,
    };
  });
}

function toRoute(locations: Locations): RouteResult {
  if (locations.length === 0) return { status: 'missing' };
  const points = locations.map(({ latitude, longitude, time }) => ({
    latitude,
    longitude,
    timeMs: parseISO(time).getTime(),
  }));
  return { status: 'found', points };
}

async function listAllWorkouts(since: Date): Promise<WorkoutChanges> {
  // The token comes first, so that a session saved during the read is among the next changes.
  const { nextChangesToken } = await withTimeout('getChanges', getChanges({ recordTypes: [RECORD_TYPE] }));
  const timeRangeFilter = { operator: 'after', startTime: since.toISOString() } as const;
  const workouts: HealthWorkout[] = [];
  let pageToken: string | undefined;
  do {
    const page = await withTimeout(
      'readRecords',
      readRecords(RECORD_TYPE, { timeRangeFilter, pageSize: PAGE_SIZE, pageToken }),
    );
    // A background read can omit other apps' records without an error.
    if (isInBackground()) throw new Error('readRecords: the app left the foreground during the read');
    workouts.push(...toWorkouts(page.records, since));
    pageToken = page.pageToken;
  } while (pageToken);
  return { workouts, cursor: nextChangesToken };
}

async function listChangedWorkouts(since: Date, firstToken: string): Promise<WorkoutChanges> {
  const workouts: HealthWorkout[] = [];
  let changesToken = firstToken;
  let hasMore = true;
  while (hasMore) {
    const page = await withTimeout('getChanges', getChanges({ changesToken }));
    if (page.changesTokenExpired) return listAllWorkouts(since);
    const records = page.upsertionChanges.map((change) => change.record);
    workouts.push(
      ...toWorkouts(
        records.filter((record) => record.recordType === RECORD_TYPE),
        since,
      ),
    );
    changesToken = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return { workouts, cursor: changesToken };
}

async function getAccess(): Promise<HealthAccess> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'update_required';

  await initialize();
  const permissions = await withTimeout('getGrantedPermissions', getGrantedPermissions());
  if (permissions.some(({ recordType }) => recordType === RECORD_TYPE)) return 'granted';
  return (await hasRequestedAccess()) ? 'denied' : 'undetermined';
}

export const healthConnect: HealthStore = {
  // Other apps' routes are unreadable in the background whatever the user has granted.
  canReadInBackground: false,
  getAccess,

  async requestAccess() {
    const access = await getAccess();
    if (access !== 'undetermined' && access !== 'denied') return access;
    // The route permission cannot be requested: the user grants it in a route's consent dialog.
    await requestPermission([{ accessType: 'read', recordType: RECORD_TYPE }]);
    await recordAccessRequest();
    return getAccess();
  },

  async openSettings() {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
    else await Linking.openURL(PLAY_STORE_URL);
  },

  async listWorkouts(since, cursor) {
    await initialize();
    return cursor ? listChangedWorkouts(since, cursor) : listAllWorkouts(since);
  },

  async readRoute(workoutId, { canPrompt }) {
    await initialize();
    const { exerciseRoute } = await withTimeout('readRecord', readRecord(RECORD_TYPE, workoutId));
    // `type` is declared as a numeric enum, but the native module sends the member's name.
    if (String(exerciseRoute?.type) !== 'CONSENT_REQUIRED') return toRoute(exerciseRoute?.route ?? []);
    if (!canPrompt || isInBackground()) return { status: 'consent_required' };
    return requestExerciseRoute(workoutId).then(toRoute, () => ({ status: 'consent_refused' }));
  },
};
