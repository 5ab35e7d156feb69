import { screen } from '@testing-library/react-native';

import { buildPack, buildRide } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const renderRides = (items) =>
  renderApp({ url: '/rides', routes: { 'GET /rides': { items }, 'GET /packs': [buildPack()] } });

test('rides are grouped under one heading a week', async () => {
  const weekKeys = ['2025-W19', '2025-W19', '2025-W18', '2025-W15'];

  await renderRides(weekKeys.map((weekKey, index) => buildRide({ id: `${index}`, weekKey })));

  const headings = screen.getAllByRole('heading', { name: /week/i }).map((heading) => heading.props.children);
  expect(headings).toEqual(['This week', 'Last week', 'Week of 7 Apr']);
});

test("a card shows the ride's distance, squares, ring and pack", async () => {
  await renderRides([buildRide({ packId: '10', ringCount: 1, ringCellIds: ['33U-391-5819'] })]);

  expect(screen.getByRole('button', { name: /Morning ride/ })).toHaveTextContent(
    /12 km · 3 squares.*Ring \+1.*Night Owls/,
  );
});

test('a card says that a ride is hidden because it is private at its source', async () => {
  await renderRides([buildRide({ source: 'strava', hidden: true, isPrivateAtSource: true })]);

  expect(screen.getByText('Hidden · private on Strava')).toBeOnTheScreen();
});
