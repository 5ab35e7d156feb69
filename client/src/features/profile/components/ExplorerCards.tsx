import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryFallback';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';
import { openMap } from '../../map/openMap';
import { useExplorerStats } from '../api/useExplorerStats';

// The opacities of a 3 x 3 glyph, row by row.
const SQUARE_GLYPH = [1, 1, 0.25, 1, 1, 0.25, 0.25, 0.25, 0.25];
const CLUSTER_GLYPH = [0.25, 1, 0.25, 1, 1, 1, 0.25, 1, 0.25];

export function ExplorerCards({ color }: { color: string }) {
  const { t } = useTranslation();
  const { data: stats, ...query } = useExplorerStats();

  if (stats) {
    return (
      <View className="flex-row gap-3">
        <ExplorerCard
          label={t('profile.explorer.maxSquare')}
          value={t('common.format.blockSize', { side: stats.maxSquareSide })}
          glyph={SQUARE_GLYPH}
          color={color}
        />
        <ExplorerCard
          label={t('profile.explorer.maxCluster')}
          value={formatNumber(stats.maxClusterCellIds.length)}
          glyph={CLUSTER_GLYPH}
          color={color}
        />
      </View>
    );
  }
  return (
    <QueryFallback isInline query={query} errorTitle={t('profile.explorer.loadFailed')}>
      <View className="flex-row gap-3">
        <Skeleton className="h-[90px] flex-1" />
        <Skeleton className="h-[90px] flex-1" />
      </View>
    </QueryFallback>
  );
}

interface ExplorerCardProps {
  label: string;
  value: string;
  glyph: number[];
  color: string;
}

function ExplorerCard({ label, value, glyph, color }: ExplorerCardProps) {
  return (
    <Card isFlush className="flex-1 p-4" onPress={() => openMap({ mode: 'explored' })}>
      <View className="flex-row items-center justify-between">
        <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {value}
        </Text>
        <View className="w-[29px] flex-row flex-wrap gap-0.5">
          {glyph.map((opacity, index) => (
            <View key={index} className="h-2 w-2 rounded-sm" style={{ backgroundColor: color, opacity }} />
          ))}
        </View>
      </View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}
