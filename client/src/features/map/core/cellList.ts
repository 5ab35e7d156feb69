import type { CellMap, CellOwner, Targets } from '../../../api/schema';
import type { Position } from '../../../ports/mapView';
import { getOffsetKm } from './bounds';
import { getSquareCenter, parseCellId } from './cells';
import { excludeCellIds, getOwnedCellIds } from './layers';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export interface ListedCell {
  cellId: string;
  owner: CellOwner | undefined;
  /** From the centre of the home city. */
  distanceKm: number;
  direction: (typeof DIRECTIONS)[number];
}

export interface CellSection {
  key: 'withinReach' | 'atRisk' | 'safe' | 'ridden';
  data: ListedCell[];
}

function locateCell(cellId: string, origin: Position): Pick<ListedCell, 'distanceKm' | 'direction'> {
  const { eastKm, northKm } = getOffsetKm(origin, getSquareCenter(parseCellId(cellId)));
  const octant = Math.round(Math.atan2(eastKm, northKm) / (Math.PI / 4));
  return { distanceKm: Math.hypot(eastKm, northKm), direction: DIRECTIONS.at(octant) ?? 'north' };
}

/** Sorts every cell that `ownerId` rode this week into one section, nearest to `origin` first. */
export function listCellSections(
  cellMap: CellMap,
  targets: Targets,
  ownerId: string,
  origin: Position,
): CellSection[] {
  const ownerByCellId = new Map(
    cellMap.owners.flatMap((owner) => owner.cellIds.map((cellId) => [cellId, owner] as const)),
  );
  const ownedCellIds = getOwnedCellIds(cellMap, ownerId);
  const createSection = (key: CellSection['key'], cellIds: readonly string[]) => ({
    key,
    data: cellIds
      .map((cellId) => ({ cellId, owner: ownerByCellId.get(cellId), ...locateCell(cellId, origin) }))
      .sort((a, b) => a.distanceKm - b.distanceKm),
  });
  return [
    createSection('withinReach', targets.withinReachCellIds),
    createSection('atRisk', targets.atRiskCellIds),
    createSection('safe', excludeCellIds(ownedCellIds, targets.atRiskCellIds)),
    createSection(
      'ridden',
      excludeCellIds(cellMap.visitedCellIds, [...ownedCellIds, ...targets.withinReachCellIds]),
    ),
  ].filter((section) => section.data.length > 0);
}
