import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { NextPageIndicator } from '../../../components/NextPageIndicator';
import { RefetchError } from '../../../components/RefetchError';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { usePacks } from '../../packs/api/usePacks';
import { useViewerColor } from '../../profile/hooks/useViewerColor';
import { ReconnectBanner } from '../../sources/components/ReconnectBanner';
import { useManualSync } from '../../sources/hooks/useSyncSources';
import { useRides } from '../api/useRides';
import { AddRidesMenu } from './AddRidesMenu';
import { RideCard } from './RideCard';
import { RideListFallback } from './RideListFallback';
import { WeekHeading } from './WeekHeading';

export function RideListScreen() {
  const { t } = useTranslation();
  const rides = useRides();
  const packs = usePacks().data;
  const color = useViewerColor();
  const syncSources = useManualSync();
  const refreshControl = useRefreshControl(() => Promise.all([syncSources(), rides.refetch()]));

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('rides.list.title')} action={<AddRidesMenu />} />}
    >
      <FlatList
        data={rides.items}
        keyExtractor={(ride) => ride.id}
        renderItem={({ item: ride, index }) => (
          <View className="gap-2.5 pt-3">
            {ride.weekKey !== rides.items[index - 1]?.weekKey && <WeekHeading weekKey={ride.weekKey} />}
            <RideCard ride={ride} color={color} pack={packs?.find(({ id }) => id === ride.packId)} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <ReconnectBanner />
            {rides.data && <RefetchError query={rides} className="pt-3" />}
          </>
        }
        ListEmptyComponent={<RideListFallback query={rides} />}
        ListFooterComponent={<NextPageIndicator query={rides} />}
        contentContainerClassName="grow px-4 pb-4"
        refreshControl={refreshControl}
        onEndReached={rides.loadMore}
      />
      <OfflineBar />
    </Screen>
  );
}
