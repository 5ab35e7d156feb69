import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideDetail } from '../../../api/schema';
import { frameCells } from '../core/framing';
import { createRideLayers } from '../core/layers';
import { decodeSegments } from '../core/track';
import { CellMapView, type CellMapViewProps } from './CellMapView';

interface RideMapProps extends Pick<CellMapViewProps, 'padding' | 'isInteractive'> {
  detail: RideDetail;
  color: string;
}

/** A ride's cells, its track and where it started. It fills its parent. */
export function RideMap({ detail, color, ...viewProps }: RideMapProps) {
  const { t } = useTranslation();
  const { crossedCellIds, ringCellIds } = detail.ride;
  const layers = useMemo(
    () => createRideLayers({ crossedCellIds, ringCellIds }, color),
    [crossedCellIds, ringCellIds, color],
  );
  const cameraBounds = useMemo(() => frameCells(crossedCellIds), [crossedCellIds]);
  const segments = useMemo(() => decodeSegments(detail.polylines), [detail.polylines]);
  const start = segments[0]?.[0];
  if (!cameraBounds) return null;

  return (
    <CellMapView
      {...viewProps}
      accessibilityLabel={t('map.rideMapLabel')}
      cameraBounds={cameraBounds}
      layers={layers}
      trackSegments={segments}
      marker={start && { position: start, color }}
    />
  );
}
