import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../src/ports/mapView';

/** Draws nothing. A test reads its props with `screen.UNSAFE_getByType(FakeMapView)`. */
export function FakeMapView({ ref, accessibilityLabel, mapStyle, onLoad, children }: MapViewProps) {
  useImperativeHandle(ref, () => ({
    captureImage: async (sizePx) => `file:///map-${mapStyle}-${sizePx}.png`,
  }));
  useEffect(() => onLoad?.(), [onLoad]);
  return <View aria-label={accessibilityLabel}>{children}</View>;
}
