import { clickButton } from '../support/clickButton';
import { listGridZones, listPaintedCellIds, readCellColors, tapCell } from '../support/map';
import { linkPlatform } from '../support/sources';
import { expect, test } from '../support/test';

const CELL_ID = '33U-391-5820';
const EAST_CELL_ID = '33U-392-5820';
const NORTH_CELL_ID = '33U-391-5821';

/** Enters `CELL_ID` three times. */
function buildShuttleRoute(neighborCellId: string): string[] {
  return [CELL_ID, neighborCellId, CELL_ID, neighborCellId, CELL_ID];
}

test('check 1: a new account sees the empty state and the grid over the home city', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user);

  await expect(page.getByText('No rides yet — link a source or go ride.')).toBeVisible();
  await expect.poll(() => listGridZones(page)).toEqual([33]);
  await expect(await tapCell(page, CELL_ID)).toContainText('Nobody owns this square');
});

test('check 3: a synced 12 km ride paints exactly its 5 cells, and its detail lists them', async ({
  openApp,
  user,
  server,
}) => {
  const expectedCellIds = [389, 390, 391, 392, 393].map((easting) => `33U-${easting}-5832`);
  const page = await openApp(user, '/sources');
  await linkPlatform(page, 'Strava');
  await server.queueRide(user.session, 'strava', 'five_cells');

  await page.goto('/');
  await clickButton(page.getByRole('dialog'), 'Done');

  await expect.poll(() => listPaintedCellIds(page, user.color)).toEqual(expectedCellIds);
  await clickButton(page, 'My rides');
  await clickButton(page, /Five squares.*12 km/);
  await page.getByRole('button', { name: '5 squares', exact: true }).click();
  await expect(page.getByText(/^33U-/)).toHaveText(expectedCellIds);
});

test('check 5: a tie goes to the rider who reached the total first', async ({ openApp, createUser }) => {
  const first = await createUser({ displayName: 'Anna', color: '#ef4444' });
  const second = await createUser({ displayName: 'Ben' });
  // The later ride is imported first, so that import order would give the wrong owner.
  await second.uploadRide(buildShuttleRoute(NORTH_CELL_ID), { startedAt: new Date('2025-05-07T08:00:00Z') });
  await first.uploadRide(buildShuttleRoute(EAST_CELL_ID), { startedAt: new Date('2025-05-06T08:00:00Z') });
  const page = await openApp(second);
  await expect.poll(() => readCellColors(page, [CELL_ID])).toEqual([first.color]);

  const sheet = await tapCell(page, CELL_ID);

  await expect(sheet).toContainText('Anna owns this square');
  await expect(sheet.getByRole('listitem', { name: /^(Anna|You), 3 passes$/ })).toHaveCount(2);
});

test('check 7: Monday empties the weekly map and leaves the explored one', async ({
  openApp,
  user,
  server,
}) => {
  await user.uploadRide([CELL_ID, EAST_CELL_ID]);
  const page = await openApp(user);
  await expect.poll(() => listPaintedCellIds(page, user.color)).toEqual([CELL_ID, EAST_CELL_ID]);

  await server.setClock(new Date('2025-05-12T00:00:30+02:00'));
  await clickButton(page, 'Start the new week');

  await expect(page.getByText('Claim your first square this week')).toBeVisible();
  await expect.poll(() => listPaintedCellIds(page, user.color)).toEqual([]);
  await page.getByRole('radio', { name: 'My explored' }).click();
  await expect.poll(() => listPaintedCellIds(page, user.color)).toEqual([CELL_ID, EAST_CELL_ID]);
});

test('check 9: a private rider\'s cell shows "hidden rider" as its owner', async ({
  openApp,
  createUser,
  user,
}) => {
  const privateUser = await createUser({ displayName: 'Anna', color: '#ef4444', visibility: 'private' });
  await privateUser.uploadRide([CELL_ID, EAST_CELL_ID]);
  const page = await openApp(user);
  await expect(page.getByText('No rides yet')).toBeVisible();

  const sheet = await tapCell(page, CELL_ID);

  await expect(sheet).toContainText('hidden rider owns this square');
  await expect(sheet).not.toContainText('Anna');
  expect(await listPaintedCellIds(page, privateUser.color)).toEqual([]);
});

test.describe('in London, where two zones meet', () => {
  test('both grids are drawn', async ({ openApp, createUser }) => {
    const page = await openApp(await createUser({ cityName: 'London' }), '/?cellId=30U-708-5707');
    await expect.poll(() => listGridZones(page)).toEqual([30, 31]);
  });

  test('a ride across the meridian paints the clipped cell on each side', async ({ openApp, createUser }) => {
    const user = await createUser({ cityName: 'London' });
    await user.uploadRide(['30U-707-5707', { zone: 30, easting: 709.2, northing: 5707.5 }]);

    const page = await openApp(user);

    await expect
      .poll(() => listPaintedCellIds(page, user.color))
      .toEqual(['30U-707-5707', '30U-708-5707', '31U-291-5707', '31U-292-5707']);
    await expect(await tapCell(page, '31U-291-5707')).toContainText('You own this square');
  });
});

test('a past ride imported while the Map is covered is in view on return', async ({ openApp, user }) => {
  const cellIds = ['31S-470-4380', '31S-471-4380'];
  const page = await openApp(user);
  await clickButton(page, 'Link a source');
  await user.uploadRide(cellIds, { startedAt: new Date('2025-04-20T10:00:00Z'), isUnseen: true });

  await clickButton(page, 'Back');
  await clickButton(page.getByRole('dialog'), 'Done');

  await expect.poll(() => listPaintedCellIds(page, user.color)).toEqual(cellIds);
});

test('a cell in the list opens on the Map', async ({ openApp, user }) => {
  await user.uploadRide([CELL_ID, EAST_CELL_ID]);
  const page = await openApp(user);
  await page.getByRole('switch', { name: 'Highlight targets' }).click();
  await clickButton(page, 'List targets and squares');

  await clickButton(page, EAST_CELL_ID);

  await expect(page.getByRole('dialog', { name: `Square ${EAST_CELL_ID}` })).toContainText(
    'You own this square',
  );
});

test('the targets export as GPX', async ({ openApp, user }) => {
  await user.uploadRide([CELL_ID, EAST_CELL_ID]);
  const page = await openApp(user, '/targets');

  await clickButton(page, 'Export GPX');

  await expect
    .poll(() => page.evaluate(() => window.spokeland.ports.sharing.sharedTextFiles[0]?.content))
    .toContain('<gpx');
});
