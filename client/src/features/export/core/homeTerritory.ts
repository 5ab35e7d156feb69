import type { City } from '../../../api/schema';
import { getBoundsCenter, getDistanceKm } from '../../map/core/bounds';
import { frameMainTerritory, getCityCenter } from '../../map/core/framing';

const CITY_RADIUS_KM = 40;

/** Whether a picture of `cellIds` shows `city`, so that its caption may name it. */
export function isTerritoryInCity(cellIds: readonly string[], city: City): boolean {
  const bounds = frameMainTerritory(cellIds);
  return (
    bounds !== undefined && getDistanceKm(getBoundsCenter(bounds), getCityCenter(city)) <= CITY_RADIUS_KM
  );
}
