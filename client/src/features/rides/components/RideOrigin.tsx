import type { Ride } from '../../../api/schema';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime } from '../../../i18n/format';
import { formatRideOrigin } from '../../sources/core/sourceNames';

/** When a ride started and what recorded it. */
export function RideOrigin({ ride }: { ride: Ride }) {
  const now = useNow();
  return (
    <Text variant="caption" tone="muted">
      {formatDateTime(ride.startedAt, now)} · {formatRideOrigin(ride)}
    </Text>
  );
}
