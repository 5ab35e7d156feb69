import { Fragment, memo } from 'react';
import { Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import type { MapOverlay } from '../../ports/mapView';

const DASH_PATTERN = [6, 8];

const NativeOverlay = memo(function NativeOverlay({ overlay }: { overlay: MapOverlay }) {
  const { positions, strokeColor, strokeWidth, zIndex } = overlay;
  const props = { coordinates: positions, strokeColor, strokeWidth, zIndex };
  if (overlay.type === 'polygon') return <Polygon {...props} fillColor={overlay.fillColor} />;
  return (
    <Polyline {...props} lineJoin="round" lineDashPattern={overlay.isDashed ? DASH_PATTERN : undefined} />
  );
});

function renderOverlay(overlay: MapOverlay) {
  return <NativeOverlay key={overlay.key} overlay={overlay} />;
}

export function NativeOverlays({ overlays }: { overlays: readonly MapOverlay[] }) {
  const territory = overlays.filter((overlay) => overlay.zIndex <= 0);
  const foreground = overlays.filter((overlay) => overlay.zIndex > 0);
  // Apple Maps ignores `zIndex` and puts each new overlay on top, so new territory remounts the foreground.
  const foregroundKey = Platform.OS === 'ios' ? territory.map((overlay) => overlay.key).join() : undefined;
  return (
    <>
      {territory.map(renderOverlay)}
      <Fragment key={foregroundKey}>{foreground.map(renderOverlay)}</Fragment>
    </>
  );
}
