import { useState } from 'react';
import { FlatList } from 'react-native';

import type { LeaderboardKind, LeaderboardPeriod } from '../../../api/schema';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { NextPageIndicator } from '../../../components/NextPageIndicator';
import { RefetchError } from '../../../components/RefetchError';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useLeaderboard } from '../api/useLeaderboard';
import { LeaderboardFallback } from './LeaderboardFallback';
import { LeaderboardHeader } from './LeaderboardHeader';
import { PinnedRows } from './PinnedRows';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankedRow } from './RankedRow';

export function LeaderboardScreen() {
  const [kind, setKind] = useState<LeaderboardKind>('individual');
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const leaderboard = useLeaderboard(kind, period);
  const refreshControl = useRefreshControl(leaderboard.refetch);
  const hasRows = leaderboard.items.length > 0;
  const listRows = leaderboard.items.slice(PODIUM_SIZE);

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={listRows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={listRows.length}>
            <RankedRow row={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <>
            <LeaderboardHeader
              kind={kind}
              period={period}
              onKindChange={setKind}
              onPeriodChange={setPeriod}
            />
            {hasRows && <RefetchError query={leaderboard} className="pb-3" />}
            {hasRows && <Podium rows={leaderboard.items} />}
          </>
        }
        ListEmptyComponent={
          hasRows ? null : <LeaderboardFallback query={leaderboard} kind={kind} period={period} />
        }
        ListFooterComponent={hasRows ? <NextPageIndicator query={leaderboard} /> : null}
        contentContainerClassName="grow px-4 pb-4"
        refreshControl={refreshControl}
        onEndReached={leaderboard.loadMore}
      />
      {hasRows && <PinnedRows rows={leaderboard.pinnedRows} kind={kind} period={period} />}
    </Screen>
  );
}
