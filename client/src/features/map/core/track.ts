import { decode } from '@mapbox/polyline';

import type { MapPolyline, Position } from '../../../ports/mapView';
import type { Palette } from '../../../theme/palettes';
import { Z_INDEX } from './cellLayer';

/** Decodes one polyline of precision 5 per segment. */
export function decodeSegments(polylines: readonly string[]): Position[][] {
  return polylines.map((polyline) =>
    decode(polyline).map(([latitude, longitude]) => ({ latitude, longitude })),
  );
}

/** Draws each segment as a cased line, and each gap between two segments as a dashed one. */
export function createTrackLines(segments: readonly Position[][], palette: Palette): MapPolyline[] {
  const line = {
    type: 'polyline',
    strokeColor: palette.foreground,
    strokeWidth: 2.5,
    zIndex: Z_INDEX.track,
  } as const;
  const casing = { ...line, strokeColor: palette.background, strokeWidth: 5, zIndex: Z_INDEX.trackCasing };
  return segments.flatMap((positions, index) => {
    const lines: MapPolyline[] = [
      { ...casing, key: `track/casing/${index}`, positions },
      { ...line, key: `track/segment/${index}`, positions },
    ];
    const gapStart = segments[index - 1]?.at(-1);
    const [gapEnd] = positions;
    if (gapStart && gapEnd) {
      lines.push({ ...line, key: `track/gap/${index}`, positions: [gapStart, gapEnd], isDashed: true });
    }
    return lines;
  });
}
