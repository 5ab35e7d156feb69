import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ride, UnseenRides } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Celebration } from '../../../components/Celebration';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../i18n/format';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { useViewerColor } from '../../profile/hooks/useViewerColor';
import { useRideDetail } from '../api/useRideDetail';
import { PackChips } from './PackChips';
import { RideThumbnail } from './RideThumbnail';
import { MissedRingNotice } from './RingNotices';

function formatHeadline(t: TFunction, { takenCellCount, newCellCount, rideCount }: UnseenRides): string {
  if (takenCellCount > 0) return t('rides.result.taken', { count: takenCellCount });
  if (newCellCount > 0) return t('rides.result.explored', { count: newCellCount });
  return t('rides.result.arrived', { count: rideCount });
}

export function RideResultSheet({ unseen, latestRide }: { unseen: UnseenRides; latestRide: Ride }) {
  const { t } = useTranslation();
  const { enqueueEdit } = useEditQueue();
  const color = useViewerColor();
  const detail = useRideDetail(latestRide.id).data;
  const isSingleRide = unseen.rideCount === 1;
  const hasClaim = unseen.takenCellCount + unseen.newCellCount > 0;
  const thumbnail = <RideThumbnail ride={latestRide} color={color} size={72} />;

  useEffect(() => {
    if (hasClaim) void notificationAsync(NotificationFeedbackType.Success);
  }, [hasClaim]);

  const markSeen = () => enqueueEdit({ type: 'updateProfile', body: { lastSeenRideId: unseen.lastRideId } });
  function openRides() {
    markSeen();
    router.navigate(isSingleRide ? `/rides/${latestRide.id}` : '/rides');
  }

  return (
    <Sheet isOpen isTitleHidden title={t('rides.result.label')} onClose={markSeen}>
      <View className="flex-row items-center gap-4">
        {hasClaim ? <Celebration color={color}>{thumbnail}</Celebration> : thumbnail}
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {formatHeadline(t, unseen)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {isSingleRide ? latestRide.title : t('rides.result.rideCount', { count: unseen.rideCount })} ·{' '}
            {formatDistance(unseen.distanceM)}
          </Text>
        </View>
      </View>
      <StatRow>
        <Stat value={unseen.newCellCount} label={t('rides.stats.new')} />
        <Stat tone="accent" value={unseen.takenCellCount} label={t('rides.stats.taken')} />
        <Stat value={unseen.ringCellCount} label={t('rides.stats.enclosed')} />
      </StatRow>
      {unseen.reachedLevel ? (
        <Notice
          tone="accent"
          icon={Sparkles}
          title={t('rides.result.level', { level: unseen.reachedLevel })}
        />
      ) : null}
      {isSingleRide && detail && <MissedRingNotice detail={detail} />}
      <PackChips
        ride={latestRide}
        label={
          isSingleRide
            ? t('rides.pack.pickerTitle')
            : t('rides.result.latestRide', { title: latestRide.title })
        }
      />
      <View className="flex-row gap-3 pt-1">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('rides.result.open', { count: unseen.rideCount })}
          onPress={openRides}
        />
        <Button className="flex-1" label={t('common.done')} onPress={markSeen} />
      </View>
    </Sheet>
  );
}
