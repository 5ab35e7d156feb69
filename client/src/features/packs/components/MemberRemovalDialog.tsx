import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pack, PackMember } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { PackActionDialog } from './PackActionDialog';

interface MemberRemovalDialogProps {
  pack: Pack;
  member: PackMember;
  onClose: () => void;
}

/** Confirms the removal, then offers a new code, since the member could rejoin with the old one. */
export function MemberRemovalDialog({ pack, member, onClose }: MemberRemovalDialogProps) {
  const { t } = useTranslation();
  const { enqueueEdit } = useEditQueue();
  const [isRemoved, setIsRemoved] = useState(false);
  if (isRemoved) return <PackActionDialog pack={pack} action="regenerate" onClose={onClose} />;

  function removeMember() {
    enqueueEdit({ type: 'removePackMember', packId: pack.id, userId: member.id });
    setIsRemoved(true);
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      leading={<Avatar name={member.displayName} color={member.color} size={48} />}
      title={t('packs.removal.title', { name: member.displayName })}
      message={t('packs.removal.message')}
      confirmLabel={t('packs.removal.confirm')}
      onConfirm={removeMember}
      onClose={onClose}
    />
  );
}
