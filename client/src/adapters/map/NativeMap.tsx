import { useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, Marker } from 'react-native-maps';

import type { Bounds, MapViewProps } from '../../ports/mapView';
import { getBasemapProps } from './basemapProps';
import { convertToBounds } from './mapRegion';
import { NativeOverlays } from './NativeOverlays';
import { useMapCamera } from './useMapCamera';
import { useMapCapture } from './useMapCapture';

const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMapProps extends MapViewProps {
  /** Shown in place of the first `cameraBounds`. */
  initialViewport: Bounds;
}

export function NativeMap({ ref, marker, onLoad, ...props }: NativeMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const initialRegion = useMapCamera(mapRef, { ...props, isReady });
  const { captureImage, containerRef, foregroundRef, snapshotImageProps } = useMapCapture(mapRef);
  useImperativeHandle(ref, () => ({ captureImage }));

  function handlePress({ nativeEvent }: MapPressEvent) {
    // On iOS, a tap on a polygon also bubbles up as `polygon-press`, before the map's own event.
    if (nativeEvent.action === 'press') props.onPress?.(nativeEvent.coordinate);
  }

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
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        {...getBasemapProps(props.mapStyle)}
        initialRegion={initialRegion}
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
        onPress={handlePress}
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
      <View ref={foregroundRef} pointerEvents="none" collapsable={false} className="flex-1">
        {snapshotImageProps && (
          <Image {...snapshotImageProps} fadeDuration={0} style={StyleSheet.absoluteFill} />
        )}
        {props.children}
      </View>
    </View>
  );
}
