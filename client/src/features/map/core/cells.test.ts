import vectors from '../../../../../server/internal/grid/testdata/cells.json';
import { isInsideRing } from '../../../../tests/map/overlayGeometry';
import { getDistanceKm, wrapLongitude } from './bounds';
import {
  findCellId,
  getCellCenter,
  getCellPolygons,
  getSquareCorners,
  isCellId,
  listBlockCellIds,
  parseCellId,
} from './cells';
import { unprojectPoint } from './utm';

describe.each(vectors)('$name', ({ lat, lon, cellId, unclippedCorners }) => {
  test('the position has the same cell ID as on the server', () => {
    expect(findCellId({ latitude: lat, longitude: lon })).toBe(cellId);
  });

  test('each corner lies within 1 m of the expected one', () => {
    const cell = parseCellId(cellId);
    const errorsKm = getSquareCorners(cell, 1).map((corner, index) => {
      const [latitude, longitude] = unclippedCorners[index];
      return getDistanceKm(unprojectPoint(corner, cell.zone), { latitude, longitude });
    });
    expect(Math.max(...errorsKm)).toBeLessThan(0.001);
  });

  test('the centre lies in the cell', () => {
    expect(findCellId(getCellCenter(cellId))).toBe(cellId);
  });
});

test.each([
  ['London', 51.4779, 0],
  ['the sea west of Bergen', 60.39, 3],
  ['the corner of the Norway exception', 56, 6],
  ['Svalbard', 78.5, 21],
  ['Quito', 0, -78],
  ['the antimeridian', -16.8, 180],
])('cells cover the zone boundary at %s without overlap or hole', (_, latitude, longitude) => {
  const offsets = Array.from({ length: 20 }, (_, index) => (index - 9.5) * 0.00213);
  const positions = offsets.flatMap((north) =>
    offsets.map((east) => ({ latitude: latitude + north, longitude: wrapLongitude(longitude + east) })),
  );
  const cellIds = [...new Set(positions.map(findCellId))];

  const coveringCellIds = positions.map((position) =>
    cellIds.filter((cellId) => getCellPolygons(cellId).some((ring) => isInsideRing(ring, position))),
  );

  expect(coveringCellIds).toEqual(positions.map((position) => [findCellId(position)]));
});

test('a longitude beyond 180 finds the cell of its wrapped value', () => {
  expect(findCellId({ latitude: -16.8, longitude: 180.001 })).toBe('1K-180-8140');
});

test.each([84.1, -80.1])('latitude %d has no cell', (latitude) => {
  expect(findCellId({ latitude, longitude: 10 })).toBeUndefined();
});

test.each(['', '33U-389', '61U-389-5819', '33I-389-5819', '33u-389-5819'])(
  '"%s" is not a cell ID',
  (text) => {
    expect(isCellId(text)).toBe(false);
  },
);

test('a block continues across the equator', () => {
  expect(listBlockCellIds('17M-782-9999', 2)).toEqual([
    '17M-782-9999',
    '17M-783-9999',
    '17N-782-0',
    '17N-783-0',
  ]);
});
