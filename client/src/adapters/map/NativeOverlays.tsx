import { Fragment, memo } from 'react';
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
  // Neither platform applies a polygon's `zIndex`. A new overlay goes on top, on iOS also a recoloured one, so
  // either change of the territory remounts the foreground.
  const foregroundKey = JSON.stringify(territory, ['key', 'fillColor', 'strokeColor']);
  return (
    <>
      {territory.map(renderOverlay)}
      <Fragment key={foregroundKey}>{foreground.map(renderOverlay)}</Fragment>
    </>
  );
}
