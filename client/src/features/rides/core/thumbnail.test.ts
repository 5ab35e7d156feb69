import { encode } from '@mapbox/polyline';

import { buildThumbnailPaths, THUMBNAIL_SIZE } from './thumbnail';

function listTrackCoordinates(positions) {
  const paths = buildThumbnailPaths({
    previewPolylines: [encode(positions)],
    crossedCellIds: [],
    ringCellIds: [],
  });
  return paths.track.match(/-?[\d.]+/g).map(Number);
}

test('north is at the top', () => {
  const [, southY, , northY] = listTrackCoordinates([
    [52.5, 13.4],
    [52.6, 13.4],
  ]);

  expect(northY).toBeLessThan(southY);
});

test('a track across the antimeridian fills the thumbnail', () => {
  const [westX, , eastX] = listTrackCoordinates([
    [-16.8, 179.95],
    [-16.8, -179.95],
  ]);

  expect(eastX - westX).toBeGreaterThan(THUMBNAIL_SIZE / 2);
  expect(eastX).toBeLessThan(THUMBNAIL_SIZE);
});
