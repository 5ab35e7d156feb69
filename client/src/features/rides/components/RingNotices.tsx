import Lasso from 'lucide-react-native/icons/lasso';
import { useTranslation } from 'react-i18next';

import type { RideDetail } from '../../../api/schema';
import { Notice } from '../../../components/Notice';
import { formatNumber } from '../../../i18n/format';

export function RingNotice({ detail: { ride, ringAreasKm2 } }: { detail: RideDetail }) {
  const { t } = useTranslation();
  if (ride.ringCount === 0) return null;

  const totalAreaKm2 = ringAreasKm2.reduce((sum, areaKm2) => sum + areaKm2, 0);
  return (
    <Notice
      tone="accent"
      icon={Lasso}
      title={t('rides.ring.closed', { count: ride.ringCount })}
      message={t('rides.ring.claim', { area: formatNumber(totalAreaKm2, 1), count: ride.ringCellIds.length })}
    />
  );
}

/** Says why a loop claimed nothing. */
export function MissedRingNotice({ detail: { oversizedAreaKm2, closingDistanceM } }: { detail: RideDetail }) {
  const { t } = useTranslation();

  if (oversizedAreaKm2) {
    const message = t('rides.ring.oversized', { area: formatNumber(oversizedAreaKm2, 1) });
    return <Notice tone="warning" icon={Lasso} title={t('rides.ring.oversizedTitle')} message={message} />;
  }
  if (closingDistanceM) {
    const message = t('rides.ring.open', { distanceM: closingDistanceM });
    return <Notice tone="warning" icon={Lasso} title={t('rides.ring.openTitle')} message={message} />;
  }
  return null;
}
