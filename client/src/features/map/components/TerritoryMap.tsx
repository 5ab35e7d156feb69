import { useMemo } from 'react';

import { frameMainTerritory } from '../core/framing';
import { createTerritoryLayer } from '../core/layers';
import { useHomeBounds } from '../hooks/useHomeBounds';
import { CellMapView, type CellMapViewProps } from './CellMapView';

interface TerritoryMapProps extends Omit<CellMapViewProps, 'layers' | 'cameraBounds'> {
  /** Without any, the map shows the home city. */
  cellIds: readonly string[] | undefined;
  color: string;
}

/** One rider's or pack's cells, cropped to where most of them are. It fills its parent. */
export function TerritoryMap({ cellIds, color, ...viewProps }: TerritoryMapProps) {
  const homeBounds = useHomeBounds();
  const layers = useMemo(() => [createTerritoryLayer(cellIds ?? [], color)], [cellIds, color]);
  const territoryBounds = useMemo(() => frameMainTerritory(cellIds ?? []), [cellIds]);
  const cameraBounds = territoryBounds ?? homeBounds;
  if (!cameraBounds) return null;
  return <CellMapView {...viewProps} cameraBounds={cameraBounds} layers={layers} />;
}
