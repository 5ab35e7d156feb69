import { useMemo, useState } from 'react';

import type { Bounds, MapPadding, MapViewProps, Position } from '../../../ports/mapView';
import { usePorts } from '../../../ports/PortsContext';
import { useTheme } from '../../../theme/useTheme';
import type { CellLayer } from '../core/cellLayer';
import { getMapPalette } from '../core/palette';
import { composeScene } from '../core/scene';
import { createTrackLines } from '../core/track';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const NO_SEGMENTS: Position[][] = [];

export interface CellMapViewProps extends Partial<Omit<MapViewProps, 'overlays' | 'padding'>> {
  accessibilityLabel: string;
  /** Memoize it: another object moves the camera. */
  cameraBounds: Bounds;
  /** Memoize each layer: its geometry is computed once per object. */
  layers: readonly CellLayer[];
  trackSegments?: readonly Position[][];
  padding?: Partial<MapPadding>;
}

/** A map with the grid, cell layers and an optional track. It fills its parent. */
export function CellMapView({
  layers,
  trackSegments = NO_SEGMENTS,
  mapStyle,
  padding,
  isInteractive = false,
  onViewportChange,
  ...mapProps
}: CellMapViewProps) {
  const { MapView } = usePorts();
  const { scheme } = useTheme();
  const palette = getMapPalette(mapStyle ?? scheme);
  const [reportedViewport, setReportedViewport] = useState<Bounds>();
  const viewport = reportedViewport ?? mapProps.cameraBounds;

  const trackLines = useMemo(() => createTrackLines(trackSegments, palette), [trackSegments, palette]);
  const overlays = useMemo(
    () => [...composeScene(layers, viewport, palette.foreground), ...trackLines],
    [layers, viewport, palette, trackLines],
  );

  function handleViewportChange(nextViewport: Bounds) {
    setReportedViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }

  return (
    <MapView
      {...mapProps}
      mapStyle={mapStyle ?? scheme}
      padding={{ ...NO_PADDING, ...padding }}
      overlays={overlays}
      isInteractive={isInteractive}
      onViewportChange={handleViewportChange}
    />
  );
}
