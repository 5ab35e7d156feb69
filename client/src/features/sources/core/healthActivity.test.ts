import { encodeHealthActivity, MAX_POINT_COUNT } from './healthActivity';

const WORKOUT = {
  id: 'A',
  startedAt: '2025-05-08T06:00:00.000Z',
  endedAt: '2025-05-08T06:40:00.000Z',
  isIndoor: false,
};
const START_MS = Date.parse(WORKOUT.startedAt);

/** Alternates between opposite corners of the world, which gives the longest encoding. */
function buildWorstCaseRoute(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    latitude: index % 2 ? 80 : -80,
    longitude: index % 2 ? 179 : -179,
    timeMs: START_MS + index * 1001,
  }));
}

test('encodes positions as a polyline and times as offsets from the start', () => {
  const points = [
    { latitude: 38.5, longitude: -120.2, timeMs: START_MS },
    { latitude: 40.7, longitude: -120.95, timeMs: START_MS + 1500 },
  ];
  expect(encodeHealthActivity(WORKOUT, points)).toEqual({
    externalId: 'A',
    startedAt: WORKOUT.startedAt,
    isIndoor: false,
    polyline: '_p~iF~ps|U_ulLnnqC',
    offsetsS: [0, 1.5],
  });
});

test("keeps a very long route under the server's 16 MB", () => {
  const activity = encodeHealthActivity(WORKOUT, buildWorstCaseRoute(3 * MAX_POINT_COUNT));
  expect(JSON.stringify(activity).length).toBeLessThan(16_000_000);
});

test('keeps the last point of a downsampled route', () => {
  const activity = encodeHealthActivity(WORKOUT, buildWorstCaseRoute(MAX_POINT_COUNT + 2));
  expect(activity.offsetsS.at(-1)).toBeCloseTo((MAX_POINT_COUNT + 1) * 1.001);
});

test("truncates a title to the server's limit", () => {
  expect(encodeHealthActivity({ ...WORKOUT, title: 'x'.repeat(1001) }, []).title).toHaveLength(1000);
});
