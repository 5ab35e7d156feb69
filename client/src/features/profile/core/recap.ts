import type { WeekSummary } from '../../../api/schema';

export interface Recap {
  week: WeekSummary;
  /** Owned cells gained over the week before; 0 without a gain or without cells in that week. */
  gainedCellCount: number;
}

/** Returns the recap that is due, given the latest `weeks`, the current one first. */
export function findDueRecap(weeks: WeekSummary[], lastRecapWeekKey: string | undefined): Recap | undefined {
  const [, week, earlierWeek] = weeks;
  if (!week || week.rideCount === 0) return undefined;

  // A new user's past weeks hold imported rides that arrived too late to own cells.
  const isDue = lastRecapWeekKey === undefined ? week.ownedCellCount > 0 : week.weekKey > lastRecapWeekKey;
  if (!isDue) return undefined;

  const gainedCellCount = earlierWeek?.ownedCellCount ? week.ownedCellCount - earlierWeek.ownedCellCount : 0;
  return { week, gainedCellCount: Math.max(0, gainedCellCount) };
}
