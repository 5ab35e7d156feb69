import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useUnseenRides } from '../../rides/api/useUnseenRides';
import {
  createNewRidesRequest,
  formatMapParams,
  parseMapParams,
  type MapSelection,
} from '../core/mapRequest';

/** What the Map shows. New route parameters and newly imported rides each replace the user's own changes. */
export function useMapSelection(currentWeekKey: string) {
  const params = useLocalSearchParams();
  const [selection, setSelection] = useState(() => parseMapParams(params));

  const paramsKey = JSON.stringify(params);
  const [appliedParamsKey, setAppliedParamsKey] = useState(paramsKey);
  if (paramsKey !== appliedParamsKey) {
    setAppliedParamsKey(paramsKey);
    if (Object.keys(params).length > 0) setSelection(parseMapParams(params));
  }

  const { lastRideId, latestRides = [] } = useUnseenRides().data ?? {};
  const [appliedRideId, setAppliedRideId] = useState<string>();
  if (lastRideId && lastRideId !== appliedRideId) {
    setAppliedRideId(lastRideId);
    const ridesSelection = parseMapParams(
      formatMapParams(createNewRidesRequest(latestRides, currentWeekKey)),
    );
    const isReadingCell = selection.cellId !== undefined;
    if (ridesSelection.cameraBounds && !isReadingCell) setSelection(ridesSelection);
  }

  function updateSelection(changes: Partial<MapSelection>) {
    setSelection((previous) => ({ ...previous, ...changes }));
  }
  return { selection, updateSelection };
}
