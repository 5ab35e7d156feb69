import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack, Ride } from '../../../api/schema';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../i18n/format';
import { NEUTRAL_COLOR } from '../../../theme/presetColors';
import { getSourceName } from '../../sources/core/sourceNames';
import { RideOrigin } from './RideOrigin';
import { RideSyncPill } from './RideSyncPill';
import { RideThumbnail } from './RideThumbnail';

interface RideCardProps {
  ride: Ride;
  color: string;
  pack: Pack | undefined;
}

export const RideCard = memo(function RideCard({ ride, color, pack }: RideCardProps) {
  const { t } = useTranslation();
  const cellCount = ride.crossedCellIds.length + ride.ringCellIds.length;

  return (
    <Card
      isFlush
      className="flex-row items-center gap-3 p-2.5"
      onPress={() => router.navigate(`/rides/${ride.id}`)}
    >
      <RideThumbnail ride={ride} color={ride.hidden ? NEUTRAL_COLOR : color} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={1}>
          {ride.title}
        </Text>
        <RideOrigin ride={ride} />
        <Text variant="label" className="pt-1">
          {formatDistance(ride.distanceM)} · {t('common.format.cellCount', { count: cellCount })}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          <OutcomePill ride={ride} />
          {pack && !ride.hidden && <Pill color={pack.color} label={pack.name} />}
          <RideSyncPill rideId={ride.id} />
        </View>
      </View>
    </Card>
  );
});

function OutcomePill({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  if (ride.hidden && ride.isPrivateAtSource) {
    return <Pill label={t('rides.pills.privateAtSource', { source: getSourceName(ride.source) })} />;
  }
  if (ride.hidden) return <Pill label={t('rides.pills.hidden')} />;
  if (ride.ringCount > 0)
    return <Pill tone="accent" label={t('rides.pills.ring', { count: ride.ringCellIds.length })} />;
  if (ride.newCellCount > 0)
    return <Pill tone="accent" label={t('rides.pills.newCells', { count: ride.newCellCount })} />;
  return null;
}
