import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useGoBack } from '../../../components/useGoBack';
import { RideMap } from '../../map/components/RideMap';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useViewerColor } from '../../profile/hooks/useViewerColor';
import { SourceAttribution } from '../../sources/components/SourceAttribution';
import { useRideDetail } from '../api/useRideDetail';
import { RideFallback } from './RideFallback';
import { RideMenu } from './RideMenu';
import { RideSettings } from './RideSettings';
import { RideSummary } from './RideSummary';
import { MissedRingNotice, RingNotice } from './RingNotices';

export function RideScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack('/rides');
  const color = useViewerColor();
  const query = useRideDetail(useLocalSearchParams<{ rideId: string }>().rideId);
  const detail = query.data;
  if (!detail) return <RideFallback query={query} />;

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      {/* Outside the scroll view, whose gesture would compete with panning the map. */}
      <View className="h-[44%]">
        <RideMap isInteractive detail={detail} color={color} padding={{ top: insets.top }} />
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 mt-2 flex-row justify-between"
          style={{ top: insets.top }}
        >
          <IconButton isFloating icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
          <RideMenu ride={detail.ride} />
        </View>
      </View>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <RideSummary ride={detail.ride} />
        <RingNotice detail={detail} />
        <MissedRingNotice detail={detail} />
        {detail.ride.isLate && (
          <Notice title={t('rides.detail.lateTitle')} message={t('rides.detail.late')} />
        )}
        <RideSettings detail={detail} />
        <SourceAttribution ride={detail.ride} />
      </ScrollView>
      <OfflineBar />
    </View>
  );
}
