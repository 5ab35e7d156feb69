import { fireEvent, screen } from '@testing-library/react-native';

import { respondNever } from '../support/FakeBackend';
import { CURRENT_WEEK } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const buildRow = (rank) => ({
  id: `10${rank}`,
  rank,
  name: `Rider ${rank}`,
  color: '#ef4444',
  cellCount: 100 - rank,
});
const VIEWER_ROW = { id: '1', name: 'Mara', color: '#22c55e', rank: 412, cellCount: 3 };

function createPageResponder(firstPage) {
  const page = { ...CURRENT_WEEK, items: [1, 2, 3, 4].map(buildRow), pinnedRows: [VIEWER_ROW] };
  return ({ query }) => ({ ...page, ...(query.cursor ? { items: [buildRow(5)] } : firstPage) });
}

function renderLeaderboard(firstPage = {}) {
  return renderApp({ url: '/leaderboards', routes: { 'GET /leaderboards': createPageResponder(firstPage) } });
}

test('a board without rows shows the empty state', async () => {
  await renderLeaderboard({ items: [] });

  expect(screen.getByText('No riders here yet this week.')).toBeOnTheScreen();
});

test('the pinned row says how many squares overtake the next rival', async () => {
  await renderLeaderboard({ pinnedRows: [{ ...VIEWER_ROW, nextRival: { name: 'Jonas', cellCount: 5 } }] });

  expect(screen.getByLabelText('Rank 412, You, 3 squares. 3 squares to overtake Jonas')).toBeOnTheScreen();
});

test('a viewer without squares is told how to get a rank', async () => {
  await renderLeaderboard({ pinnedRows: [{ ...VIEWER_ROW, rank: undefined, cellCount: 0 }] });

  expect(screen.getByText('Own a square to get on the board')).toBeOnTheScreen();
});

test('the filters select the board', async () => {
  const { backend } = await renderLeaderboard();

  await pressControl('Pack', 'radio');
  await pressControl('All-time', 'radio');

  expect(backend.listRequests('GET /leaderboards').at(-1).query).toMatchObject({
    kind: 'pack',
    period: 'all',
  });
});

test('reaching the end loads the next page', async () => {
  await renderLeaderboard({ nextCursor: 'page-2' });

  fireEvent(screen.getByText('Rider 4'), 'endReached');
  await advanceTime();

  expect(screen.getByText('Rider 5')).toBeOnTheScreen();
});

test('a page whose request a live event cancelled still loads', async () => {
  const { backend } = await renderLeaderboard({ nextCursor: 'page-2' });
  backend.setRoute('GET /leaderboards', respondNever);
  fireEvent(screen.getByText('Rider 4'), 'endReached');
  await advanceTime();

  backend.setRoute('GET /leaderboards', createPageResponder({ nextCursor: 'page-2' }));
  backend.emitLiveEvent('territory');
  await advanceTime(1000);

  expect(screen.getByText('Rider 5')).toBeOnTheScreen();
});

test("last week's rows disappear at the reset while offline", async () => {
  const { setDevice, setNow } = await renderLeaderboard();
  await setDevice({ isAirplaneMode: true });

  await setNow(CURRENT_WEEK.resetsAt);

  expect(screen.queryByText('Rider 1')).toBeNull();
});
