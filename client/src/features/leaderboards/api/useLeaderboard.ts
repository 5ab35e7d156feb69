import type { Leaderboard, LeaderboardKind, LeaderboardPeriod, LeaderboardRow } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useHasWeekEnded } from '../../../hooks/useCurrentWeekData';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

const getRowKey = (row: LeaderboardRow) => row.id;

/** Returns the home city's leaderboard. A weekly one has no rows from its reset until the new week arrives. */
export function useLeaderboard(kind: LeaderboardKind, period: LeaderboardPeriod) {
  const api = useApi();
  const query = usePagedQuery<Leaderboard>({
    queryKey: ['territory', 'leaderboard', kind, period],
    fetchPage: (cursor, signal) => api.get('/leaderboards', { query: { kind, period, cursor }, signal }),
    getItemKey: getRowKey,
  });
  const firstPage = query.data?.pages[0];
  const hasWeekEnded = useHasWeekEnded(query, period === 'week' ? firstPage?.resetsAt : undefined);

  return {
    ...query,
    isLoaded: firstPage !== undefined && !hasWeekEnded,
    items: hasWeekEnded ? [] : query.items,
    pinnedRows: hasWeekEnded ? [] : (firstPage?.pinnedRows ?? []),
  };
}
