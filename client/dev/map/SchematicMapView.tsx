import { toPng } from 'html-to-image';
import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { Text, useWindowDimensions } from 'react-native';

import type { MapViewProps } from '../../src/ports/mapView';
import { BASEMAP_COLORS } from '../../src/theme/basemapColors';
import { createOverlayData, OVERLAY_SOURCE } from './schematicStyle';
import { useMapLibre, type MapElement } from './useMapLibre';

const CAMERA_ANIMATION_MS = 500;
const USER_POSITION_COLOR = '#3b82f6';
const FILL_PARENT: CSSProperties = { position: 'absolute', inset: 0, overflow: 'hidden' };

async function captureImage(frame: HTMLElement | null, sizePx: number): Promise<string> {
  const map = frame?.querySelector<MapElement>('[data-testid=map]')?.map;
  if (!frame || !map) throw new Error('capture map: the map is not mounted');
  // A map that was just created for another style gets its overlays only after it has loaded.
  if (!map.loaded()) await map.once('idle');
  map.setPixelRatio(sizePx / frame.clientWidth);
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

function useOverlays(map: MapLibreMap | undefined, { overlays, marker, userPosition }: MapViewProps) {
  useEffect(() => {
    const userMarker = userPosition && { position: userPosition, color: USER_POSITION_COLOR };
    const markers = [marker, userMarker].filter((candidate) => candidate !== undefined);
    map?.getSource<GeoJSONSource>(OVERLAY_SOURCE)?.setData(createOverlayData(overlays, markers));
  }, [map, overlays, marker, userPosition]);
}

/** The browser's stand-in for the phone's map. */
export function SchematicMapView({ ref, ...props }: MapViewProps) {
  const { accessibilityLabel, mapStyle, padding, isInteractive, children } = props;
  const frameRef = useRef<HTMLDivElement>(null);
  const { map, mountMap } = useMapLibre(mapStyle, isInteractive);
  useMapEvents(map, props);
  useCamera(map, props);
  useOverlays(map, props);
  useImperativeHandle(ref, () => ({ captureImage: (sizePx) => captureImage(frameRef.current, sizePx) }));

  return (
    <div ref={frameRef} style={{ ...FILL_PARENT, background: BASEMAP_COLORS[mapStyle].land }}>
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
          fontSize: 9,
          pointerEvents: 'none',
        }}
      >
        Schematic preview map
      </Text>
      {children}
    </div>
  );
}
