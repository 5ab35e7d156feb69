import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';

import type { Pack } from '../../../api/schema';
import { Bullet } from '../../../components/Bullet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useViewerId } from '../../../store/SessionContext';
import type { Edit } from '../../offline/core/edit';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { showPackList } from '../packNavigation';

export type PackAction = 'regenerate' | 'leave' | 'delete';

interface PackActionDialogProps {
  pack: Pack;
  action: PackAction;
  onClose: () => void;
}

export function PackActionDialog({ pack, action, onClose }: PackActionDialogProps) {
  const { t } = useTranslation();
  const { enqueueEdit } = useEditQueue();
  const viewerId = useViewerId();

  const edits: Record<PackAction, Edit> = {
    regenerate: { type: 'regenerateInviteCode', packId: pack.id },
    leave: { type: 'removePackMember', packId: pack.id, userId: viewerId },
    delete: { type: 'deletePack', packId: pack.id },
  };
  const endsMembership = action !== 'regenerate';
  const isOwnerLeaving = action === 'leave' && pack.ownerId === viewerId;
  const isLastMemberLeaving = isOwnerLeaving && pack.memberCount === 1;

  function confirmAction() {
    onClose();
    if (endsMembership) showPackList();
    enqueueEdit(edits[action]);
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive={endsMembership}
      title={t(`packs.actions.${action}.title`, { name: pack.name })}
      message={t(
        isLastMemberLeaving ? 'packs.actions.leave.asLastMember' : `packs.actions.${action}.message`,
      )}
      confirmLabel={t(`packs.actions.${action}.label`)}
      cancelLabel={t(endsMembership ? 'common.cancel' : 'packs.actions.regenerate.cancel')}
      onConfirm={confirmAction}
      onClose={onClose}
    >
      {isOwnerLeaving && !isLastMemberLeaving && (
        <Bullet icon={Crown} text={t('packs.actions.leave.asOwner')} />
      )}
    </ConfirmDialog>
  );
}
