/**
 * `update_required`: Health Connect is missing or outdated. `nothing_readable`: HealthKit returns no workout,
 * which is how both an empty store and denied access look.
 */
export type HealthAccess =
  'unsupported' | 'update_required' | 'undetermined' | 'denied' | 'nothing_readable' | 'granted';

/** A cycling workout. Times are RFC 3339. */
export interface HealthWorkout {
  id: string;
  startedAt: string;
  endedAt: string;
  /** Stationary or entered by hand. */
  isIndoor: boolean;
  title?: string;
  deviceName?: string;
}

export interface WorkoutChanges {
  workouts: HealthWorkout[];
  cursor: string;
}

export interface RoutePoint {
  latitude: number;
  longitude: number;
  timeMs: number;
}

/** HealthKit cannot tell a missing route from denied access to routes, and reports `missing_or_denied`. */
export type RouteAbsence = 'missing' | 'missing_or_denied' | 'consent_required' | 'consent_refused';

export type RouteResult = { status: 'found'; points: RoutePoint[] } | { status: RouteAbsence };

/** HealthKit on iOS, Health Connect on Android. */
export interface HealthStore {
  readonly canReadInBackground: boolean;
  /** Never prompts. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens where access is granted, or for `update_required` the app store. */
  openSettings(): Promise<void>;
  /** Lists the workouts that start at or after `since`; with `cursor`, only those saved after it was issued. */
  listWorkouts(since: Date, cursor: string | undefined): Promise<WorkoutChanges>;
  /** With `canPrompt`, opens Health Connect's consent dialog for a route that needs it. */
  readRoute(workoutId: string, options: { canPrompt: boolean }): Promise<RouteResult>;
}
