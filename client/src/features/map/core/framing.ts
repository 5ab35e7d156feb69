import type { City } from '../../../api/schema';
import type { Bounds, Position } from '../../../ports/mapView';
import {
  expandBounds,
  getBoundsAround,
  getBoundsWidthKm,
  getDistanceKm,
  getEnclosingBounds,
  padBounds,
} from './bounds';
import { getCellCenter, getSquareCenter, parseCellId } from './cells';

const NEIGHBORHOOD_RADIUS_KM = 6;
const MAX_SELECTION_WIDTH_KM = 8;
const FRAME_MARGIN_KM = 1.2;
const FRAME_MARGIN_RATIO = 0.04;
const BUCKET_SIZE_DEGREES = 0.25;
/** Cells farther than this from the densest area are another trip, and do not affect its radius. */
const LOCAL_RADIUS_KM = 150;
const MIN_TERRITORY_RADIUS_KM = 20;
const TERRITORY_RADIUS_PER_MEDIAN = 3;

function getCenters(cellIds: readonly string[]): Position[] {
  return cellIds.map((cellId) => getSquareCenter(parseCellId(cellId)));
}

function frameCenters(centers: readonly Position[]): Bounds {
  return expandBounds(padBounds(getEnclosingBounds(centers), FRAME_MARGIN_KM), FRAME_MARGIN_RATIO);
}

function findDensestPosition(positions: readonly Position[]): Position | undefined {
  const buckets = new Map<string, Position[]>();
  for (const position of positions) {
    const key = [position.latitude, position.longitude]
      .map((degrees) => Math.floor(degrees / BUCKET_SIZE_DEGREES))
      .join();
    const bucket = buckets.get(key) ?? [];
    bucket.push(position);
    buckets.set(key, bucket);
  }
  const [densest = []] = [...buckets.values()].sort((a, b) => b.length - a.length);
  return densest[Math.floor(densest.length / 2)];
}

/** Returns bounds that show every cell with a margin, or undefined when there is none. */
export function frameCells(cellIds: readonly string[]): Bounds | undefined {
  return cellIds.length > 0 ? frameCenters(getCenters(cellIds)) : undefined;
}

/** Like `frameCells`, but leaves out outliers, so that one distant ride does not zoom out to a continent. */
export function frameMainTerritory(cellIds: readonly string[]): Bounds | undefined {
  const centers = getCenters(cellIds);
  const anchor = findDensestPosition(centers);
  if (!anchor) return undefined;
  const localDistancesKm = Float64Array.from(centers, (center) => getDistanceKm(anchor, center))
    .filter((distanceKm) => distanceKm <= LOCAL_RADIUS_KM)
    .sort();
  const medianKm = localDistancesKm[Math.floor(localDistancesKm.length / 2)] ?? 0;
  const radiusKm = Math.max(medianKm * TERRITORY_RADIUS_PER_MEDIAN, MIN_TERRITORY_RADIUS_KM);
  return frameCenters(centers.filter((center) => getDistanceKm(anchor, center) <= radiusKm));
}

export function getCityCenter({ lat, lon }: City): Position {
  return { latitude: lat, longitude: lon };
}

export function frameNeighborhood(center: Position): Bounds {
  return getBoundsAround(center, NEIGHBORHOOD_RADIUS_KM);
}

export function frameCity(city: City): Bounds {
  return frameNeighborhood(getCityCenter(city));
}

/** Centres on a cell. The flat bounds fit by their width, so a map that is close enough keeps its zoom. */
export function frameSelectedCell(cellId: string, viewport?: Bounds): Bounds {
  const center = getCellCenter(cellId);
  const widthKm = Math.min(viewport ? getBoundsWidthKm(viewport) : Infinity, MAX_SELECTION_WIDTH_KM);
  const { west, east } = getBoundsAround(center, widthKm / 2);
  return { ...getBoundsAround(center, widthKm / 20), west, east };
}
