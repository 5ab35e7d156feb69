import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pack } from '../../../api/schema';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';
import { useViewerId } from '../../../store/SessionContext';
import { type PackAction, PackActionDialog } from './PackActionDialog';

const ACTION_ICONS = { regenerate: RefreshCw, leave: LogOut, delete: Trash };

export function PackMenu({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const isOwner = useViewerId() === pack.ownerId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [actionToConfirm, setActionToConfirm] = useState<PackAction>();

  const createMenuAction = (action: PackAction): MenuAction => ({
    label: t(`packs.actions.${action}.label`),
    icon: ACTION_ICONS[action],
    isDestructive: action !== 'regenerate',
    onPress: () => setActionToConfirm(action),
  });
  const editAction: MenuAction = {
    label: t('packs.detail.edit'),
    icon: Pencil,
    onPress: () => router.navigate({ pathname: '/edit-pack', params: { packId: pack.id } }),
  };
  const actions = isOwner
    ? [editAction, createMenuAction('regenerate'), createMenuAction('leave'), createMenuAction('delete')]
    : [createMenuAction('leave')];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('packs.detail.options')} onPress={() => setIsMenuOpen(true)} />
      <ActionMenu
        isOpen={isMenuOpen}
        title={pack.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      {actionToConfirm && (
        <PackActionDialog
          pack={pack}
          action={actionToConfirm}
          onClose={() => setActionToConfirm(undefined)}
        />
      )}
    </>
  );
}
