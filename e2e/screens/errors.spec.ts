import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test.use({ isSeeded: false });

test('unknown link', async ({ openApp, rider }) => {
  const page = await openApp(rider, '/no/such/screen');

  await expect(page.getByText('Off the map')).toBeVisible();
  await captureScreen(page, 'errors/not-found');
});

test('render error', async ({ openApp, rider }) => {
  const page = await openApp(rider, '/credits');
  await page.route('**/me/weeks*', (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/profile');

  await expect(page.getByText("This screen couldn't be shown.")).toBeVisible();
  await captureScreen(page, 'errors/crash');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Back to the map' }).click();
  await expect(page.getByText('No rides yet')).toBeVisible();
});
