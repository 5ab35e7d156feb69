import { Platform } from 'react-native';
import type { MapStyleElement, MapViewProps } from 'react-native-maps';

import type { MapStyle } from '../../ports/mapView';
import { BASEMAP_COLORS } from '../../theme/basemapColors';

function createGoogleStyle(mapStyle: MapStyle): MapStyleElement[] {
  const colors = BASEMAP_COLORS[mapStyle];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.minorRoad }] },
    { featureType: 'road.arterial', elementType: 'geometry', stylers: [{ color: colors.majorRoad }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.majorRoad }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

/** Returns the props for a muted basemap: Apple Maps on iOS, Google Maps on Android. */
export function getBasemapProps(mapStyle: MapStyle): MapViewProps {
  const isSatellite = mapStyle === 'satellite';
  if (Platform.OS === 'ios') {
    return {
      mapType: isSatellite ? 'satellite' : 'mutedStandard',
      userInterfaceStyle: mapStyle === 'light' ? 'light' : 'dark',
      showsPointsOfInterests: false,
    };
  }
  return {
    mapType: isSatellite ? 'satellite' : 'standard',
    // Android reads `userInterfaceStyle` only at creation, so the custom style alone makes the map dark.
    userInterfaceStyle: 'light',
    customMapStyle: createGoogleStyle(mapStyle),
  };
}
