import type { Position } from '../../../ports/mapView';
import { wrapLongitude } from './bounds';

// Transverse Mercator on WGS 84, by the series in Snyder, "Map Projections: A Working Manual".
// Distances are in kilometres.

/** `northing` is negative south of the equator, so that one zone is continuous across it. */
export interface UtmPoint {
  easting: number;
  northing: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const SCALED_RADIUS = 6378.137 * 0.9996;
const FALSE_EASTING = 500;
/** The squares of the first and second eccentricity, and the third flattening. */
const E2 = 0.00669437999014;
const EP2 = E2 / (1 - E2);
const N = (1 - Math.sqrt(1 - E2)) / (1 + Math.sqrt(1 - E2));
const RECTIFYING_RADIUS = (SCALED_RADIUS / (1 + N)) * (1 + N ** 2 / 4);

/** Sine series coefficients that convert geodetic latitude to rectifying latitude, and back. */
type Series = readonly [number, number, number];
const TO_RECTIFYING: Series = [-1.5 * N + (9 / 16) * N ** 3, (15 / 16) * N ** 2, (-35 / 48) * N ** 3];
const FROM_RECTIFYING: Series = [1.5 * N - (27 / 32) * N ** 3, (21 / 16) * N ** 2, (151 / 96) * N ** 3];

function applySeries(angle: number, series: Series): number {
  return (
    angle +
    series[0] * Math.sin(2 * angle) +
    series[1] * Math.sin(4 * angle) +
    series[2] * Math.sin(6 * angle)
  );
}

export function getCentralMeridian(zone: number): number {
  return zone * 6 - 183;
}

export function projectPosition({ latitude, longitude }: Position, zone: number): UtmPoint {
  const phi = latitude * RADIANS_PER_DEGREE;
  const radius = SCALED_RADIUS / Math.sqrt(1 - E2 * Math.sin(phi) ** 2);
  const t = Math.tan(phi) ** 2;
  const c = EP2 * Math.cos(phi) ** 2;
  const a = wrapLongitude(longitude - getCentralMeridian(zone)) * RADIANS_PER_DEGREE * Math.cos(phi);

  const eastSeries =
    a + ((1 - t + c) * a ** 3) / 6 + ((5 - 18 * t + t * t + 72 * c - 58 * EP2) * a ** 5) / 120;
  const northSeries =
    a ** 2 / 2 +
    ((5 - t + 9 * c + 4 * c * c) * a ** 4) / 24 +
    ((61 - 58 * t + t * t + 600 * c - 330 * EP2) * a ** 6) / 720;
  return {
    easting: FALSE_EASTING + radius * eastSeries,
    northing: RECTIFYING_RADIUS * applySeries(phi, TO_RECTIFYING) + radius * Math.tan(phi) * northSeries,
  };
}

export function unprojectPoint({ easting, northing }: UtmPoint, zone: number): Position {
  const phi = applySeries(northing / RECTIFYING_RADIUS, FROM_RECTIFYING);
  const sin = Math.sin(phi);
  const cos = Math.cos(phi);
  const w = 1 - E2 * sin * sin;
  const t = (sin * sin) / (cos * cos);
  const c = EP2 * cos * cos;
  const d = ((easting - FALSE_EASTING) * Math.sqrt(w)) / SCALED_RADIUS;
  const d2 = d * d;

  const latitudeSeries =
    d2 / 2 -
    ((5 + 3 * t + 10 * c - 4 * c * c - 9 * EP2) * d2 * d2) / 24 +
    ((61 + 90 * t + 298 * c + 45 * t * t - 252 * EP2 - 3 * c * c) * d2 * d2 * d2) / 720;
  const longitudeSeries =
    d -
    ((1 + 2 * t + c) * d * d2) / 6 +
    ((5 - 2 * c + 28 * t - 3 * c * c + 8 * EP2 + 24 * t * t) * d * d2 * d2) / 120;
  return {
    latitude: (phi - (sin / cos) * (w / (1 - E2)) * latitudeSeries) / RADIANS_PER_DEGREE,
    longitude: getCentralMeridian(zone) + longitudeSeries / cos / RADIANS_PER_DEGREE,
  };
}
