import { buildWeeks } from '../../../../tests/profile/buildWeeks';
import { findDueRecap } from './recap';

test('recaps the week before the current one', () => {
  expect(findDueRecap(buildWeeks([0, 24]), '2025-W17')?.week.weekKey).toBe('2025-W18');
});

test('recaps a week only once', () => {
  expect(findDueRecap(buildWeeks([0, 24]), '2025-W18')).toBeUndefined();
});

test('skips a week without rides', () => {
  expect(findDueRecap(buildWeeks([0, 0], { rideCount: 0 }), '2025-W17')).toBeUndefined();
});

test('skips the imported history of a new user', () => {
  expect(findDueRecap(buildWeeks([5, 0]), undefined)).toBeUndefined();
});

test("recaps a returning user's week without owned cells", () => {
  expect(findDueRecap(buildWeeks([0, 0]), '2025-W17')?.week.ownedCellCount).toBe(0);
});

test.each([
  [20, 4],
  [30, 0],
  [0, 0],
])('from %d to 24 cells reports a gain of %d', (earlierCellCount, expected) => {
  expect(findDueRecap(buildWeeks([0, 24, earlierCellCount]), undefined)?.gainedCellCount).toBe(expected);
});
