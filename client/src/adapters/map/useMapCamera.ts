import { type RefObject, useEffect, useState } from 'react';
import type { default as MapView, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds } from '../../ports/mapView';
import { convertToRegion } from './mapRegion';

const CAMERA_ANIMATION_MS = 500;

interface CameraOptions {
  cameraBounds: Bounds;
  initialViewport: Bounds;
  isInteractive: boolean;
  isReady: boolean;
}

/** Moves the camera to each new `cameraBounds`, and returns the map's `initialRegion`. */
export function useMapCamera(
  mapRef: RefObject<MapView | null>,
  { cameraBounds, initialViewport, isInteractive, isReady }: CameraOptions,
): Region {
  const [initialCamera] = useState({ cameraBounds, viewport: initialViewport });
  const hasNewBounds = cameraBounds !== initialCamera.cameraBounds;
  const targetBounds = hasNewBounds ? cameraBounds : initialCamera.viewport;
  const durationMs = !useReducedMotion() && isInteractive && hasNewBounds ? CAMERA_ANIMATION_MS : 0;

  // This also repeats the initial fit, which Android makes before it has applied the padding.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(targetBounds), durationMs);
  }, [durationMs, isReady, mapRef, targetBounds]);

  return convertToRegion(initialCamera.viewport);
}
