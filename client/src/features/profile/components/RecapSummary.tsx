import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Celebration } from '../../../components/Celebration';
import { Divider } from '../../../components/Divider';
import { Pill } from '../../../components/Pill';
import { StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatNumber, formatWeekDates } from '../../../i18n/format';
import { getContrastingColor } from '../../../theme/contrast';
import type { Recap } from '../core/recap';
import { useViewerColor } from '../hooks/useViewerColor';
import { RideStats } from './RideStats';

export function RecapSummary({ recap: { week, gainedCellCount } }: { recap: Recap }) {
  const { t } = useTranslation();
  const color = useViewerColor();
  return (
    <View className="gap-3 overflow-hidden rounded-card border border-border bg-background p-4">
      <View className="flex-row items-center gap-3">
        <Celebration color={color}>
          <View
            className="h-[72px] min-w-[72px] items-center justify-center rounded-[20px] px-2"
            style={{ backgroundColor: color }}
          >
            <Text variant="hero" style={{ color: getContrastingColor(color) }}>
              {formatNumber(week.ownedCellCount)}
            </Text>
          </View>
        </Celebration>
        <View className="flex-1">
          <Text variant="subheading">{t('profile.recap.owned', { count: week.ownedCellCount })}</Text>
          <Text variant="caption" tone="muted">
            {formatWeekDates(week.weekKey)}
          </Text>
        </View>
      </View>
      {gainedCellCount > 0 && (
        <View className="flex-row">
          <Pill tone="accent" icon={TrendingUp} label={t('profile.recap.gain', { count: gainedCellCount })} />
        </View>
      )}
      <Divider />
      <StatRow>
        <RideStats rideCount={week.rideCount} distanceM={week.distanceM} ringCount={week.ringCount} />
      </StatRow>
    </View>
  );
}
