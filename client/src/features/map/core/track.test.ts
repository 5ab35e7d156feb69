import { encode } from '@mapbox/polyline';

import { getMapPalette } from './palette';
import { createTrackLines, decodeSegments } from './track';

test('only the gap between two segments is dashed', () => {
  const segments = decodeSegments([
    encode([
      [52.5, 13.4],
      [52.51, 13.4],
    ]),
    encode([
      [52.55, 13.4],
      [52.56, 13.4],
    ]),
  ]);

  const dashedLines = createTrackLines(segments, getMapPalette('dark')).filter((line) => line.isDashed);

  expect(dashedLines.map((line) => line.positions)).toEqual([
    [
      { latitude: 52.51, longitude: 13.4 },
      { latitude: 52.55, longitude: 13.4 },
    ],
  ]);
});
