import { captureScreen } from '../support/captureScreen';
import { setDevice } from '../support/device';
import { expect, test } from '../support/test';

test.use({ isSeeded: false });

test('a queued edit and its refusal', async ({ openApp, user }) => {
  const page = await openApp(user, '/profile');
  await expect(page.getByText('Your first ride starts this chart.')).toBeVisible();
  await setDevice(page, { isAirplaneMode: true });
  await page.getByRole('switch', { name: 'When a square is taken' }).click();

  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(page, 'offline/waiting');

  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH'
      ? route.fulfill({ status: 409, json: { code: 'name_taken', message: '' } })
      : route.continue(),
  );
  await setDevice(page, { isAirplaneMode: false });
  await expect(page.getByText("Your profile change wasn't saved")).toBeVisible();
  await captureScreen(page, 'offline/refusal');
});
