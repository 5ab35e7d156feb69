import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardRow } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { VerticalFade } from '../../../components/VerticalFade';
import { formatNumber } from '../../../i18n/format';

/** The leader stands in the middle. */
const ROW_INDEXES = [1, 0, 2];
export const PODIUM_SIZE = ROW_INDEXES.length;
const TINT_STOPS = [
  { offset: 0, opacity: 0.24 },
  { offset: 0.8, opacity: 0 },
];

export function Podium({ rows }: { rows: readonly LeaderboardRow[] }) {
  return (
    <View className="flex-row items-end gap-2 pb-3">
      {ROW_INDEXES.map((index) => {
        const row = rows[index];
        return row ? <PodiumCard key={index} row={row} isLarge={index === 0} /> : <VacantCard key={index} />;
      })}
    </View>
  );
}

function PodiumCard({ row, isLarge }: { row: LeaderboardRow; isLarge: boolean }) {
  const { t } = useTranslation();
  const { rank, name, color, cellCount } = row;

  return (
    <Card
      isFlush
      accessible
      role="group"
      aria-label={t('leaderboards.rowLabel', { rank, name, count: cellCount })}
      className="flex-1"
    >
      <VerticalFade color={color} stops={TINT_STOPS} />
      <View className={clsx('items-center gap-1 px-1.5', isLarge ? 'py-5' : 'py-3')}>
        {rank === 1 ? <Icon icon={Crown} tone="warning" size={28} /> : <Text variant="number">{rank}</Text>}
        <Avatar name={name} color={color} size={isLarge ? 54 : 44} />
        <Text variant="label" numberOfLines={1} className="max-w-full pt-1">
          {name}
        </Text>
        <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(cellCount)}
        </Text>
      </View>
    </Card>
  );
}

function VacantCard() {
  const { t } = useTranslation();
  return (
    <View className="min-h-36 flex-1 items-center justify-center gap-2 rounded-card border border-dashed border-border">
      <View className="h-11 w-11 rounded-control bg-muted-soft" />
      <Text variant="caption" tone="muted" className="px-1 text-center">
        {t('leaderboards.vacantRank')}
      </Text>
    </View>
  );
}
