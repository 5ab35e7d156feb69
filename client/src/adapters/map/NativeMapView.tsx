import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { Bounds, MapViewProps } from '../../ports/mapView';
import { NativeMap } from './NativeMap';

/**
 * On Android, mounts the map only while its screen is focused, and restores its viewport.
 *
 * Android detaches a covered screen. On each reattachment, react-native-maps leaks a renderer and redraws the
 * overlays with their first props, or not at all if the map was detached before it was ready.
 */
export function NativeMapView(props: MapViewProps) {
  const { cameraBounds, onViewportChange } = props;
  const isFocused = useIsFocused();
  const [lastCamera, setLastCamera] = useState({ cameraBounds, viewport: cameraBounds });

  function handleViewportChange(viewport: Bounds) {
    setLastCamera({ cameraBounds, viewport });
    onViewportChange(viewport);
  }

  if (Platform.OS === 'android' && !isFocused) return null;
  return (
    <NativeMap
      {...props}
      initialViewport={lastCamera.cameraBounds === cameraBounds ? lastCamera.viewport : cameraBounds}
      onViewportChange={handleViewportChange}
    />
  );
}
