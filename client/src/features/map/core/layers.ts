import type { CellMap, ExplorerStats, Ride, Targets } from '../../../api/schema';
import type { Palette } from '../../../theme/palettes';
import { NEUTRAL_COLOR } from '../../../theme/presetColors';
import { applyOpacity, createRegionStyle, Z_INDEX, type CellLayer, type CellStyle } from './cellLayer';
import { listBlockCellIds } from './cells';

/** The user or pack whose map is shown. */
interface Contestant {
  id: string;
  color: string;
}

function createLayer(key: string, cellIds: readonly string[], style: CellStyle, zIndex: number): CellLayer {
  return { zIndex, groups: [{ key, cellIds, style }] };
}

function createMarkStyle(color: string): CellStyle {
  return { ...createRegionStyle(color, 1, 0.5), shape: 'mark' };
}

export function excludeCellIds(cellIds: readonly string[], excludedCellIds: readonly string[]): string[] {
  const excluded = new Set(excludedCellIds);
  return cellIds.filter((cellId) => !excluded.has(cellId));
}

export function getOwnedCellIds({ owners }: CellMap, ownerId: string): string[] {
  return owners.find((owner) => owner.id === ownerId)?.cellIds ?? [];
}

export function createTerritoryLayer(cellIds: readonly string[], color: string): CellLayer {
  return createLayer('territory', cellIds, createRegionStyle(color, 0.6, 2), Z_INDEX.territory);
}

function createRivalStyle(rivalColor: string, ownColor: string, opacity: number): CellStyle {
  // Two users can pick the same colour. The rival then gets a fainter fill and a neutral outline.
  const isSameColor = rivalColor === ownColor;
  return {
    ...createRegionStyle(rivalColor, (isSameColor ? 0.22 : 0.4) * opacity, 1),
    strokeColor: applyOpacity(isSameColor ? NEUTRAL_COLOR : rivalColor, opacity),
  };
}

/** Every owner's cells, and a mark on each cell that `contestant` rode without owning it. */
export function createWeekLayers(cellMap: CellMap, { id, color }: Contestant, rivalOpacity = 1): CellLayer[] {
  const ownedCellIds = getOwnedCellIds(cellMap, id);
  const rivalGroups = cellMap.owners
    .filter((owner) => owner.id !== id)
    .map((owner) => ({
      key: `rival/${owner.id ?? 'hidden'}`,
      cellIds: owner.cellIds,
      style: createRivalStyle(owner.color ?? NEUTRAL_COLOR, color, rivalOpacity),
    }));
  return [
    { zIndex: Z_INDEX.rivals, groups: rivalGroups },
    createTerritoryLayer(ownedCellIds, color),
    createLayer(
      'mark',
      excludeCellIds(cellMap.visitedCellIds, ownedCellIds),
      createMarkStyle(color),
      Z_INDEX.marks,
    ),
  ];
}

/** A ground for the marks of a past week, whose other owners the server does not send. */
export function createVisitedLayer({ visitedCellIds }: CellMap, color: string): CellLayer {
  const style = { ...createRegionStyle(color, 0.14, 1), strokeColor: applyOpacity(color, 0.5) };
  return createLayer('visited', visitedCellIds, style, Z_INDEX.rivals);
}

/** All explored cells under one outline. A second fill makes crossed cells stronger than enclosed ones. */
export function createExploredLayers(
  { visitedCellIds, enclosedCellIds }: CellMap,
  color: string,
): CellLayer[] {
  const crossedCellIds = excludeCellIds(visitedCellIds, enclosedCellIds);
  return [
    createLayer('explored', visitedCellIds, createRegionStyle(color, 0.16, 2), Z_INDEX.territory),
    createLayer('crossed', crossedCellIds, createRegionStyle(color, 0.26, 0), Z_INDEX.territory),
  ];
}

export function createExplorerLayers(stats: ExplorerStats, color: string, palette: Palette): CellLayer[] {
  const { maxClusterCellIds, maxSquareSouthWestCellId: cornerCellId, maxSquareSide } = stats;
  const maxSquareCellIds = cornerCellId ? listBlockCellIds(cornerCellId, maxSquareSide) : [];
  return [
    createLayer('maxCluster', maxClusterCellIds, createRegionStyle(color, 0.38, 0), Z_INDEX.territory),
    createLayer(
      'maxSquare',
      maxSquareCellIds,
      createRegionStyle(palette.foreground, 0, 2.5),
      Z_INDEX.highlights,
    ),
  ];
}

/** Outlines the targets. A cell at risk also gets a mark, which shows whatever the territory's colour. */
export function createTargetLayers(
  { withinReachCellIds, atRiskCellIds }: Targets,
  palette: Palette,
): CellLayer[] {
  const riskMarkStyle = {
    ...createMarkStyle(palette.danger),
    strokeColor: palette.background,
    strokeWidth: 1,
  };
  return [
    createLayer('atRisk', atRiskCellIds, createRegionStyle(palette.danger, 0, 2), Z_INDEX.highlights),
    createLayer(
      'withinReach',
      withinReachCellIds,
      createRegionStyle(palette.foreground, 0.14, 2),
      Z_INDEX.highlights,
    ),
    createLayer('riskMark', atRiskCellIds, riskMarkStyle, Z_INDEX.marks),
  ];
}

export function createSelectionLayer(cellId: string, palette: Palette): CellLayer {
  return createLayer(
    'selection',
    [cellId],
    createRegionStyle(palette.foreground, 0.12, 3),
    Z_INDEX.selection,
  );
}

/** A ride's cells, with those that its rings claimed brighter than those that it crossed. */
export function createRideLayers(
  ride: Pick<Ride, 'crossedCellIds' | 'ringCellIds'>,
  color: string,
): CellLayer[] {
  return [
    createLayer('crossed', ride.crossedCellIds, createRegionStyle(color, 0.3, 1.5), Z_INDEX.territory),
    createLayer('ring', ride.ringCellIds, createRegionStyle(color, 0.68, 0), Z_INDEX.territory),
  ];
}
