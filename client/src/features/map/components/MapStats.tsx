import { useTranslation } from 'react-i18next';

import type { CellMap, LeaderboardPeriod } from '../../../api/schema';
import { Stat, StatRow } from '../../../components/Stat';
import { useLeaderboard } from '../../leaderboards/api/useLeaderboard';
import { useExplorerStats } from '../../profile/api/useExplorerStats';
import { useProfile } from '../../profile/api/useProfile';
import { useTargets } from '../api/useTargets';
import { getOwnedCellIds } from '../core/layers';
import type { MapMode } from '../core/mapRequest';
import type { Scope } from '../hooks/useScopes';

interface MapStatsProps {
  scope: Scope;
  mode: MapMode;
  cellMap: CellMap;
}

export function MapStats({ scope, mode, cellMap }: MapStatsProps) {
  const { t } = useTranslation();
  const { data: targets } = useTargets(scope.value);

  if (mode === 'explored') {
    return (
      <StatRow>
        <Stat tone="accent" value={cellMap.visitedCellIds.length} label={t('map.summary.explored')} />
        {scope.isPack ? <RankStat scope={scope} period="all" /> : <ExplorerStats />}
      </StatRow>
    );
  }
  const ownedCount = getOwnedCellIds(cellMap, scope.id).length;
  return (
    <StatRow>
      <Stat tone="accent" value={ownedCount} label={t('map.summary.owned', { count: ownedCount })} />
      <RankStat scope={scope} period="week" />
      <Stat
        value={targets?.withinReachCellIds.length ?? t('common.format.noValue')}
        label={t('map.summary.withinReach')}
      />
    </StatRow>
  );
}

function RankStat({ scope, period }: { scope: Scope; period: LeaderboardPeriod }) {
  const { t } = useTranslation();
  const city = useProfile().data?.homeCity?.name ?? '';
  const { pinnedRows } = useLeaderboard(scope.isPack ? 'pack' : 'individual', period);
  const rank = pinnedRows.find((row) => row.id === scope.id)?.rank;
  return (
    <Stat
      value={rank ? t('common.format.rank', { rank }) : t('common.format.noValue')}
      label={t('common.format.inCity', { city })}
    />
  );
}

function ExplorerStats() {
  const { t } = useTranslation();
  const { data: stats } = useExplorerStats();
  return (
    <>
      <Stat
        value={
          stats ? t('common.format.blockSize', { side: stats.maxSquareSide }) : t('common.format.noValue')
        }
        label={t('map.summary.maxSquare')}
      />
      <Stat
        value={stats?.maxClusterCellIds.length ?? t('common.format.noValue')}
        label={t('map.summary.maxCluster')}
      />
    </>
  );
}
