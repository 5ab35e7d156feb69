import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 52.5, longitude: 13.4 } };
const FOUND_RESULT = { status: 'found', lat: 52.5, lon: 13.4 };

beforeEach(() => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue(null);
});

test('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
});

test('returns a recent position without waiting for a fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await location.requestPosition()).toEqual(FOUND_RESULT);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('waits for a fix when there is no recent position', async () => {
  getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await location.requestPosition()).toEqual(FOUND_RESULT);
});

test('is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no fix arrives before the timeout', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = location.requestPosition();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});
