import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { LeaderboardKind, LeaderboardPeriod, PinnedRow } from '../../../api/schema';
import { RankedRow } from './RankedRow';

interface PinnedRowsProps {
  rows: readonly PinnedRow[];
  kind: LeaderboardKind;
  period: LeaderboardPeriod;
}

function describeNextGoal(t: TFunction, row: PinnedRow, period: LeaderboardPeriod): string {
  if (row.rank === undefined) return t(`leaderboards.unranked.${period}`);
  if (!row.nextRival) return t('leaderboards.leading');
  return t('leaderboards.overtake', {
    count: row.nextRival.cellCount - row.cellCount + 1,
    name: row.nextRival.name,
  });
}

/** The viewer's row, or those of their packs, fixed under the list. */
export function PinnedRows({ rows, kind, period }: PinnedRowsProps) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  return (
    <View className="max-h-[35%] border-t border-border">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-4 py-2.5">
        {rows.map((row) => (
          <View key={row.id} className="rounded-card border border-accent bg-accent-soft px-4">
            <RankedRow
              row={row}
              title={kind === 'individual' ? t('leaderboards.you') : row.name}
              subtitle={describeNextGoal(t, row, period)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
