import type { Bounds, MapPolyline } from '../../../ports/mapView';
import { expandBounds, getBoundsWidthKm } from './bounds';
import { applyOpacity, Z_INDEX } from './cellLayer';
import { projectPosition, type UtmPoint } from './utm';
import { closeRing, findZonesInBounds, unprojectRing } from './zones';

const MAX_OPACITY = 0.24;
const FADE_START_WIDTH_KM = 14;
const FADE_END_WIDTH_KM = 48;
const MARGIN_RATIO = 0.6;
/** A grid line is a curve on the map. At this spacing its chords stay within a metre of it. */
const VERTEX_SPACING_KM = 5;

interface Range {
  min: number;
  max: number;
}

function getSnappedRange(values: number[]): Range {
  return {
    min: Math.floor(Math.min(...values) / VERTEX_SPACING_KM) * VERTEX_SPACING_KM,
    max: Math.ceil(Math.max(...values) / VERTEX_SPACING_KM) * VERTEX_SPACING_KM,
  };
}

function listSteps({ min, max }: Range, step: number): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

/** Joins parallel lines into one path by reversing every second one. The joins lie on grid lines too. */
function joinLines(lines: UtmPoint[][]): UtmPoint[] {
  const path: UtmPoint[] = [];
  lines.forEach((line, index) => path.push(...(index % 2 === 0 ? line : line.reverse())));
  return path;
}

/** An even number of joined lines ends on the side where it began, so that it can be clipped as a ring. */
function listLineOffsets(range: Range): number[] {
  const offsets = listSteps(range, 1);
  return offsets.slice(offsets.length % 2);
}

function createZonePaths({ west, south, east, north }: Bounds, zone: number): UtmPoint[][] {
  const corners = [south, north].flatMap((latitude) =>
    [west, east].map((longitude) => projectPosition({ latitude, longitude }, zone)),
  );
  const eastings = getSnappedRange(corners.map((corner) => corner.easting));
  const northings = getSnappedRange(corners.map((corner) => corner.northing));
  const vertexEastings = listSteps(eastings, VERTEX_SPACING_KM);
  const vertexNorthings = listSteps(northings, VERTEX_SPACING_KM);
  const createColumnLine = (easting: number) => vertexNorthings.map((northing) => ({ easting, northing }));
  const createRowLine = (northing: number) => vertexEastings.map((easting) => ({ easting, northing }));
  return [
    joinLines(listLineOffsets(eastings).map(createColumnLine)),
    joinLines(listLineOffsets(northings).map(createRowLine)),
    // Once clipped, this frame draws the zone boundary.
    joinLines([eastings.min, eastings.max].map(createColumnLine)),
  ];
}

/** Returns the grid around `viewport` as three polylines per zone. They fade out as the viewport widens. */
export function createGridLines(viewport: Bounds, color: string): MapPolyline[] {
  const visibility =
    (FADE_END_WIDTH_KM - getBoundsWidthKm(viewport)) / (FADE_END_WIDTH_KM - FADE_START_WIDTH_KM);
  if (visibility <= 0) return [];
  const bounds = expandBounds(viewport, MARGIN_RATIO);
  return findZonesInBounds(bounds).flatMap((zone) =>
    createZonePaths(bounds, zone)
      .flatMap((path) => unprojectRing(path, zone))
      .map((ring, index) => ({
        type: 'polyline',
        key: `grid/${zone}/${index}`,
        positions: closeRing(ring),
        strokeColor: applyOpacity(color, MAX_OPACITY * Math.min(visibility, 1)),
        strokeWidth: 0.75,
        zIndex: Z_INDEX.grid,
      })),
  );
}
