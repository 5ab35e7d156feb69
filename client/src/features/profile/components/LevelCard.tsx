import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../../api/schema';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getLevelProgress } from '../core/level';
import { RideStats } from './RideStats';

export function LevelCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { level, stats } = profile;
  const { progress, remainingCellCount } = getLevelProgress(profile);
  return (
    <Card>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text role="heading" variant="headline">
            {t('profile.level.title', { level })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('profile.level.remaining', { count: remainingCellCount, nextLevel: level + 1 })}
          </Text>
        </View>
        <ProgressBar progress={progress} color={profile.color} label={t('profile.level.progress')} />
      </View>
      <StatRow>
        <Stat value={stats.distinctCells} label={t('profile.stats.cells', { count: stats.distinctCells })} />
        <RideStats rideCount={stats.rides} distanceM={stats.distanceM} ringCount={stats.rings} />
      </StatRow>
    </Card>
  );
}
