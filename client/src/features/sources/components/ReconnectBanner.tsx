import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useHealthStatus } from '../api/useHealthStatus';
import { useSourceLinks } from '../api/useSourceLinks';
import { countBlockedWorkouts } from '../core/healthSyncState';
import { getSourceName } from '../core/sourceNames';

/** Leads to Connect Sources when rides cannot arrive without the user's help. Otherwise renders nothing. */
export function ReconnectBanner() {
  const { t } = useTranslation();
  const links = useSourceLinks().data ?? [];
  const brokenLinks = links.filter((link) => link.isAvailable && link.status === 'error');
  const isHealthLinked = links.some((link) => link.source === 'health' && link.status === 'linked');
  const consentCount = countBlockedWorkouts(useHealthStatus().syncState, ['consent_required']);

  if (brokenLinks.length > 0) {
    const names = brokenLinks.map((link) => getSourceName(link.source)).join(', ');
    return <Banner title={t('sources.banner.reconnect')} message={t('sources.banner.stopped', { names })} />;
  }
  if (isHealthLinked && consentCount > 0) {
    return (
      <Banner
        title={t('sources.health.allowRoutes')}
        message={t('sources.banner.waiting', { count: consentCount })}
      />
    );
  }
  return null;
}

function Banner({ title, message }: { title: string; message: string }) {
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/sources')}
      className="min-h-touch flex-row items-center gap-3 rounded-control border border-warning/25 bg-warning-soft px-3.5 py-2 active:opacity-70"
    >
      <Icon icon={TriangleAlert} tone="warning" />
      <View className="flex-1">
        <Text variant="strong" tone="warning">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      <Icon icon={ChevronRight} tone="warning" />
    </Pressable>
  );
}
