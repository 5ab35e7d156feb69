import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from '../ports/location';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 15_000;

/** expo-location has no timeout of its own, and rejects when location services are off. */
function findCurrentPosition(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  async requestPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const recentPosition = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }).catch(() => null);
    const position = recentPosition ?? (await findCurrentPosition());
    if (!position) return { status: 'unavailable' };
    return { status: 'found', lat: position.coords.latitude, lon: position.coords.longitude };
  },
};
