import type { Ride } from '../../../api/schema';
import type { Position } from '../../../ports/mapView';
import { getBoundsAround, getBoundsCenter, getEnclosingBounds, getOffsetKm } from '../../map/core/bounds';
import { getCellPolygons } from '../../map/core/cells';
import { createGridLines } from '../../map/core/gridLines';
import { decodeSegments } from '../../map/core/track';

export const THUMBNAIL_SIZE = 100;
const MARGIN_KM = 1;
/** Beyond this, grid lines would merge into a grey area. */
const MAX_GRID_RADIUS_KM = 12;

export type ThumbnailSource = Pick<Ride, 'previewPolylines' | 'crossedCellIds' | 'ringCellIds'>;

/** Returns SVG path data for a ride, centred in a square of `THUMBNAIL_SIZE`. */
export function buildThumbnailPaths({ previewPolylines, crossedCellIds, ringCellIds }: ThumbnailSource) {
  const segments = decodeSegments(previewPolylines);
  const bounds = getEnclosingBounds(segments.flat());
  const center = getBoundsCenter(bounds);
  const corner = getOffsetKm(center, { latitude: bounds.north, longitude: bounds.east });
  const radiusKm = Math.max(corner.eastKm, corner.northKm) * 1.08 + MARGIN_KM;

  const formatCoordinate = (offsetKm: number) =>
    (((1 + offsetKm / radiusKm) * THUMBNAIL_SIZE) / 2).toFixed(1);
  function formatPoint(position: Position): string {
    const { eastKm, northKm } = getOffsetKm(center, position);
    return `${formatCoordinate(eastKm)} ${formatCoordinate(-northKm)}`;
  }
  const formatPath = (lines: Position[][], terminator = '') =>
    lines.map((line) => `M${line.map(formatPoint).join('L')}${terminator}`).join('');

  const gridLines =
    radiusKm > MAX_GRID_RADIUS_KM ? [] : createGridLines(getBoundsAround(center, radiusKm), '#000000');
  return {
    grid: formatPath(gridLines.map((line) => line.positions)),
    crossedCells: formatPath(crossedCellIds.flatMap(getCellPolygons), 'Z'),
    ringCells: formatPath(ringCellIds.flatMap(getCellPolygons), 'Z'),
    track: formatPath(segments),
  };
}
