import { useMemo } from 'react';

import { useProfile } from '../../profile/api/useProfile';
import { frameCity, frameMainTerritory } from '../core/framing';
import { createTerritoryLayer } from '../core/layers';
import { CellMapView, type CellMapViewProps } from './CellMapView';

interface TerritoryMapProps extends Omit<CellMapViewProps, 'layers' | 'cameraBounds'> {
  /** Without any, the map shows the home city. */
  cellIds: readonly string[] | undefined;
  color: string;
}

/** One user's or pack's cells, cropped to where most of them are. It fills its parent. */
export function TerritoryMap({ cellIds, color, ...viewProps }: TerritoryMapProps) {
  const homeCity = useProfile().data?.homeCity;
  const layers = useMemo(() => [createTerritoryLayer(cellIds ?? [], color)], [cellIds, color]);
  const cameraBounds = useMemo(
    () => frameMainTerritory(cellIds ?? []) ?? (homeCity && frameCity(homeCity)),
    [cellIds, homeCity],
  );
  if (!cameraBounds) return null;
  return <CellMapView {...viewProps} cameraBounds={cameraBounds} layers={layers} />;
}
