import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '../../ports/mapView';
import { getBasemapProps } from './basemapProps';
import { convertToBounds, convertToRegion } from './mapRegion';
import { NativeOverlays } from './NativeOverlays';
import { useMapCapture } from './useMapCapture';

const CAMERA_ANIMATION_MS = 500;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapView({ ref, cameraBounds, isInteractive, marker, onLoad, ...props }: MapViewProps) {
  const containerRef = useRef<View>(null);
  const mapRef = useRef<MapView>(null);
  const [initialBounds] = useState(cameraBounds);
  const [isReady, setIsReady] = useState(false);
  const isAnimated = !useReducedMotion() && isInteractive && cameraBounds !== initialBounds;
  const { captureImage, snapshotImageProps } = useMapCapture(containerRef, mapRef);
  useImperativeHandle(ref, () => ({ captureImage }));

  // This also repeats the initial fit, which Android makes before it has applied the padding.
  useEffect(() => {
    if (isReady)
      mapRef.current?.animateToRegion(convertToRegion(cameraBounds), isAnimated ? CAMERA_ANIMATION_MS : 0);
  }, [cameraBounds, isAnimated, isReady]);

  function handleMapReady() {
    setIsReady(true);
    // `onMapLoaded` will not do: Apple Maps never calls it, nor does Google Maps while offline.
    onLoad?.();
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      className="flex-1"
      pointerEvents={isInteractive ? 'auto' : 'none'}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        {...getBasemapProps(props.mapStyle)}
        initialRegion={convertToRegion(initialBounds)}
        mapPadding={props.padding}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        poiClickEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        showsUserLocation={props.userPosition !== undefined}
        onMapReady={handleMapReady}
        onPress={(event) => props.onPress?.(event.nativeEvent.coordinate)}
        onRegionChangeComplete={(region) => props.onViewportChange(convertToBounds(region))}
      >
        <NativeOverlays overlays={props.overlays} />
        {marker && (
          <Marker coordinate={marker.position} anchor={MARKER_ANCHOR}>
            <View
              className="h-4 w-4 rounded-full border-2 border-white"
              style={{ backgroundColor: marker.color }}
            />
          </Marker>
        )}
      </MapView>
      {snapshotImageProps && (
        <Image {...snapshotImageProps} fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
      {props.children}
    </View>
  );
}
