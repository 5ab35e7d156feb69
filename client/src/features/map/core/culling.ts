import type { Bounds, MapOverlay } from '../../../ports/mapView';
import { areBoundsIntersecting, expandBounds } from './bounds';
import type { DetailLevel } from './detailLevels';

/** Covers the map behind the controls, which phones leave out of the viewport that they report. */
const MIN_MARGIN_RATIO = 0.35;
/** Covers what one drag can reveal. It is drawn only when that costs no detail. */
const PAN_MARGIN_RATIO = 1.25;

function cullLevel({ entries }: DetailLevel, bounds: Bounds): MapOverlay[] {
  return entries.filter((entry) => areBoundsIntersecting(entry.bounds, bounds)).map((entry) => entry.overlay);
}

/** Coarsens the layer with the most overlays in `bounds` until all of them together fit `maxCount`. */
function chooseLevels(finestLevels: readonly DetailLevel[], bounds: Bounds, maxCount: number): DetailLevel[] {
  const choices = finestLevels.map((level) => ({ level, count: cullLevel(level, bounds).length }));
  while (choices.reduce((total, { count }) => total + count, 0) > maxCount) {
    const [largest] = choices.filter(({ level }) => level.coarserLevel).sort((a, b) => b.count - a.count);
    if (!largest?.level.coarserLevel) break;
    largest.level = largest.level.coarserLevel;
    largest.count = cullLevel(largest.level, bounds).length;
  }
  return choices.map(({ level }) => level);
}

/** Returns at most `maxCount` overlays for `viewport`. `finestLevels` has one entry per layer, lowest first. */
export function selectOverlays(
  finestLevels: readonly DetailLevel[],
  viewport: Bounds,
  maxCount: number,
): MapOverlay[] {
  const minBounds = expandBounds(viewport, MIN_MARGIN_RATIO);
  const panBounds = expandBounds(viewport, PAN_MARGIN_RATIO);
  const levels = chooseLevels(finestLevels, minBounds, maxCount);
  const overlays = levels.flatMap((level) => cullLevel(level, panBounds));
  if (overlays.length <= maxCount) return overlays;
  return levels.flatMap((level) => cullLevel(level, minBounds)).slice(-maxCount);
}
