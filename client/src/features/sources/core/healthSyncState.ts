import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';

import type { HealthWorkout, RouteAbsence, WorkoutChanges } from '../../../ports/healthStore';

const HISTORY_DAYS = 28;
/** A route is saved after its workout, so a workout is reported as having none only after this delay. */
const ROUTE_DELAY_HOURS = 1;

export interface QueuedWorkout extends HealthWorkout {
  /** Why the last attempt got no route. Absent before the first attempt. */
  blockedBy?: RouteAbsence | 'read_error';
  /** The server has listed the workout as skipped for its missing route. */
  isReported?: boolean;
}

/** One user's read position in this phone's health store. */
export interface HealthSyncState {
  since: string;
  cursor?: string;
  /** The workouts before `cursor` that the server lacks, oldest first. */
  queue: QueuedWorkout[];
  hasReadRoute: boolean;
}

export function createHealthSyncState(now: Date): HealthSyncState {
  return { since: subDays(now, HISTORY_DAYS).toISOString(), queue: [], hasReadRoute: false };
}

/** Moves the cursor and queues what it passed in one step, so that no workout is lost between the two. */
export function enqueueWorkouts(state: HealthSyncState, changes: WorkoutChanges): HealthSyncState {
  const workoutsById = new Map(state.queue.map((workout) => [workout.id, workout]));
  for (const workout of changes.workouts) {
    workoutsById.set(workout.id, { ...workoutsById.get(workout.id), ...workout });
  }
  const queue = [...workoutsById.values()].sort(
    (left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt),
  );
  return { ...state, cursor: changes.cursor, queue };
}

export function dequeueWorkout(state: HealthSyncState, workoutId: string): HealthSyncState {
  return { ...state, queue: state.queue.filter((workout) => workout.id !== workoutId) };
}

/** Keeps `workout` for the next sync, unless it has been without a route for the whole history window. */
export function deferWorkout(state: HealthSyncState, workout: QueuedWorkout, now: Date): HealthSyncState {
  if (differenceInDays(now, workout.startedAt) > HISTORY_DAYS) return dequeueWorkout(state, workout.id);
  return { ...state, queue: state.queue.map((queued) => (queued.id === workout.id ? workout : queued)) };
}

export function isRouteOverdue(workout: HealthWorkout, now: Date): boolean {
  return differenceInHours(now, workout.endedAt) >= ROUTE_DELAY_HOURS;
}

export function countBlockedWorkouts(
  state: HealthSyncState | null | undefined,
  reasons: QueuedWorkout['blockedBy'][],
): number {
  return state?.queue.filter((workout) => reasons.includes(workout.blockedBy)).length ?? 0;
}

/** True when HealthKit has rides but never gave a route, which is how denied access to routes looks. */
export function areRoutesUnreadable({ hasReadRoute, queue }: HealthSyncState): boolean {
  return (
    !hasReadRoute &&
    queue.some(({ blockedBy, isReported }) => blockedBy === 'missing_or_denied' && isReported)
  );
}
