export interface CellStyle {
  /** A region joins adjacent cells under one outline; a mark is a small square inside each cell. */
  shape: 'region' | 'mark';
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface CellGroup {
  key: string;
  cellIds: readonly string[];
  style: CellStyle;
}

/** Groups that share no cell, and that lose detail together when the map has too many overlays. */
export interface CellLayer {
  zIndex: number;
  groups: readonly CellGroup[];
}

export const Z_INDEX = {
  rivals: -1,
  territory: 0,
  grid: 1,
  highlights: 2,
  marks: 3,
  trackCasing: 4,
  track: 5,
  selection: 6,
} as const;

export const TRANSPARENT = '#00000000';

/** Appends an alpha channel to a `#rrggbb` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export function createRegionStyle(color: string, fillOpacity: number, strokeWidth: number): CellStyle {
  return {
    shape: 'region',
    fillColor: applyOpacity(color, fillOpacity),
    // Apple Maps draws a width of 0 at the width of a road.
    strokeColor: strokeWidth > 0 ? color : TRANSPARENT,
    strokeWidth,
  };
}
