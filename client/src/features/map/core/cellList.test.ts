import { listCellSections } from './cellList';
import { getCellCenter } from './cells';

const ORIGIN = getCellCenter('33U-390-5820');
const NO_TARGETS = { withinReachCellIds: [], atRiskCellIds: [] };

function listOwnedCells(cellIds) {
  return listCellSections(
    { visitedCellIds: cellIds, owners: [{ id: '1', cellIds }] },
    NO_TARGETS,
    '1',
    ORIGIN,
  )[0].data;
}

test('each ridden cell is in exactly one section', () => {
  const visitedCellIds = ['33U-391-5820', '33U-392-5820', '33U-393-5820', '33U-394-5820'];
  const [withinReach, atRisk, safe, ridden] = visitedCellIds;
  const cellMap = { visitedCellIds, owners: [{ id: '1', cellIds: [atRisk, safe] }] };

  const sections = listCellSections(
    cellMap,
    { withinReachCellIds: [withinReach], atRiskCellIds: [atRisk] },
    '1',
    ORIGIN,
  );

  expect(sections.map(({ key, data }) => [key, ...data.map((cell) => cell.cellId)])).toEqual(
    Object.entries({ withinReach, atRisk, safe, ridden }),
  );
});

test('cells are listed nearest first', () => {
  const cells = listOwnedCells(['33U-395-5820', '33U-390-5822']);
  expect(cells.map((cell) => Math.round(cell.distanceKm))).toEqual([2, 5]);
});

test.each([
  ['33U-390-5825', 'north'],
  ['33U-395-5820', 'east'],
  ['33U-390-5815', 'south'],
  ['33U-385-5825', 'northWest'],
])('%s lies to the %s', (cellId, expectedDirection) => {
  expect(listOwnedCells([cellId])[0].direction).toBe(expectedDirection);
});
