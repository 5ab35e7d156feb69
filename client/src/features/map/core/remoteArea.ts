import type { CellMap, CellOwner } from '../../../api/schema';
import type { Bounds, Position } from '../../../ports/mapView';
import { getBoundsAround, getBoundsCenter, getDistanceKm, wrapLongitude } from './bounds';

/** What the server sends without a `bbox`. */
const HOME_AREA_RADIUS_KM = 50;
/** The larger one stays below the server's limit of 500 km a side. */
const SMALL_RADIUS_KM = 60;
const LARGE_RADIUS_KM = 200;
const MAX_CENTER_LATITUDE = 80;
/** Nearby viewports snap to one centre, and so share a request. */
const SNAP_DEGREES = 0.25;

function snapDegrees(degrees: number): number {
  return Math.round(degrees / SNAP_DEGREES) * SNAP_DEGREES;
}

/** Returns the `bbox` to request for `viewport`, or undefined while the home area covers it. */
export function getRemoteBbox(viewport: Bounds, home: Position): number[] | undefined {
  const center = getBoundsCenter(viewport);
  const radiusKm = getDistanceKm(center, { latitude: viewport.north, longitude: viewport.east });
  if (getDistanceKm(home, center) + radiusKm <= HOME_AREA_RADIUS_KM) return undefined;
  if (Math.abs(center.latitude) > MAX_CENTER_LATITUDE) return undefined;

  const { west, south, east, north } = getBoundsAround(
    { latitude: snapDegrees(center.latitude), longitude: snapDegrees(center.longitude) },
    radiusKm <= SMALL_RADIUS_KM / 2 ? SMALL_RADIUS_KM : LARGE_RADIUS_KM,
  );
  return [wrapLongitude(west), south, wrapLongitude(east), north].map((degrees) =>
    Number(degrees.toFixed(3)),
  );
}

/** Adds the cells of `areaOwners` that `cellMap` lacks, so that no cell has two owners. */
export function mergeAreaOwners(cellMap: CellMap, areaOwners: readonly CellOwner[]): CellMap {
  const knownCellIds = new Set(cellMap.owners.flatMap((owner) => owner.cellIds));
  const ownerById = new Map(cellMap.owners.map((owner) => [owner.id, owner]));
  for (const owner of areaOwners) {
    const addedCellIds = owner.cellIds.filter((cellId) => !knownCellIds.has(cellId));
    ownerById.set(owner.id, {
      ...owner,
      cellIds: [...(ownerById.get(owner.id)?.cellIds ?? []), ...addedCellIds],
    });
  }
  return { ...cellMap, owners: [...ownerById.values()] };
}
