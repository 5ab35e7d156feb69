import type { Bounds, Position } from '../../../ports/mapView';

const KM_PER_DEGREE = 111.2;
const MAX_LATITUDE = 85;

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}

function getKmPerLongitudeDegree(latitude: number): number {
  return KM_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

/** An equirectangular approximation, which is accurate enough to frame a map. */
export function getOffsetKm(from: Position, to: Position): { eastKm: number; northKm: number } {
  return {
    eastKm:
      wrapLongitude(to.longitude - from.longitude) *
      getKmPerLongitudeDegree((from.latitude + to.latitude) / 2),
    northKm: (to.latitude - from.latitude) * KM_PER_DEGREE,
  };
}

export function getDistanceKm(from: Position, to: Position): number {
  const { eastKm, northKm } = getOffsetKm(from, to);
  return Math.hypot(eastKm, northKm);
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return { latitude: (south + north) / 2, longitude: wrapLongitude((west + east) / 2) };
}

export function getBoundsWidthKm(bounds: Bounds): number {
  return (bounds.east - bounds.west) * getKmPerLongitudeDegree(getBoundsCenter(bounds).latitude);
}

/** Returns the bounds of `positions`, which must not be empty, going the short way round the globe. */
export function getEnclosingBounds(positions: readonly Position[]): Bounds {
  const referenceLongitude = positions[0]?.longitude ?? 0;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    const longitude = referenceLongitude + wrapLongitude(position.longitude - referenceLongitude);
    bounds.west = Math.min(bounds.west, longitude);
    bounds.east = Math.max(bounds.east, longitude);
    bounds.south = Math.min(bounds.south, position.latitude);
    bounds.north = Math.max(bounds.north, position.latitude);
  }
  return bounds;
}

function addMargins(bounds: Bounds, latitudeMargin: number, longitudeMargin: number): Bounds {
  return {
    west: bounds.west - longitudeMargin,
    south: Math.max(bounds.south - latitudeMargin, -MAX_LATITUDE),
    east: bounds.east + longitudeMargin,
    north: Math.min(bounds.north + latitudeMargin, MAX_LATITUDE),
  };
}

/** Adds `ratio` times the width and height of `bounds` to each side. */
export function expandBounds(bounds: Bounds, ratio: number): Bounds {
  return addMargins(bounds, (bounds.north - bounds.south) * ratio, (bounds.east - bounds.west) * ratio);
}

export function padBounds(bounds: Bounds, marginKm: number): Bounds {
  const { latitude } = getBoundsCenter(bounds);
  return addMargins(bounds, marginKm / KM_PER_DEGREE, marginKm / getKmPerLongitudeDegree(latitude));
}

export function getBoundsAround(center: Position, radiusKm: number): Bounds {
  return padBounds(getEnclosingBounds([center]), radiusKm);
}

export function areBoundsIntersecting(a: Bounds, b: Bounds): boolean {
  if (a.south > b.north || a.north < b.south) return false;
  const centerOffset = Math.abs(wrapLongitude((a.west + a.east - b.west - b.east) / 2));
  return centerOffset <= (a.east - a.west + b.east - b.west) / 2;
}
