import { useEffect } from 'react';

import { useUserScope } from '../../../store/SessionContext';
import type { WatchedPosition } from '../core/LiveConnection';

/** About 10 km, so that panning the map sends few commands. */
const roundDegrees = (degrees: number) => Math.round(degrees * 10) / 10;

/** Extends live territory events to the area around `position`, such as the centre of the map. */
export function useWatchPosition(position: WatchedPosition | undefined): void {
  const { liveConnection } = useUserScope();
  const lat = position && roundDegrees(position.lat);
  const lon = position && roundDegrees(position.lon);

  useEffect(() => {
    if (lat !== undefined && lon !== undefined) liveConnection.watch({ lat, lon });
  }, [lat, liveConnection, lon]);
}
