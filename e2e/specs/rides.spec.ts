import { subDays } from 'date-fns';

import { listPaintedCellIds, readCellColors } from '../support/map';
import { createPack } from '../support/packs';
import { buildLoopRoute, SHORT_ROUTE } from '../support/routes';
import { expect, test } from '../support/test';

test('check 6: a 4 km² loop that ends 150 m from its start claims its inside and counts a ring', async ({
  openApp,
  rider,
}) => {
  const page = await openApp(rider, '/profile');
  await expect(page.getByRole('group', { name: '0 rings' })).toBeVisible();

  const rideId = await rider.uploadRide(buildLoopRoute(2, 0.15));

  await expect(page.getByRole('group', { name: '1 ring' })).toBeVisible();
  await page.goto(`/rides/${rideId}`);
  await expect(page.getByText('4 km² enclosed, 1 square claimed inside')).toBeVisible();
  await page.getByRole('button', { name: '9 squares' }).click();
  await expect(page.getByRole('button', { name: 'Inside the ring' })).toContainText('33U-390-5818');
});

test('check 8: the first assignment asks for the disclosure, then paints the pack map', async ({
  openApp,
  rider,
  createRider,
}) => {
  const pack = await createPack(await createRider(), [rider]);
  const page = await openApp(rider, `/rides/${await rider.uploadRide(SHORT_ROUTE)}`);

  await page.getByRole('button', { name: 'Add to a pack' }).click();
  await page.getByRole('radio', { name: pack.name }).click();
  await expect(page.getByText("This ride's squares will appear on the pack's map")).toBeVisible();
  await page.getByRole('button', { name: 'Add to pack map' }).click();

  await expect(page.getByText(`Counts for ${pack.name}`)).toBeVisible();
  await page.goto(`/pack/${pack.id}`);
  await page.getByRole('button', { name: 'Open pack map' }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect.poll(() => listPaintedCellIds(page, pack.color)).toEqual(SHORT_ROUTE);
});

test('hiding a ride takes its squares off the map', async ({ openApp, rider }) => {
  await rider.uploadRide(SHORT_ROUTE, { title: 'Commute' });
  const page = await openApp(rider);
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([rider.color, rider.color]);
  await page.getByRole('button', { name: 'My rides' }).click();
  await page.getByRole('button', { name: 'Commute' }).click();

  await page.getByRole('switch', { name: 'Hide this ride' }).click();

  await page.getByRole('button', { name: 'Ride options' }).click();
  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([undefined, undefined]);
});

test('a deleted ride leaves the list', async ({ openApp, rider }) => {
  await rider.uploadRide(SHORT_ROUTE, { title: 'Commute' });
  const page = await openApp(rider, '/rides');
  await page.getByRole('button', { name: 'Commute' }).click();
  await page.getByRole('button', { name: 'Ride options' }).click();
  await page.getByRole('button', { name: 'Delete ride' }).click();

  await page.getByLabel('Delete this ride?').getByRole('button', { name: 'Delete ride' }).click();

  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
});

test("the ride result's pack picker assigns the ride", async ({ openApp, rider }) => {
  const pack = await createPack(rider);
  const page = await openApp(rider, '/rides');
  await rider.uploadRide(SHORT_ROUTE, { title: 'Commute', isUnseen: true });

  await page.getByRole('radio', { name: pack.name }).click();
  await page.getByRole('button', { name: 'Add to pack map' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect.poll(async () => (await rider.api.get('/rides')).items[0].packId).toBe(pack.id);
});

test("a past week's ride opens the explored map on its squares", async ({ openApp, rider, server }) => {
  const page = await openApp(rider);

  await rider.uploadRide(SHORT_ROUTE, { startedAt: subDays(await server.getClock(), 30), isUnseen: true });

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('radio', { name: 'My explored' })).toBeChecked();
  await expect.poll(() => listPaintedCellIds(page, rider.color)).toEqual(SHORT_ROUTE);
});
