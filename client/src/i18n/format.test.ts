import { formatCountdown, formatDateTime, formatDistance, formatTimeAgo } from './format';

// Times without an offset are local, so these cases hold in every time zone.
const NOW = '2025-05-09T20:00';

test.each([
  [0, '0 km'],
  [20_849, '20.8 km'],
  [99_960, '100 km'],
  [1_204_400, '1,204 km'],
])('formatDistance(%d) is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  ['2025-05-09T07:12', 'Today 07:12'],
  ['2025-05-08T23:59', 'Yesterday 23:59'],
  ['2025-05-03T18:05', 'Sat 18:05'],
  ['2025-05-02T18:05', '2 May, 18:05'],
  ['2024-12-31T09:00', '31 Dec 2024, 09:00'],
])('formatDateTime(%s) is %s', (date, expected) => {
  expect(formatDateTime(date, NOW)).toBe(expected);
});

test.each([
  ['2025-05-09T20:03', 'just now'],
  ['2025-05-09T19:56', '4 min ago'],
  ['2025-05-09T18:30', '1 hour ago'],
  ['2025-05-06T12:00', '3 days ago'],
])('formatTimeAgo(%s) is %s', (date, expected) => {
  expect(formatTimeAgo(date, NOW)).toBe(expected);
});

test.each([
  ['2025-05-12T00:00', '2d 4h'],
  ['2025-05-10T00:12', '4h 12m'],
  ['2025-05-09T20:59', '59m'],
  ['2025-05-09T20:00:10', '1m'],
])('formatCountdown(%s) is %s', (deadline, expected) => {
  expect(formatCountdown(deadline, NOW)).toBe(expected);
});
