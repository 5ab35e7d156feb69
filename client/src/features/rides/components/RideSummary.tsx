import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ride } from '../../../api/schema';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatKilometers } from '../../../i18n/format';
import { RideOrigin } from './RideOrigin';
import { RideSyncPill } from './RideSyncPill';

export function RideSummary({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-start gap-0.5">
        <Text role="heading" variant="heading" className="max-w-full">
          {ride.title}
        </Text>
        <RideOrigin ride={ride} />
        <RideSyncPill rideId={ride.id} />
      </View>
      <StatRow>
        <Stat value={formatKilometers(ride.distanceM)} label={t('rides.stats.distance')} />
        <Stat value={ride.crossedCellIds.length} label={t('rides.stats.crossed')} />
        <Stat value={ride.newCellCount} label={t('rides.stats.new')} />
        <Stat tone="accent" value={ride.takenCellCount} label={t('rides.stats.taken')} />
      </StatRow>
    </>
  );
}
