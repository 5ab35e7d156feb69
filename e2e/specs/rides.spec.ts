import { subDays } from 'date-fns';

import { clickButton } from '../support/clickButton';
import { listPaintedCellIds, readCellColors } from '../support/map';
import { createPack } from '../support/packs';
import { buildLoopRoute, SHORT_ROUTE } from '../support/routes';
import { expect, test } from '../support/test';

test('check 6: a 4 km² loop that ends 150 m from its start claims its inside and counts a ring', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, '/profile');
  await expect(page.getByRole('group', { name: '0 rings' })).toBeVisible();

  const rideId = await user.uploadRide(buildLoopRoute(2, 0.15));

  await expect(page.getByRole('group', { name: '1 ring' })).toBeVisible();
  await page.goto(`/rides/${rideId}`);
  await expect(page.getByText('4 km² enclosed, 1 square claimed inside')).toBeVisible();
  await clickButton(page, '9 squares');
  await expect(page.getByRole('button', { name: 'Inside the ring' })).toContainText('33U-390-5818');
});

test('check 8: the first assignment asks for the disclosure, then paints the pack map', async ({
  openApp,
  user,
  createUser,
}) => {
  const pack = await createPack(await createUser(), [user]);
  const page = await openApp(user, `/rides/${await user.uploadRide(SHORT_ROUTE)}`);

  await clickButton(page, 'Add to a pack');
  await page.getByRole('radio', { name: pack.name }).click();
  await expect(page.getByText("This ride's squares will appear on the pack's map")).toBeVisible();
  await clickButton(page, 'Add to pack map');

  await expect(page.getByText(`Counts for ${pack.name}`)).toBeVisible();
  await page.goto(`/pack/${pack.id}`);
  await clickButton(page, 'Open pack map');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect.poll(() => listPaintedCellIds(page, pack.color)).toEqual(SHORT_ROUTE);
});

test('hiding a ride takes its squares off the map', async ({ openApp, user }) => {
  await user.uploadRide(SHORT_ROUTE, { title: 'Commute' });
  const page = await openApp(user);
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([user.color, user.color]);
  await clickButton(page, 'My rides');
  await clickButton(page, 'Commute');

  await page.getByRole('switch', { name: 'Hide this ride' }).click();

  await clickButton(page, 'Ride options');
  await clickButton(page, 'Show on the map');
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([undefined, undefined]);
});

test('a deleted ride leaves the list', async ({ openApp, user }) => {
  await user.uploadRide(SHORT_ROUTE, { title: 'Commute' });
  const page = await openApp(user, '/rides');
  await clickButton(page, 'Commute');
  await clickButton(page, 'Ride options');
  await clickButton(page, 'Delete ride');

  await clickButton(page.getByLabel('Delete this ride?'), 'Delete ride');

  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
});

test("the ride result's pack picker assigns the ride", async ({ openApp, user }) => {
  const pack = await createPack(user);
  const page = await openApp(user, '/rides');
  await user.uploadRide(SHORT_ROUTE, { title: 'Commute', isUnseen: true });

  await page.getByRole('radio', { name: pack.name }).click();
  await clickButton(page, 'Add to pack map');
  await clickButton(page, 'Done');

  await expect.poll(async () => (await user.api.get('/rides')).items[0].packId).toBe(pack.id);
});

test("a past week's ride opens the explored map on its squares", async ({ openApp, user, server }) => {
  const page = await openApp(user);

  await user.uploadRide(SHORT_ROUTE, { startedAt: subDays(await server.getClock(), 30), isUnseen: true });

  await clickButton(page, 'Done');
  await expect(page.getByRole('radio', { name: 'My explored' })).toBeChecked();
  await expect.poll(() => listPaintedCellIds(page, user.color)).toEqual(SHORT_ROUTE);
});
