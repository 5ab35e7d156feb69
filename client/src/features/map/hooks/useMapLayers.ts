import { useMemo } from 'react';

import type { CellMap } from '../../../api/schema';
import { useTheme } from '../../../theme/useTheme';
import { useExplorerStats } from '../../profile/api/useExplorerStats';
import { useAreaOwners } from '../api/useAreaOwners';
import { useTargets } from '../api/useTargets';
import type { CellLayer } from '../core/cellLayer';
import {
  createExploredLayers,
  createExplorerLayers,
  createSelectionLayer,
  createTargetLayers,
  createWeekLayers,
} from '../core/layers';
import type { MapSelection } from '../core/mapRequest';
import { mergeAreaOwners } from '../core/remoteArea';
import type { Scope } from './useScopes';

/** Rivals recede while targets are highlighted. */
const DIMMED_RIVAL_OPACITY = 0.35;

interface MapContent extends Pick<MapSelection, 'mode' | 'cellId' | 'areTargetsShown'> {
  scope: Scope;
  cellMap: CellMap | undefined;
  /** The visible area, when it reaches beyond what `cellMap` covers. */
  remoteBbox?: number[];
}

/** Each kind of layer is memoized apart, so that selecting a cell does not rebuild the territory. */
export function useMapLayers({
  scope,
  mode,
  cellMap,
  remoteBbox,
  cellId,
  areTargetsShown,
}: MapContent): CellLayer[] {
  const { id, color, isPack } = scope;
  const { colors } = useTheme();
  const isWeekly = mode === 'week';
  // A pack's map and the explored map are complete without a `bbox`.
  const areaOwners = useAreaOwners(isWeekly && !isPack ? remoteBbox : undefined);
  const { data: targets } = useTargets(scope.value);
  const { data: explorerStats } = useExplorerStats();
  const shownTargets = isWeekly && areTargetsShown ? targets : undefined;
  const rivalOpacity = shownTargets ? DIMMED_RIVAL_OPACITY : 1;
  const shownStats = !isWeekly && !isPack && cellMap ? explorerStats : undefined;

  const territoryLayers = useMemo(() => {
    if (!cellMap) return [];
    return isWeekly
      ? createWeekLayers(mergeAreaOwners(cellMap, areaOwners ?? []), { id, color }, rivalOpacity)
      : createExploredLayers(cellMap, color);
  }, [cellMap, areaOwners, isWeekly, id, color, rivalOpacity]);
  const explorerLayers = useMemo(
    () => (shownStats ? createExplorerLayers(shownStats, color, colors) : []),
    [shownStats, color, colors],
  );
  const targetLayers = useMemo(
    () => (shownTargets ? createTargetLayers(shownTargets, colors) : []),
    [shownTargets, colors],
  );

  return useMemo(() => {
    const selectionLayers = cellId ? [createSelectionLayer(cellId, colors)] : [];
    return [...territoryLayers, ...explorerLayers, ...targetLayers, ...selectionLayers];
  }, [territoryLayers, explorerLayers, targetLayers, cellId, colors]);
}
