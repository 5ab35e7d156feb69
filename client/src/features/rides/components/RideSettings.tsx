import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useTranslation } from 'react-i18next';

import type { Ride, RideDetail } from '../../../api/schema';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useHasPassed } from '../../../hooks/useHasPassed';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { getSourceName } from '../../sources/core/sourceNames';
import { PackRow } from './PackRow';

export function RideSettings({ detail: { ride, visits } }: { detail: RideDetail }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <PackRow ride={ride} />
      <ListRow
        icon={Grid}
        title={t('common.format.cellCount', { count: visits.length })}
        onPress={() => router.navigate({ pathname: '/ride-cells', params: { rideId: ride.id } })}
      />
      <HideRow ride={ride} />
    </ListGroup>
  );
}

function HideRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { enqueueEdit } = useEditQueue();
  const effect = t(useHasPassed(ride.weekEndsAt) ? 'rides.detail.hideEndedHint' : 'rides.detail.hideHint');
  const isHiddenBySource = ride.hidden && ride.isPrivateAtSource;

  return (
    <SwitchRow
      icon={EyeOff}
      title={t('rides.detail.hide')}
      subtitle={
        isHiddenBySource ? t('rides.detail.privateHint', { source: getSourceName(ride.source) }) : effect
      }
      value={ride.hidden}
      onChange={(hidden) => enqueueEdit({ type: 'updateRide', rideId: ride.id, body: { hidden } })}
    />
  );
}
