import { readCellColors } from '../support/map';
import type { Rider } from '../support/riders';
import { SHORT_ROUTE } from '../support/routes';
import { expect, test } from '../support/test';

async function uploadRides(rider: Rider, rideCount: number) {
  for (let index = 0; index < rideCount; index += 1) await rider.uploadRide(SHORT_ROUTE);
}

test('check 4: a rival who overtakes takes the cell on both maps, and its owner is notified', async ({
  openApp,
  rider,
  createRider,
  server,
}) => {
  const rival = await createRider({ displayName: 'Cobbles', color: '#d946ef' });
  await uploadRides(rider, 3);
  await uploadRides(rival, 2);
  const page = await openApp(rider);
  const rivalPage = await openApp(rival);
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([rider.color, rider.color]);
  await expect.poll(() => readCellColors(rivalPage, SHORT_ROUTE)).toEqual([rider.color, rider.color]);

  await uploadRides(rival, 2);

  await expect(page.getByRole('alert')).toContainText('Your cell was taken');
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([rival.color, rival.color]);
  await expect.poll(() => readCellColors(rivalPage, SHORT_ROUTE)).toEqual([rival.color, rival.color]);
  expect(await server.listSentNotifications()).toHaveLength(1);
});

test("an open leaderboard shows another rider's new ride", async ({ openApp, rider, createRider }) => {
  const rival = await createRider({ displayName: 'Cobbles' });
  const page = await openApp(rider, '/leaderboards');
  await expect(page.getByText('No riders here yet this week.')).toBeVisible();

  await rival.uploadRide(SHORT_ROUTE);

  await expect(page.getByRole('group', { name: 'Rank 1, Cobbles, 2 squares' })).toBeVisible();
});
