import type { Region } from 'react-native-maps';

import type { Bounds } from '../../ports/mapView';

export function convertToRegion({ west, south, east, north }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    // Apple Maps rejects a centre beyond ±180.
    longitude: (((west + east) / 2 + 540) % 360) - 180,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports east minus west, which is negative across the antimeridian.
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: longitude - width / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + width / 2,
    north: latitude + latitudeDelta / 2,
  };
}
