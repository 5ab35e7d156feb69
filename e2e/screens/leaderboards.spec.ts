import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { setDevice } from '../support/device';
import { createPack, setDefaultPack } from '../support/packs';
import { buildLoopRoute } from '../support/routes';
import { expect, test } from '../support/test';

test('leaderboards of the demo city', async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser, '/leaderboards');
  await expect(page.getByText('You', { exact: true })).toBeVisible();
  await captureScreen(page, 'leaderboards/individual');

  await page.getByRole('radio', { name: 'Pack' }).click();
  await page.getByRole('radio', { name: 'All-time' }).click();
  await expect(page.getByText('Havel Rollers')).toBeVisible();
  await captureScreen(page, 'leaderboards/packs');

  await setDevice(page, { isAirplaneMode: true });
  await captureScreen(page, 'leaderboards/offline');
});

test.describe('a new city', () => {
  test.use({ isSeeded: false });

  test('leaderboard without rows, then with one', async ({ openApp, createUser }) => {
    const user = await createUser({
      displayName: 'Wilhelmina Wolkenbrecher',
      cityName: 'Brandenburg an der Havel',
    });
    const page = await openApp(user, '/leaderboards');
    await expect(page.getByText('No riders here yet this week.')).toBeVisible();
    await captureScreen(page, 'leaderboards/empty');

    await setDefaultPack(user, await createPack(user, [], 'Radsportgemeinschaft Wilmersdorf'));
    await createPack(user);
    await user.uploadRide(buildLoopRoute(3));
    await page.getByRole('radio', { name: 'Pack' }).click();
    await expect(page.getByText('Top of the board')).toBeVisible();
    await captureScreen(page, 'leaderboards/long-names');
  });

  test('leaderboard loading and failing', async ({ openApp, user }) => {
    const page = await openApp(user, '/credits');
    await captureQueryStates(page, 'leaderboards/individual', '/leaderboards', '/leaderboards');
  });
});
