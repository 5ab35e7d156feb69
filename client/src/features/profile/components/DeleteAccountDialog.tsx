import { useMutation } from '@tanstack/react-query';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Bullet } from '../../../components/Bullet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { useSessionActions } from '../../../store/SessionContext';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: useSessionActions().deleteAccount });
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      leading={<IconTile icon={Trash} tone="danger" />}
      title={t('profile.deleteAccount.title')}
      confirmLabel={t('profile.deleteAccount.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <Bullet icon={Grid} text={t('profile.deleteAccount.rides')} />
      <Bullet icon={Users} text={t('profile.deleteAccount.packs')} />
      <Bullet icon={Unlink} text={t('profile.deleteAccount.sources')} />
    </ConfirmDialog>
  );
}
