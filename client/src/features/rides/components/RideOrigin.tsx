import { View } from 'react-native';

import type { Ride } from '../../../api/schema';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime } from '../../../i18n/format';
import { formatRideOrigin } from '../../sources/core/sourceNames';

/** When a ride started and what recorded it. */
export function RideOrigin({ ride }: { ride: Ride }) {
  const now = useNow();
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="caption" tone="muted">
        {formatDateTime(ride.startedAt, now)} ·
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} className="max-w-full">
        {formatRideOrigin(ride)}
      </Text>
    </View>
  );
}
