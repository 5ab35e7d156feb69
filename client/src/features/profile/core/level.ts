import type { Profile } from '../../../api/schema';

export function getLevelProgress({ stats, levelThreshold, nextLevelThreshold }: Profile) {
  return {
    progress: (stats.distinctCells - levelThreshold) / (nextLevelThreshold - levelThreshold),
    remainingCellCount: nextLevelThreshold - stats.distinctCells,
  };
}
