import { getCellFills } from '../../../../tests/map/overlayGeometry';
import { getBoundsAround } from './bounds';
import { getCellCenter } from './cells';
import { createExploredLayers, createRideLayers, createWeekLayers } from './layers';
import { composeScene } from './scene';

const CELL_ID = '33U-389-5819';
const NEXT_CELL_ID = '33U-390-5819';
const VIEWER = { id: '1', color: '#22c55e' };

function getFills(layers, cellId = CELL_ID) {
  return getCellFills(composeScene(layers, getBoundsAround(getCellCenter(cellId), 5), '#000000'), cellId);
}

function createOwnerLayers(owner, visitedCellIds = []) {
  return createWeekLayers({ owners: [{ ...owner, cellIds: [CELL_ID] }], visitedCellIds }, VIEWER);
}

test("the viewer's cell has a 60 % fill and no mark", () => {
  expect(getFills(createOwnerLayers(VIEWER, [CELL_ID]))).toEqual(['#22c55e99']);
});

test("a rival's cell has a 40 % fill", () => {
  expect(getFills(createOwnerLayers({ id: '2', color: '#ef4444' }))).toEqual(['#ef444466']);
});

test("a rival's cell that the viewer rode has a mark above its fill", () => {
  expect(getFills(createOwnerLayers({ id: '2', color: '#ef4444' }, [CELL_ID]))).toEqual([
    '#ef444466',
    '#22c55eff',
  ]);
});

test("a rival with the viewer's colour is fainter and has a neutral outline", () => {
  const [rivalLayer] = createOwnerLayers({ id: '2', color: VIEWER.color });
  expect(rivalLayer.groups[0].style).toMatchObject({ fillColor: '#22c55e38', strokeColor: '#64748bff' });
});

test("a hidden rider's cell is grey", () => {
  expect(getFills(createOwnerLayers({ id: null, color: null }))).toEqual(['#64748b66']);
});

test('an explored cell that was only enclosed lacks the fill of a crossed one', () => {
  const layers = createExploredLayers(
    { visitedCellIds: [CELL_ID, NEXT_CELL_ID], enclosedCellIds: [NEXT_CELL_ID] },
    VIEWER.color,
  );
  expect([getFills(layers, CELL_ID).length, getFills(layers, NEXT_CELL_ID).length]).toEqual([2, 1]);
});

test("a ride's ring cells are brighter than its crossed cells", () => {
  const layers = createRideLayers({ crossedCellIds: [CELL_ID], ringCellIds: [NEXT_CELL_ID] }, VIEWER.color);
  expect([getFills(layers, CELL_ID), getFills(layers, NEXT_CELL_ID)]).toEqual([['#22c55e4d'], ['#22c55ead']]);
});
