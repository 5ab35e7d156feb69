import { screen } from '@testing-library/react-native';

import { buildCellMap } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { OWN_CELL_ID, VIEWER } from './contest';
import { getCellColors } from './mapDriver';

const WEEK_18 = buildCellMap({
  weekKey: '2025-W18',
  resetsAt: '2025-05-04T22:00:00Z',
  visitedCellIds: [OWN_CELL_ID],
  owners: [VIEWER],
});

function renderWeek(weekKey) {
  const getCellMap = ({ query }) => (query.week === WEEK_18.weekKey ? WEEK_18 : buildCellMap());
  return renderApp({ url: `/week/${weekKey}`, routes: { 'GET /cells': getCellMap } });
}

test('the cells of an ended week are drawn', async () => {
  await renderWeek('2025-W18');
  expect(getCellColors(OWN_CELL_ID)).toContain(VIEWER.color);
});

test("the card gives the week's dates", async () => {
  await renderWeek('2025-W18');
  expect(screen.getByText('28 Apr – 4 May')).toBeOnTheScreen();
});

test('Previous week crosses the turn of the year', async () => {
  await renderWeek('2025-W01');
  await pressControl('Previous week');
  expect(screen.getByText('Week 52, 2024')).toBeOnTheScreen();
});

test('the current week has no next one', async () => {
  await renderWeek('2025-W19');
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('a week without rides says so', async () => {
  await renderWeek('2025-W10');
  expect(screen.getByText('You rode no squares that week.')).toBeOnTheScreen();
});

test.each(['last', '2024-W53', '2025-W20'])('week "%s" is not requested', async (weekKey) => {
  const { backend } = await renderWeek(weekKey);
  expect(backend.listRequests('GET /cells').map((request) => request.query.week)).not.toContain(weekKey);
});
