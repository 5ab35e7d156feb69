import type { Position } from '../../../ports/mapView';
import { getBoundsCenter, getEnclosingBounds } from './bounds';
import { projectPosition, unprojectPoint, type UtmPoint } from './utm';
import { findZone, unprojectRing } from './zones';

/** A 1 km square, by its south-west corner. */
export interface Cell extends UtmPoint {
  zone: number;
}

const CELL_ID_PATTERN = /^([1-9]|[1-5]\d|60)([C-HJ-NP-X])-(\d{1,3})-(\d{1,4})$/;
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const FIRST_NORTHERN_BAND = 'N';
const SOUTHERN_FALSE_NORTHING = 10_000;

export function isCellId(text: string): boolean {
  return CELL_ID_PATTERN.test(text);
}

export function parseCellId(cellId: string): Cell {
  const [, zone, band, easting, northing] = CELL_ID_PATTERN.exec(cellId) ?? [];
  if (!band) throw new Error(`parse cell ID "${cellId}": expected the form 33U-389-5819`);
  return {
    zone: Number(zone),
    easting: Number(easting),
    northing: Number(northing) - (band < FIRST_NORTHERN_BAND ? SOUTHERN_FALSE_NORTHING : 0),
  };
}

/** Returns the centre of the whole square, which for a clipped cell can lie in the next zone. */
export function getSquareCenter({ zone, easting, northing }: Cell): Position {
  return unprojectPoint({ easting: easting + 0.5, northing: northing + 0.5 }, zone);
}

export function formatCellId(cell: Cell): string {
  const bandIndex = Math.floor((getSquareCenter(cell).latitude + 80) / 8);
  const band = BAND_LETTERS.charAt(Math.min(Math.max(bandIndex, 0), BAND_LETTERS.length - 1));
  const northing = cell.northing < 0 ? cell.northing + SOUTHERN_FALSE_NORTHING : cell.northing;
  return `${cell.zone}${band}-${cell.easting}-${northing}`;
}

/** Returns undefined near the poles, where there is no grid. */
export function findCellId(position: Position): string | undefined {
  const zone = findZone(position);
  if (zone === undefined) return undefined;
  const { easting, northing } = projectPosition(position, zone);
  return formatCellId({ zone, easting: Math.floor(easting), northing: Math.floor(northing) });
}

/** Returns the corners anticlockwise from the south-west one. */
export function getSquareCorners({ easting, northing }: UtmPoint, sideKm: number): UtmPoint[] {
  return [
    { easting, northing },
    { easting: easting + sideKm, northing },
    { easting: easting + sideKm, northing: northing + sideKm },
    { easting, northing: northing + sideKm },
  ];
}

/** Returns the cell's shape clipped to its zone: one polygon, or two at a corner of an irregular zone. */
export function getCellPolygons(cellId: string): Position[][] {
  const cell = parseCellId(cellId);
  return unprojectRing(getSquareCorners(cell, 1), cell.zone);
}

/** Returns the centre of the part of the cell that lies in its zone. */
export function getCellCenter(cellId: string): Position {
  const corners = getCellPolygons(cellId).flat();
  return corners.length > 0
    ? getBoundsCenter(getEnclosingBounds(corners))
    : getSquareCenter(parseCellId(cellId));
}

/** Lists the cells of a square block, row by row from its south-west cell. */
export function listBlockCellIds(southWestCellId: string, side: number): string[] {
  const { zone, easting, northing } = parseCellId(southWestCellId);
  return Array.from({ length: side * side }, (_, index) =>
    formatCellId({ zone, easting: easting + (index % side), northing: northing + Math.floor(index / side) }),
  );
}
