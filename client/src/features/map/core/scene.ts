import type { Bounds, MapOverlay } from '../../../ports/mapView';
import type { CellLayer } from './cellLayer';
import { selectOverlays } from './culling';
import { getFinestLevel } from './detailLevels';
import { createGridLines } from './gridLines';

/** Each overlay is a native view, and native maps slow down with many hundreds of them. */
export const MAX_OVERLAY_COUNT = 500;

/** Returns the cell layers and the grid for `viewport`, in drawing order. This is all the work of a pan. */
export function composeScene(
  layers: readonly CellLayer[],
  viewport: Bounds,
  gridColor: string,
): MapOverlay[] {
  const gridLines = createGridLines(viewport, gridColor);
  const cellOverlays = selectOverlays(
    layers.map(getFinestLevel),
    viewport,
    MAX_OVERLAY_COUNT - gridLines.length,
  );
  return [...cellOverlays, ...gridLines].sort((a, b) => a.zIndex - b.zIndex);
}
