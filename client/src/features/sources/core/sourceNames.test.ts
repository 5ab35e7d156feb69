import { buildSourceLink } from '../../../../tests/support/fixtures';
import { formatPlatformCredit, formatRideOrigin } from './sourceNames';

test.each([
  ['garmin', undefined, 'Garmin'],
  ['garmin', 'Edge 540', 'Garmin Edge 540'],
  ['garmin', 'Garmin Edge 540', 'Garmin Edge 540'],
  ['strava', 'Garmin Edge 540', 'Strava · Garmin Edge 540'],
  ['strava', 'Strava iPhone App', 'Strava'],
  ['file', 'Garmin Edge 540', 'File'],
] as const)('the origin of a ride from %s with device %s is "%s"', (source, deviceName, expected) => {
  expect(formatRideOrigin({ source, deviceName })).toBe(expected);
});

test('the credit names each platform that has a link', () => {
  const links = [
    buildSourceLink({ source: 'garmin', status: 'linked' }),
    buildSourceLink({ source: 'strava', status: 'error' }),
    buildSourceLink({ source: 'wahoo' }),
  ];
  expect(formatPlatformCredit(links)).toBe('Ride data: Garmin, Strava');
});

test('the health store needs no credit', () => {
  expect(formatPlatformCredit([buildSourceLink({ source: 'health', status: 'linked' })])).toBeUndefined();
});
