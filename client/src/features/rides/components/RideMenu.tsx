import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ride } from '../../../api/schema';
import { ActionMenu } from '../../../components/ActionMenu';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useGoBack } from '../../../components/useGoBack';
import { useHasPassed } from '../../../hooks/useHasPassed';
import { openMap } from '../../map/openMap';
import { useDeleteRide } from '../api/useDeleteRide';

export function RideMenu({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const mode = useHasPassed(ride.weekEndsAt) ? 'explored' : 'week';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <>
      <IconButton
        isFloating
        icon={Ellipsis}
        label={t('rides.detail.options')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title={t('rides.detail.options')}
        actions={[
          {
            label: t('rides.detail.showOnMap'),
            icon: MapIcon,
            onPress: () => openMap({ mode, focusCellIds: ride.crossedCellIds }),
          },
          {
            label: t('rides.deletion.label'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      {isConfirmingDeletion && (
        <DeleteRideDialog rideId={ride.id} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </>
  );
}

function DeleteRideDialog({ rideId, onClose }: { rideId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useDeleteRide(rideId, useGoBack('/rides'));

  return (
    <ConfirmDialog
      isOpen={!deletion.isSuccess}
      isDestructive
      title={t('rides.deletion.title')}
      message={t('rides.deletion.message')}
      confirmLabel={t('rides.deletion.label')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
