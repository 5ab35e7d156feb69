import { Map as MapLibreMap } from 'maplibre-gl';
import { useCallback, useState } from 'react';

import type { MapStyle } from '../../src/ports/mapView';
import { createSchematicStyle } from './schematicStyle';

/** Browser tests read what is drawn through the `map` property of the map's element. */
export interface MapElement extends HTMLDivElement {
  map: MapLibreMap;
}

/** `mountMap` is the ref callback of the map's element. `map` is defined once its style has loaded. */
export function useMapLibre(mapStyle: MapStyle, isInteractive: boolean) {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();

  const mountMap = useCallback(
    (element: HTMLDivElement) => {
      const map = new MapLibreMap({
        container: element,
        style: createSchematicStyle(mapStyle),
        interactive: isInteractive,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        fadeDuration: 0,
        canvasContextAttributes: { preserveDrawingBuffer: true },
      });
      map.touchZoomRotate.disableRotation();
      map.on('load', () => setLoadedMap(map));
      Object.assign(element, { map }) satisfies MapElement;
      return () => {
        setLoadedMap(undefined);
        map.remove();
      };
    },
    [mapStyle, isInteractive],
  );

  return { map: loadedMap, mountMap };
}
