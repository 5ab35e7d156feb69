import { screen } from '@testing-library/react-native';

import { buildFailure } from '../support/FakeBackend';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { renderContest, RIVAL_CELL_ID } from './contest';

const SCREEN_URL = '/targets';

test('a target is listed with its owner and where it lies', async () => {
  await renderContest({ url: SCREEN_URL });
  expect(screen.getByRole('button', { name: /33U-390-5819 · Jonas/ })).toHaveTextContent(
    /2 km south-west of centre/,
  );
});

test('a row opens its cell on the Map', async () => {
  await renderContest({ url: SCREEN_URL });
  await pressControl(/Jonas/);
  expect(screen.getByLabelText(`Square ${RIVAL_CELL_ID}`)).toBeOnTheScreen();
});

test('a rider without cells sees the empty state', async () => {
  await renderApp({ url: SCREEN_URL });
  expect(screen.getByText('No squares this week yet')).toBeOnTheScreen();
});

test.each(['gpx', 'kml'])('the %s export goes to the share sheet', async (format) => {
  const createFile = ({ query }) => ({
    name: `targets.${query.format}`,
    mimeType: 'text/xml',
    content: '<a/>',
  });
  const { ports } = await renderContest({ url: SCREEN_URL, routes: { 'GET /targets/export': createFile } });
  await pressControl(`Export ${format.toUpperCase()}`);
  expect(ports.sharing.sharedTextFiles.map((file) => file.name)).toEqual([`targets.${format}`]);
});

test('a failed export is reported', async () => {
  await renderContest({ url: SCREEN_URL, routes: { 'GET /targets/export': buildFailure(500, 'internal') } });
  await pressControl('Export GPX');
  expect(screen.getByText("The file wasn't exported")).toBeOnTheScreen();
});
