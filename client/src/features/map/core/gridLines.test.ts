import { getBoundsAround, getDistanceKm } from './bounds';
import { createGridLines } from './gridLines';
import { projectPosition } from './utm';

const BERLIN = { latitude: 52.52, longitude: 13.4 };
const GREENWICH = { latitude: 51.4779, longitude: 0 };

function createLinesAround(center, radiusKm) {
  return createGridLines(getBoundsAround(center, radiusKm), '#000000');
}

function getAlpha([line]) {
  return parseInt(line.strokeColor.slice(7), 16);
}

test('the grid of one zone takes three polylines', () => {
  expect(createLinesAround(BERLIN, 6)).toHaveLength(3);
});

test('every visible edge follows a whole kilometre of easting or northing', () => {
  const isWholeAndEqual = (a, b) => Math.abs(a - Math.round(a)) < 0.001 && Math.abs(a - b) < 0.001;
  const edges = createLinesAround(BERLIN, 6)
    .flatMap(({ positions }) => positions.slice(1).map((to, index) => [positions[index], to]))
    .filter(([from]) => getDistanceKm(from, BERLIN) < 9)
    .map((edge) => edge.map((position) => projectPosition(position, 33)));

  const alignments = edges.map(
    ([from, to]) => isWholeAndEqual(from.easting, to.easting) || isWholeAndEqual(from.northing, to.northing),
  );

  expect(new Set(alignments)).toEqual(new Set([true]));
});

test("in London each zone's lines end at the prime meridian", () => {
  const lines = createLinesAround(GREENWICH, 6);
  const getLongitudes = (zone) =>
    lines
      .filter((line) => line.key.startsWith(`grid/${zone}`))
      .flatMap((line) => line.positions.map((position) => position.longitude));

  expect(Math.max(...getLongitudes(30))).toBeCloseTo(0, 9);
  expect(Math.min(...getLongitudes(31))).toBeCloseTo(0, 9);
});

test('the lines fade as the viewport widens', () => {
  expect(getAlpha(createLinesAround(BERLIN, 18))).toBeLessThan(getAlpha(createLinesAround(BERLIN, 6)));
});

test('a viewport 100 km wide has no lines', () => {
  expect(createLinesAround(BERLIN, 50)).toEqual([]);
});
