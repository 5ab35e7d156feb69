import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PinnedRow } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';

interface RankedRowProps {
  row: PinnedRow;
  title?: string;
  subtitle?: string;
}

export function RankedRow({ row, title = row.name, subtitle }: RankedRowProps) {
  const { t } = useTranslation();
  const { rank, name, color, cellCount } = row;
  const label = rank ? t('leaderboards.rowLabel', { rank, name: title, count: cellCount }) : title;

  return (
    <View
      accessible
      role="group"
      aria-label={subtitle ? `${label}. ${subtitle}` : label}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <Text variant="number" tone={subtitle ? 'accent' : 'muted'} className="min-w-5 text-center">
        {rank ? formatNumber(rank) : t('common.format.noValue')}
      </Text>
      <Avatar name={name} color={color} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <Text variant="number">{formatNumber(cellCount)}</Text>
    </View>
  );
}
