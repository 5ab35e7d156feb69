import type { Bounds, MapOverlay } from '../../../ports/mapView';
import { getEnclosingBounds } from './bounds';
import type { CellGroup, CellLayer } from './cellLayer';
import { parseCellId } from './cells';
import { decodeLatticeKey, encodeLatticeKey } from './regions';
import { createOverlays, type BlockSet } from './shapes';

/** A layer's overlays at one block size, linked to the same layer at twice that size. */
export interface DetailLevel {
  entries: { overlay: MapOverlay; bounds: Bounds }[];
  coarserLevel?: DetailLevel;
}

/** A level this small fits the overlay budget beside every other layer, so it needs no coarser one. */
const COARSEST_OVERLAY_COUNT = 60;
const MAX_BLOCK_SIZE_KM = 128;

function splitByZone(group: CellGroup): BlockSet[] {
  const blockSetByZone = new Map<number, BlockSet>();
  for (const cellId of group.cellIds) {
    const { zone, easting, northing } = parseCellId(cellId);
    const blockSet = blockSetByZone.get(zone) ?? { group, zone, blockSizeKm: 1, blocks: [] };
    blockSet.blocks.push(encodeLatticeKey(easting, northing));
    blockSetByZone.set(zone, blockSet);
  }
  return [...blockSetByZone.values()];
}

function getParentBlock(block: number): number {
  const { column, row } = decodeLatticeKey(block);
  return encodeLatticeKey(Math.floor(column / 2), Math.floor(row / 2));
}

/** Merges blocks two by two. A merged block goes to the first of `blockSets` that has a part of it. */
function doubleBlockSize(blockSets: readonly BlockSet[]): BlockSet[] {
  const assignedBlocksByZone = new Map<number, Set<number>>();
  return blockSets.map((blockSet) => {
    const assignedBlocks = assignedBlocksByZone.get(blockSet.zone) ?? new Set<number>();
    assignedBlocksByZone.set(blockSet.zone, assignedBlocks);
    const blocks = [...new Set(blockSet.blocks.map(getParentBlock))].filter(
      (block) => !assignedBlocks.has(block),
    );
    blocks.forEach((block) => assignedBlocks.add(block));
    return { ...blockSet, blockSizeKm: blockSet.blockSizeKm * 2, blocks };
  });
}

function buildLevel(blockSets: readonly BlockSet[], zIndex: number): DetailLevel {
  const entries = blockSets
    .flatMap((blockSet) => createOverlays(blockSet, zIndex))
    .map((overlay) => ({ overlay, bounds: getEnclosingBounds(overlay.positions) }));
  const isCoarsest =
    entries.length <= COARSEST_OVERLAY_COUNT || blockSets[0]?.blockSizeKm === MAX_BLOCK_SIZE_KM;
  return isCoarsest ? { entries } : { entries, coarserLevel: buildLevel(doubleBlockSize(blockSets), zIndex) };
}

const finestLevelByLayer = new WeakMap<CellLayer, DetailLevel>();

/** Computes all of a layer's geometry on the first call, so that a pan only has to select from it. */
export function getFinestLevel(layer: CellLayer): DetailLevel {
  const cachedLevel = finestLevelByLayer.get(layer);
  if (cachedLevel) return cachedLevel;
  const largestFirst = [...layer.groups].sort((a, b) => b.cellIds.length - a.cellIds.length);
  const level = buildLevel(largestFirst.flatMap(splitByZone), layer.zIndex);
  finestLevelByLayer.set(layer, level);
  return level;
}
