import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { createPack } from '../support/packs';
import { SHORT_ROUTE } from '../support/routes';
import { stubApiResponse } from '../support/stubApiResponse';
import { expect, test } from '../support/test';

test.use({ isSeeded: false });

test('unknown link', async ({ openApp, user }) => {
  const page = await openApp(user, '/no/such/screen');

  await expect(page.getByText('Off the map')).toBeVisible();
  await captureScreen(page, 'errors/not-found');
});

test('render error', async ({ openApp, user }) => {
  const page = await openApp(user, '/credits');
  await page.route('**/me/weeks*', (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/profile');

  await expect(page.getByText("This screen couldn't be shown.")).toBeVisible();
  await captureScreen(page, 'errors/crash');

  await page.unrouteAll();
  await clickButton(page, 'Back to the map');
  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('failed refresh above cached content', async ({ openApp, user }) => {
  const pack = await createPack(user);
  await user.uploadRide(SHORT_ROUTE);

  for (const [name, url, apiPath, cachedText] of [
    ['leaderboards', '/leaderboards', '/leaderboards', 'Top of the board'],
    ['packs', '/packs', '/packs', pack.name],
    ['pack', `/pack/${pack.id}`, `/packs/${pack.id}/members`, user.displayName],
    ['profile', '/profile', '/me', 'Max cluster'],
    ['rides', '/rides', '/rides', 'Test ride'],
  ]) {
    const page = await openApp(user, url);
    await expect(page.getByText(cachedText)).toBeVisible();
    await stubApiResponse(page, apiPath, 'failure');
    await page.reload();
    await expect(page.getByText("Couldn't refresh")).toBeVisible();
    await captureScreen(page, `errors/refresh-${name}`);
  }
});
