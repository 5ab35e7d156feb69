import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** Renders nothing while online. */
export function OfflineBar() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-2"
    >
      <Icon icon={CloudOff} tone="warning" size={16} />
      <Text variant="label" tone="warning" className="shrink">
        {t('offline.bar')}
      </Text>
    </View>
  );
}
