import { useMemo, useState } from 'react';

import type { City } from '../../../api/schema';
import type { Bounds } from '../../../ports/mapView';
import { padBounds } from '../core/bounds';
import { frameCity, frameMainTerritory } from '../core/framing';

/** Shows the rivals and free squares next to the territory. */
const SURROUNDINGS_KM = 1;

/** Frames `cellIds`, or the home city when there are none. While they load, it keeps the previous frame. */
export function useTerritoryBounds(cellIds: readonly string[] | undefined, homeCity: City): Bounds {
  const loadedBounds = useMemo(() => {
    if (!cellIds) return undefined;
    const territoryBounds = frameMainTerritory(cellIds);
    return territoryBounds ? padBounds(territoryBounds, SURROUNDINGS_KM) : frameCity(homeCity);
  }, [cellIds, homeCity]);

  const [previousBounds, setPreviousBounds] = useState(() => frameCity(homeCity));
  if (loadedBounds && loadedBounds !== previousBounds) setPreviousBounds(loadedBounds);
  return loadedBounds ?? previousBounds;
}
