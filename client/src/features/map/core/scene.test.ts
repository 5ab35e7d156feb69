import { createExploredMap, createWeekMap, VIEWER } from '../../../../dev/bench/cellMaps';
import { getCellFills } from '../../../../tests/map/overlayGeometry';
import { getBoundsAround } from './bounds';
import { TRANSPARENT } from './cellLayer';
import { getCellCenter, listBlockCellIds } from './cells';
import {
  createExploredLayers,
  createTerritoryLayer,
  createWeekLayers,
  excludeCellIds,
  getOwnedCellIds,
} from './layers';
import { composeScene, MAX_OVERLAY_COUNT } from './scene';

const CORNER_CELL_ID = '33U-389-5819';
const CENTER = getCellCenter(CORNER_CELL_ID);
const VIEWPORT_RADII_KM = [1, 5, 15, 40, 100, 400, 3000];

function drawLayers(layers, viewport = getBoundsAround(CENTER, 20)) {
  return composeScene(layers, viewport, '#000000').filter((overlay) => !overlay.key.startsWith('grid'));
}

function drawTerritory(cellIds, viewport) {
  return drawLayers([createTerritoryLayer(cellIds, VIEWER.color)], viewport);
}

describe('regions', () => {
  const ringCellIds = excludeCellIds(listBlockCellIds(CORNER_CELL_ID, 3), ['33U-390-5820']);

  test('adjacent cells are one polygon', () => {
    expect(drawTerritory(listBlockCellIds(CORNER_CELL_ID, 3))).toHaveLength(1);
  });

  test('cells that meet at a corner are separate polygons', () => {
    expect(drawTerritory([CORNER_CELL_ID, '33U-390-5820'])).toHaveLength(2);
  });

  test('cells on both sides of the equator are one polygon', () => {
    const viewport = getBoundsAround(getCellCenter('17N-782-0'), 5);
    expect(drawTerritory(['17M-782-9999', '17N-782-0'], viewport)).toHaveLength(1);
  });

  test('a region with a hole is outlined along its outer and inner boundary only', () => {
    const strokedOverlays = drawTerritory(ringCellIds).filter(
      (overlay) => overlay.strokeColor !== TRANSPARENT,
    );
    expect(strokedOverlays.map((overlay) => overlay.type)).toEqual(['polyline', 'polyline']);
  });

  test.each([2, 3, 5, 7, 11])('irregular territory %d fills each of its cells once and no other', (seed) => {
    const blockCellIds = listBlockCellIds(CORNER_CELL_ID, 14);
    const cellIds = blockCellIds.filter((_, index) => Math.sin(index * index * seed) > -0.6);

    const overlays = drawTerritory(cellIds);

    const fillCounts = blockCellIds.map((cellId) => getCellFills(overlays, cellId).length);
    expect(fillCounts).toEqual(blockCellIds.map((cellId) => Number(cellIds.includes(cellId))));
  });
});

describe('culling', () => {
  test('cells far from the viewport are left out', () => {
    expect(drawTerritory([CORNER_CELL_ID, '55H-320-5812'])).toHaveLength(1);
  });

  test('a viewport on the antimeridian has the cells of both sides', () => {
    const viewport = getBoundsAround({ latitude: -16.8, longitude: 179.99 }, 3);
    expect(drawTerritory(['1K-181-8140', '60K-818-8140'], viewport)).toHaveLength(2);
  });

  test('a region keeps its key when other cells are added and the order changes', () => {
    const [{ key }] = drawTerritory([CORNER_CELL_ID, '33U-390-5819']);
    const overlays = drawTerritory(['33U-380-5810', '33U-390-5819', CORNER_CELL_ID]);
    expect(overlays.map((overlay) => overlay.key)).toContain(key);
  });
});

describe('the overlay budget', () => {
  const weekMap = createWeekMap(1);
  const weekLayers = createWeekLayers(weekMap, VIEWER);
  const exploredLayers = createExploredLayers(createExploredMap(1), VIEWER.color);

  test.each([
    ['5,000 owned cells', weekLayers],
    ['50,000 explored cells', exploredLayers],
  ])('holds for %s at every zoom', (_, layers) => {
    const counts = VIEWPORT_RADII_KM.map(
      (radiusKm) => composeScene(layers, getBoundsAround(CENTER, radiusKm), '#000000').length,
    );
    expect(Math.max(...counts)).toBeLessThanOrEqual(MAX_OVERLAY_COUNT);
  });

  test("drops none of the viewer's cells", () => {
    const overlays = drawLayers(weekLayers, getBoundsAround(CENTER, 100));
    const ownOverlays = overlays.filter((overlay) => overlay.key.startsWith('territory'));
    const missingCellIds = getOwnedCellIds(weekMap, VIEWER.id).filter(
      (cellId) => getCellFills(ownOverlays, cellId).length === 0,
    );
    expect(missingCellIds).toEqual([]);
  });

  test("merges rivals' cells into blocks instead of dropping them", () => {
    const overlays = drawLayers(weekLayers, getBoundsAround(CENTER, 100));
    const cellIds = weekMap.owners.slice(0, 200).flatMap((owner) => owner.cellIds);
    expect(cellIds.filter((cellId) => getCellFills(overlays, cellId).length === 0)).toEqual([]);
  });

  test('leaves each overlay a key of its own', () => {
    const keys = drawLayers(exploredLayers).map((overlay) => overlay.key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});
