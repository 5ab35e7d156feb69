import { getCellCenter } from '../../src/features/map/core/cells';
import type { MapOverlay, Position } from '../../src/ports/mapView';

export function isInsideRing(ring: Position[], { latitude, longitude }: Position): boolean {
  const crossedEdges = ring.filter((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    const fraction = (latitude - from.latitude) / (to.latitude - from.latitude);
    const spansLatitude = from.latitude > latitude !== to.latitude > latitude;
    return spansLatitude && longitude < from.longitude + (to.longitude - from.longitude) * fraction;
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the fill colours at the centre of a cell, lowest first. */
export function getCellFills(overlays: readonly MapOverlay[], cellId: string): string[] {
  const center = getCellCenter(cellId);
  return overlays.flatMap((overlay) =>
    overlay.type === 'polygon' && isInsideRing(overlay.positions, center) ? [overlay.fillColor] : [],
  );
}
