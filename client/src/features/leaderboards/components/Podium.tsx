import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { LeaderboardRow } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';

/** The leader stands in the middle. */
const ROW_INDEXES = [1, 0, 2];
export const PODIUM_SIZE = ROW_INDEXES.length;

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
      <ColorGradient color={color} />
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

function ColorGradient({ color }: { color: string }) {
  const gradientId = `podium-${color.slice(1)}`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="0.8" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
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
