import type { HealthWorkout } from '../../src/ports/healthStore';
import type { FakeHealthRecord } from './FakeHealthStore';

const POINT_COUNT = 60;
const POINT_INTERVAL_MS = 10_000;

/** Builds a ride of 4 km eastwards through Berlin. The start time is also its id. */
export function buildHealthRecord(
  workout: Pick<HealthWorkout, 'startedAt'> & Partial<HealthWorkout>,
): FakeHealthRecord {
  const startMs = Date.parse(workout.startedAt);
  const points = Array.from({ length: POINT_COUNT }, (_, index) => ({
    latitude: 52.515,
    longitude: 13.35 + index / 1000,
    timeMs: startMs + index * POINT_INTERVAL_MS,
  }));
  const endedAt = new Date(startMs + POINT_COUNT * POINT_INTERVAL_MS).toISOString();
  return {
    workout: { id: workout.startedAt, endedAt, isIndoor: false, ...workout },
    route: { status: 'found', points },
  };
}
