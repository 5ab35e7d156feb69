import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PinnedRow } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { RowContent } from '../../../components/RowContent';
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
    <View accessible role="group" aria-label={subtitle ? `${label}. ${subtitle}` : label}>
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={
          <>
            <Text variant="number" tone="muted" className="min-w-5 text-center">
              {rank ? formatNumber(rank) : '–'}
            </Text>
            <Avatar name={name} color={color} />
          </>
        }
        trailing={<Text variant="number">{formatNumber(cellCount)}</Text>}
      />
    </View>
  );
}
