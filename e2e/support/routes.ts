import type { Waypoint } from './gpx';

export const SHORT_ROUTE = ['33U-391-5820', '33U-392-5820'];

/** Returns a square loop in Berlin that ends `openingKm` before its start. */
export function buildLoopRoute(sideKm: number, openingKm = 0): Waypoint[] {
  const offsetsKm = [
    [0, 0],
    [sideKm, 0],
    [sideKm, sideKm],
    [0, sideKm],
    [0, openingKm],
  ];
  return offsetsKm.map(([eastKm, northKm]) => ({
    zone: 33,
    easting: 389.5 + eastKm,
    northing: 5817.5 + northKm,
  }));
}
