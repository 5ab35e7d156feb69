import type { Bounds, Position } from '../../../ports/mapView';
import { areBoundsIntersecting, getEnclosingBounds, wrapLongitude } from './bounds';
import { getCentralMeridian, unprojectPoint, type UtmPoint } from './utm';

interface ZoneArea extends Bounds {
  zone: number;
}

/** The zones that the Norway and Svalbard exceptions reshape, as rectangles. */
const IRREGULAR_AREAS: ZoneArea[] = [
  { zone: 31, south: -80, north: 56, west: 0, east: 6 },
  { zone: 31, south: 56, north: 64, west: 0, east: 3 },
  { zone: 31, south: 64, north: 72, west: 0, east: 6 },
  { zone: 31, south: 72, north: 84, west: 0, east: 9 },
  { zone: 32, south: -80, north: 56, west: 6, east: 12 },
  { zone: 32, south: 56, north: 64, west: 3, east: 12 },
  { zone: 32, south: 64, north: 72, west: 6, east: 12 },
  { zone: 33, south: -80, north: 72, west: 12, east: 18 },
  { zone: 33, south: 72, north: 84, west: 9, east: 21 },
  { zone: 34, south: -80, north: 72, west: 18, east: 24 },
  { zone: 35, south: -80, north: 72, west: 24, east: 30 },
  { zone: 35, south: 72, north: 84, west: 21, east: 33 },
  { zone: 36, south: -80, north: 72, west: 30, east: 36 },
  { zone: 37, south: -80, north: 72, west: 36, east: 42 },
  { zone: 37, south: 72, north: 84, west: 33, east: 42 },
];

function getZoneAreas(zone: number): ZoneArea[] {
  const irregularAreas = IRREGULAR_AREAS.filter((area) => area.zone === zone);
  if (irregularAreas.length > 0) return irregularAreas;
  const meridian = getCentralMeridian(zone);
  return [{ zone, south: -80, north: 84, west: meridian - 3, east: meridian + 3 }];
}

const ALL_AREAS = Array.from({ length: 60 }, (_, index) => getZoneAreas(index + 1)).flat();

/** Returns undefined outside UTM's range of 80° S to 84° N. */
export function findZone(position: Position): number | undefined {
  const { latitude } = position;
  const longitude = wrapLongitude(position.longitude);
  return ALL_AREAS.find(
    (area) =>
      latitude >= area.south && latitude < area.north && longitude >= area.west && longitude < area.east,
  )?.zone;
}

export function findZonesInBounds(bounds: Bounds): number[] {
  const areas = ALL_AREAS.filter((area) => areBoundsIntersecting(area, bounds));
  return [...new Set(areas.map((area) => area.zone))];
}

/** One Sutherland-Hodgman pass: keeps the part of `ring` where `getInsideDistance` is not negative. */
function clipToHalfPlane(ring: Position[], getInsideDistance: (position: Position) => number): Position[] {
  return ring.flatMap((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    const fromDistance = getInsideDistance(from);
    const toDistance = getInsideDistance(to);
    const positions = fromDistance >= 0 ? [from] : [];
    if (fromDistance * toDistance < 0) {
      const fraction = fromDistance / (fromDistance - toDistance);
      positions.push({
        latitude: from.latitude + (to.latitude - from.latitude) * fraction,
        longitude: from.longitude + (to.longitude - from.longitude) * fraction,
      });
    }
    return positions;
  });
}

function clipToBounds(ring: Position[], { west, south, east, north }: Bounds): Position[] {
  const halfPlanes = [
    ({ longitude }: Position) => longitude - west,
    ({ longitude }: Position) => east - longitude,
    ({ latitude }: Position) => latitude - south,
    ({ latitude }: Position) => north - latitude,
  ];
  return halfPlanes
    .filter((getInsideDistance) => ring.some((position) => getInsideDistance(position) < 0))
    .reduce(clipToHalfPlane, ring);
}

/** Converts a ring of `zone` to positions, and returns the parts of it that lie inside that zone. */
export function unprojectRing(points: readonly UtmPoint[], zone: number): Position[][] {
  const ring = points.map((point) => unprojectPoint(point, zone));
  const { west, south, east, north } = getEnclosingBounds(ring);
  const areas = getZoneAreas(zone).filter((area) => area.south < north && area.north > south);
  if (areas.length > 0 && areas.every((area) => area.west <= west && area.east >= east)) return [ring];
  return areas.map((area) => clipToBounds(ring, area)).filter((part) => part.length >= 3);
}

export function closeRing(ring: Position[]): Position[] {
  return ring.concat(ring.slice(0, 1));
}
