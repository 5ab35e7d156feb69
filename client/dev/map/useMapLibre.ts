import { Map as MapLibreMap } from 'maplibre-gl';
import { useCallback, useState } from 'react';

/** Browser tests read what is drawn through the `map` property of the map's element. */
export interface MapElement extends HTMLDivElement {
  map: MapLibreMap;
}

/** `mountMap` is the ref callback of the map's element. `map` is defined once it has loaded, still without layers. */
export function useMapLibre(isInteractive: boolean) {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();

  const mountMap = useCallback(
    (element: HTMLDivElement) => {
      const map = new MapLibreMap({
        container: element,
        style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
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
    [isInteractive],
  );

  return { map: loadedMap, mountMap };
}
