import { screen } from '@testing-library/react-native';

import { CURRENT_WEEK } from '../support/fixtures';
import { pressControl } from '../support/userActions';
import { renderContest, RIVAL, RIVAL_CELL_ID, VIEWER } from './contest';
import { pressCell } from './mapDriver';

const ANONYMIZED_OWNER = { id: null, displayName: null, color: null, isAnonymized: true };

/** `standings` are pairs of an owner and a traversal count, best first. */
async function openRanking(standings, { viewerTraversalCount = 0, requiredTraversalCount = 0 } = {}) {
  const topEntries = standings.map(([owner, traversalCount]) => ({ ...owner, traversalCount }));
  const ranking = {
    ...CURRENT_WEEK,
    cellId: RIVAL_CELL_ID,
    owner: topEntries[0],
    topEntries,
    viewerTraversalCount,
    requiredTraversalCount,
  };
  await renderContest({ routes: { 'GET /cells/{cellId}': ranking } });
  await pressCell(RIVAL_CELL_ID);
}

test('the sheet names the cell and its owner', async () => {
  await openRanking([[RIVAL, 3]], { requiredTraversalCount: 4 });
  expect(screen.getByText(RIVAL_CELL_ID)).toBeOnTheScreen();
  expect(screen.getByText('Jonas owns this square')).toBeOnTheScreen();
});

test('the sheet says how many traversals take the cell', async () => {
  await openRanking(
    [
      [RIVAL, 3],
      [VIEWER, 2],
    ],
    { viewerTraversalCount: 2, requiredTraversalCount: 2 },
  );
  expect(screen.getByText("2 more passes and it's yours")).toBeOnTheScreen();
});

test('a viewer outside the top three still sees their count', async () => {
  await openRanking(
    [
      [RIVAL, 5],
      [ANONYMIZED_OWNER, 4],
      [ANONYMIZED_OWNER, 3],
    ],
    { viewerTraversalCount: 1, requiredTraversalCount: 5 },
  );
  expect(screen.getByLabelText('You, 1 pass')).toBeOnTheScreen();
});

test('an anonymized owner is a hidden rider', async () => {
  await openRanking([[ANONYMIZED_OWNER, 2]], { requiredTraversalCount: 3 });
  expect(screen.getByText('hidden rider owns this square')).toBeOnTheScreen();
});

test.each([
  [[[VIEWER, 3]], 'No rival has ridden here this week'],
  [
    [
      [VIEWER, 3],
      [RIVAL, 1],
    ],
    'Ahead by 2 passes',
  ],
  [
    [
      [VIEWER, 3],
      [RIVAL, 3],
    ],
    'Level on passes, but you got there first',
  ],
])('the owner is told their lead: %#', async (standings, expectedText) => {
  await openRanking(standings, { viewerTraversalCount: 3 });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a cell that is not drawn can be opened', async () => {
  await renderContest();
  await pressCell('33U-391-5822');
  expect(screen.getByText('Nobody owns this square')).toBeOnTheScreen();
});

test('a link with a cell id opens that cell', async () => {
  await renderContest({ url: '/?cellId=33U-391-5822' });
  expect(screen.getByText('33U-391-5822')).toBeOnTheScreen();
});

test('offline, the sheet takes the owner from the cached map', async () => {
  const { setDevice } = await renderContest();
  await setDevice({ isAirplaneMode: true });
  await pressCell(RIVAL_CELL_ID);
  expect(screen.getByText('Jonas owns this square')).toBeOnTheScreen();
});

test('Close removes the sheet', async () => {
  await openRanking([[VIEWER, 1]]);
  await pressControl('Close');
  expect(screen.queryByText(RIVAL_CELL_ID)).toBeNull();
});
