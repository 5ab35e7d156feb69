import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { useSessionActions } from '../../../store/SessionContext';
import { usePendingEdits } from '../../offline/hooks/usePendingEdits';

export function SignOutDialog({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const pendingEditCount = usePendingEdits().length;
  const signOut = useMutation({ mutationFn: useSessionActions().signOut });
  return (
    <ConfirmDialog
      isOpen
      leading={<IconTile icon={LogOut} />}
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message', { email })}
      confirmLabel={t('profile.signOut.action')}
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {pendingEditCount > 0 && (
        <Notice tone="warning" message={t('profile.signOut.pendingEdits', { count: pendingEditCount })} />
      )}
    </ConfirmDialog>
  );
}
