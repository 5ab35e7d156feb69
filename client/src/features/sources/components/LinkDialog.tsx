import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { LinkableSource } from '../../../api/schema';
import { Bullet } from '../../../components/Bullet';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { useProfile } from '../../profile/api/useProfile';
import { getSourceName } from '../core/sourceNames';
import { SOURCE_ICONS } from './sourceIcons';

interface LinkDialogProps {
  source: LinkableSource;
  isReconnect: boolean;
  onConfirm: () => void;
  onUnlink: () => void;
  onClose: () => void;
}

/** Says who will see the resulting squares, which Wahoo and Apple require before consent. */
export function LinkDialog({ source, isReconnect, onConfirm, onUnlink, onClose }: LinkDialogProps) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const name = getSourceName(source);
  const reconnectMessage = t(source === 'health' ? 'sources.link.healthLost' : 'sources.link.platformLost');

  function openVisibility() {
    onClose();
    router.navigate('/visibility');
  }

  return (
    <ConfirmDialog
      isOpen
      title={t(isReconnect ? 'sources.link.reconnectTitle' : 'sources.link.title', { name })}
      message={isReconnect ? reconnectMessage : undefined}
      leading={<IconTile icon={SOURCE_ICONS[source]} tone={isReconnect ? 'warning' : 'accent'} />}
      confirmLabel={t('sources.link.confirm', { name })}
      cancelLabel={t('common.notNow')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Bullet icon={Lock} text={t('sources.link.privateRoutes')} />
      {profile && <Bullet icon={Eye} text={t(`sources.link.audience.${profile.visibility}`)} />}
      {profile?.defaultPackId ? <Bullet icon={Users} text={t('sources.link.defaultPack')} /> : null}
      <Button
        variant="link"
        className="-my-3 ml-4 self-start"
        label={isReconnect ? t('sources.unlink.action') : t('sources.link.changeAudience')}
        onPress={isReconnect ? onUnlink : openVisibility}
      />
    </ConfirmDialog>
  );
}
