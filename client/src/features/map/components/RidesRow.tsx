import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSourceLinks } from '../../sources/api/useSourceLinks';
import { useManualSync } from '../../sources/hooks/useSyncSources';

/** Leads to the ride list. A map cannot be pulled to refresh, so syncing gets a button here. */
export function RidesRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasLinkedSource = useSourceLinks().data?.some((link) => link.status === 'linked');
  const { mutate: syncSources, isPending } = useMutation({ mutationFn: useManualSync() });
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow icon={Bike} title={t('map.actions.myRides')} onPress={() => router.navigate('/rides')} />
      </View>
      {hasLinkedSource && (
        <View className="-mr-3 flex-row items-center gap-1">
          <View className="h-6 w-px bg-border" />
          <IconButton
            icon={RefreshCw}
            tone="muted"
            label={t('map.actions.sync')}
            isDisabled={isPending || isOffline}
            onPress={syncSources}
          />
        </View>
      )}
    </View>
  );
}
