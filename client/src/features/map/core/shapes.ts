import type { MapOverlay, MapPolygon, Position } from '../../../ports/mapView';
import { getBoundsCenter, getEnclosingBounds } from './bounds';
import { TRANSPARENT, type CellGroup } from './cellLayer';
import { getSquareCorners } from './cells';
import { decodeLatticeKey, findRegions, splitAroundHoles, traceBoundaries } from './regions';
import type { UtmPoint } from './utm';
import { closeRing, unprojectRing } from './zones';

/** The square blocks of cells that one group holds in one zone, as lattice keys. */
export interface BlockSet {
  group: CellGroup;
  zone: number;
  blockSizeKm: number;
  blocks: number[];
}

const MARK_SCALE = 0.24;

function getUtmPoint(latticeKey: number, blockSizeKm: number): UtmPoint {
  const { column, row } = decodeLatticeKey(latticeKey);
  return { easting: column * blockSizeKm, northing: row * blockSizeKm };
}

function unprojectBoundaries(boundaries: number[][], { zone, blockSizeKm }: BlockSet): Position[][] {
  return boundaries.flatMap((vertices) => {
    const points = vertices.map((vertex) => getUtmPoint(vertex, blockSizeKm));
    return unprojectRing(points, zone);
  });
}

/** The key derives from the shape, so an overlay keeps it for as long as its own cells are unchanged. */
function createPolygon(
  positions: Position[],
  { group, zone, blockSizeKm }: BlockSet,
  zIndex: number,
): MapPolygon {
  const { fillColor, strokeColor, strokeWidth } = group.style;
  const checksum = positions.reduce(
    (sum, { latitude, longitude }) => sum + latitude * Math.PI + longitude,
    0,
  );
  const key = `${group.key}/${zone}/${blockSizeKm}/${checksum}`;
  return { type: 'polygon', key, positions, fillColor, strokeColor, strokeWidth, zIndex };
}

function createRegionOverlays(region: Set<number>, blockSet: BlockSet, zIndex: number): MapOverlay[] {
  const createPolygons = (boundaries: number[][]) =>
    unprojectBoundaries(boundaries, blockSet).map((ring) => createPolygon(ring, blockSet, zIndex));
  const boundaries = traceBoundaries(region);
  if (boundaries.length === 1) return createPolygons(boundaries);

  // Native maps draw polygons with holes unreliably, so the fill and the outline become separate overlays.
  const fills = createPolygons(splitAroundHoles(region).flatMap(traceBoundaries)).map(removeStroke);
  const outlines = blockSet.group.style.strokeWidth > 0 ? createPolygons(boundaries).map(removeFill) : [];
  return [...fills, ...outlines];
}

function removeStroke(polygon: MapPolygon): MapOverlay {
  return { ...polygon, key: `${polygon.key}/fill`, strokeColor: TRANSPARENT, strokeWidth: 0 };
}

function removeFill({ key, positions, strokeColor, strokeWidth, zIndex }: MapPolygon): MapOverlay {
  return {
    type: 'polyline',
    key: `${key}/outline`,
    positions: closeRing(positions),
    strokeColor,
    strokeWidth,
    zIndex,
  };
}

/** Shrinking the clipped shape keeps a mark inside its cell at a zone boundary. */
function shrinkToMark(ring: Position[]): Position[] {
  const center = getBoundsCenter(getEnclosingBounds(ring));
  return ring.map(({ latitude, longitude }) => ({
    latitude: center.latitude + (latitude - center.latitude) * MARK_SCALE,
    longitude: center.longitude + (longitude - center.longitude) * MARK_SCALE,
  }));
}

export function createOverlays(blockSet: BlockSet, zIndex: number): MapOverlay[] {
  const { group, zone, blockSizeKm, blocks } = blockSet;
  if (group.style.shape === 'region') {
    return findRegions(blocks).flatMap((region) => createRegionOverlays(region, blockSet, zIndex));
  }
  return blocks
    .flatMap((block) => unprojectRing(getSquareCorners(getUtmPoint(block, blockSizeKm), blockSizeKm), zone))
    .map((ring) => createPolygon(shrinkToMark(ring), blockSet, zIndex));
}
