import { toPng } from 'html-to-image';
import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { Text, useWindowDimensions } from 'react-native';

import type { MapViewProps } from '../../src/ports/mapView';
import { BASEMAP_COLORS } from '../../src/theme/basemapColors';
import { createSchematicStyle } from './schematicStyle';
import { useMapLibre } from './useMapLibre';

const CAMERA_ANIMATION_MS = 500;
const USER_POSITION_COLOR = '#3b82f6';
const FILL_PARENT: CSSProperties = { position: 'absolute', inset: 0, overflow: 'hidden' };

async function captureImage(map: MapLibreMap | undefined, sizePx: number): Promise<string> {
  const frame = map?.getContainer().parentElement;
  if (!frame || !map) throw new Error('capture map: the map has not loaded');
  map.setPixelRatio(sizePx / frame.clientWidth);
  map.triggerRepaint();
  await map.once('idle');
  return toPng(frame, { canvasWidth: sizePx, canvasHeight: sizePx, pixelRatio: 1 });
}

function useCamera(map: MapLibreMap | undefined, { cameraBounds, padding, isInteractive }: MapViewProps) {
  // Unlike a phone, a browser window can be resized.
  const { width: windowWidth } = useWindowDimensions();
  const fittedMapRef = useRef<MapLibreMap>(undefined);
  const fitCamera = useEffectEvent((loadedMap: MapLibreMap) => {
    const { west, south, east, north } = cameraBounds;
    const duration = isInteractive && fittedMapRef.current === loadedMap ? CAMERA_ANIMATION_MS : 0;
    fittedMapRef.current = loadedMap;
    loadedMap.resize().fitBounds([west, south, east, north], { padding, duration });
  });
  useEffect(() => {
    if (map) fitCamera(map);
  }, [map, cameraBounds, windowWidth]);
}

function useMapEvents(map: MapLibreMap | undefined, { onLoad, onPress, onViewportChange }: MapViewProps) {
  const handleLoad = useEffectEvent(() => onLoad?.());
  const handleClick = useEffectEvent(({ lngLat }: MapMouseEvent) => {
    onPress?.({ latitude: lngLat.lat, longitude: lngLat.lng });
  });
  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) => {
    const [[west, south], [east, north]] = movedMap.getBounds().toArray();
    onViewportChange({ west, south, east, north });
  });
  useEffect(() => {
    if (!map) return;
    const subscriptions = [
      map.on('click', (event) => handleClick(event)),
      map.on('moveend', () => handleMoveEnd(map)),
    ];
    handleLoad();
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);
}

function useSchematicStyle(
  map: MapLibreMap | undefined,
  { mapStyle, overlays, marker, userPosition }: MapViewProps,
) {
  useEffect(() => {
    const userMarker = userPosition && { position: userPosition, color: USER_POSITION_COLOR };
    const markers = [marker, userMarker].filter((candidate) => candidate !== undefined);
    map?.setStyle(createSchematicStyle(mapStyle, overlays, markers));
  }, [map, mapStyle, overlays, marker, userPosition]);
}

/** The browser's stand-in for the phone's map. */
export function SchematicMapView({ ref, ...props }: MapViewProps) {
  const { accessibilityLabel, mapStyle, padding, isInteractive, children } = props;
  const { map, mountMap } = useMapLibre(isInteractive);
  useMapEvents(map, props);
  useCamera(map, props);
  useSchematicStyle(map, props);
  useImperativeHandle(ref, () => ({ captureImage: (sizePx) => captureImage(map, sizePx) }));

  return (
    <div style={{ ...FILL_PARENT, background: BASEMAP_COLORS[mapStyle].land }}>
      <div
        ref={mountMap}
        role="group"
        aria-label={accessibilityLabel}
        data-testid="map"
        style={{ ...FILL_PARENT, touchAction: isInteractive ? 'none' : 'auto' }}
      />
      <Text
        style={{
          position: 'absolute',
          left: padding.left + 8,
          bottom: padding.bottom + 6,
          color: BASEMAP_COLORS[mapStyle].label,
          backgroundColor: BASEMAP_COLORS[mapStyle].land,
          borderRadius: 4,
          paddingHorizontal: 4,
          paddingVertical: 1,
          fontFamily: 'Inter_400Regular',
          fontSize: 8,
          pointerEvents: 'none',
        }}
      >
        Schematic preview map
      </Text>
      {children}
    </div>
  );
}
