import { readCellColors } from '../support/map';
import { SHORT_ROUTE } from '../support/routes';
import { expect, test } from '../support/test';
import type { TestUser } from '../support/users';

async function uploadRides(user: TestUser, rideCount: number) {
  for (let index = 0; index < rideCount; index += 1) await user.uploadRide(SHORT_ROUTE);
}

test('check 4: a rival who overtakes takes the cell on both maps, and its owner is notified', async ({
  openApp,
  user,
  createUser,
  server,
}) => {
  const rival = await createUser({ displayName: 'Cobbles', color: '#d946ef' });
  await uploadRides(user, 3);
  await uploadRides(rival, 2);
  const page = await openApp(user);
  const rivalPage = await openApp(rival);
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([user.color, user.color]);
  await expect.poll(() => readCellColors(rivalPage, SHORT_ROUTE)).toEqual([user.color, user.color]);

  await uploadRides(rival, 2);

  await expect(page.getByRole('alert')).toContainText('Your cell was taken');
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([rival.color, rival.color]);
  await expect.poll(() => readCellColors(rivalPage, SHORT_ROUTE)).toEqual([rival.color, rival.color]);
  expect(await server.listSentNotifications()).toHaveLength(1);
});

test("an open leaderboard shows another rider's new ride", async ({ openApp, user, createUser }) => {
  const rival = await createUser({ displayName: 'Cobbles' });
  const page = await openApp(user, '/leaderboards');
  await expect(page.getByText('No riders here yet this week.')).toBeVisible();

  await rival.uploadRide(SHORT_ROUTE);

  await expect(page.getByRole('group', { name: 'Rank 1, Cobbles, 2 squares' })).toBeVisible();
});
