import { areBoundsIntersecting, getBoundsAround, getBoundsWidthKm } from './bounds';
import { getCellCenter, listBlockCellIds } from './cells';
import { frameCells, frameMainTerritory, frameSelectedCell } from './framing';

const HOME_CELL_IDS = listBlockCellIds('33U-389-5819', 8);

function listRowCellIds(zoneAndBand, firstEasting, northing, cellCount) {
  return Array.from(
    { length: cellCount },
    (_, index) => `${zoneAndBand}-${firstEasting + index}-${northing}`,
  );
}

test('a frame contains every cell', () => {
  const bounds = frameCells(HOME_CELL_IDS);
  const isFramed = (cellId) => areBoundsIntersecting(bounds, getBoundsAround(getCellCenter(cellId), 0));
  expect(HOME_CELL_IDS.filter(isFramed)).toEqual(HOME_CELL_IDS);
});

test('a frame crosses the antimeridian the short way', () => {
  expect(getBoundsWidthKm(frameCells(['1K-181-8140', '60K-818-8140']))).toBeLessThan(10);
});

test('no cells have no main territory', () => {
  expect(frameMainTerritory([])).toBeUndefined();
});

test('the main territory leaves out a holiday ride with more cells than home', () => {
  const majorcaCellIds = listRowCellIds('31S', 450, 4380, 80);
  expect(frameMainTerritory([...majorcaCellIds, ...HOME_CELL_IDS])).toEqual(frameCells(HOME_CELL_IDS));
});

test('the main territory of a single long ride is the whole ride', () => {
  const cellIds = listRowCellIds('33U', 350, 5819, 100);
  expect(frameMainTerritory(cellIds)).toEqual(frameCells(cellIds));
});

test('selecting a cell keeps the zoom of a close viewport', () => {
  const viewport = getBoundsAround(getCellCenter('33U-389-5819'), 2);
  expect(getBoundsWidthKm(frameSelectedCell('33U-390-5819', viewport))).toBeCloseTo(4);
});
