import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Bullet } from '../../../components/Bullet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { useProfile } from '../../profile/api/useProfile';
import type { ResolvedInvite } from '../api/lookUpInvite';
import { showAddedPack, showPack } from '../packNavigation';

export function JoinDialog({ invite, onClose }: { invite: ResolvedInvite; onClose: () => void }) {
  const { t } = useTranslation();
  const { submitEdit } = useEditQueue();
  const visibility = useProfile().data?.visibility;
  const { code, pack } = invite;
  const join = useMutation({
    mutationFn: () => submitEdit({ type: 'joinPack', body: { code } }),
    onSuccess: (outcome) => {
      onClose();
      showAddedPack(outcome);
    },
  });
  const avatar = pack && <Avatar name={pack.name} color={pack.color} size={48} />;

  if (pack?.isMember) {
    return (
      <ConfirmDialog
        isOpen
        leading={avatar}
        title={t('packs.join.memberTitle', { name: pack.name })}
        confirmLabel={t('packs.join.openPack')}
        onConfirm={() => {
          onClose();
          showPack(pack.id);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      isOpen
      leading={avatar}
      title={pack ? t('packs.join.confirmTitle', { name: pack.name }) : t('packs.join.confirmOfflineTitle')}
      message={pack ? t('packs.memberCount', { count: pack.memberCount }) : t('packs.join.offlineMessage')}
      confirmLabel={t('packs.join.confirm')}
      cancelLabel={t('common.notNow')}
      isLoading={join.isPending}
      error={join.error}
      onConfirm={join.mutate}
      onClose={onClose}
    >
      {visibility === 'packs' && <Bullet icon={Eye} text={t('packs.join.cellsAreShown')} />}
      <Bullet icon={Users} text={t('packs.join.nameIsShown')} />
      <Bullet icon={MapIcon} text={t('packs.join.ridesAreChosen')} />
    </ConfirmDialog>
  );
}
