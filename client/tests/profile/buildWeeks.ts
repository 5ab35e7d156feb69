import type { WeekSummary } from '../../src/api/schema';

const CURRENT_WEEK_NUMBER = 19;

/** Builds one week for each of `ownedCellCounts`, from the current week backwards. */
export function buildWeeks(ownedCellCounts: number[], overrides: Partial<WeekSummary> = {}): WeekSummary[] {
  return ownedCellCounts.map((ownedCellCount, index) => ({
    weekKey: `2025-W${String(CURRENT_WEEK_NUMBER - index).padStart(2, '0')}`,
    ownedCellCount,
    rideCount: 3,
    distanceM: 61_500,
    ringCount: 1,
    ...overrides,
  }));
}
