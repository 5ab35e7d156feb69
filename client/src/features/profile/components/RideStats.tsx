import { useTranslation } from 'react-i18next';

import type { WeekSummary } from '../../../api/schema';
import { Stat } from '../../../components/Stat';
import { formatKilometers } from '../../../i18n/format';

type RideStatsProps = Pick<WeekSummary, 'rideCount' | 'distanceM' | 'ringCount'>;

export function RideStats({ rideCount, distanceM, ringCount }: RideStatsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Stat value={rideCount} label={t('profile.stats.rides', { count: rideCount })} />
      <Stat value={formatKilometers(distanceM)} label={t('profile.stats.kilometers')} />
      <Stat value={ringCount} label={t('profile.stats.rings', { count: ringCount })} />
    </>
  );
}
