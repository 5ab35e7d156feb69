import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import type { LinkableSource } from '../../../api/schema';
import { ActionMenu } from '../../../components/ActionMenu';
import { useErrorToast } from '../../../components/useErrorToast';
import { getSourceName } from '../core/sourceNames';
import { useSyncSource } from '../hooks/useSyncSources';

interface SourceMenuProps {
  source: LinkableSource;
  onUnlink: () => void;
  onClose: () => void;
}

export function SourceMenu({ source, onUnlink, onClose }: SourceMenuProps) {
  const { t } = useTranslation();
  const syncSource = useSyncSource();
  const showErrorToast = useErrorToast();
  const actions = [
    {
      label: t('sources.menu.sync'),
      description: t('sources.menu.syncDescription'),
      icon: RefreshCw,
      onPress: () => void syncSource(source).catch(showErrorToast),
    },
    {
      label: t('sources.menu.unlink'),
      description: t('sources.menu.unlinkDescription'),
      icon: Unlink,
      isDestructive: true,
      onPress: onUnlink,
    },
  ];
  return <ActionMenu isOpen title={getSourceName(source)} actions={actions} onClose={onClose} />;
}
