import { addDays } from 'date-fns';

import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { pickCity } from '../support/signIn';
import { stubApiResponse } from '../support/stubApiResponse';
import { expect, test } from '../support/test';

const STATISTICS_URL = /\/me\/(weeks|explorer)/;

test('profile', async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser, '/profile', { isNotificationsDenied: true });
  await expect(page.getByRole('button', { name: 'This week' })).toBeVisible();
  await captureScreen(page, 'profile/filled');

  await clickButton(page, 'Sign out');
  await captureScreen(page, 'profile/sign-out');

  await clickButton(page, 'Cancel');
  await captureScreen(page, 'profile/notifications-denied');

  await clickButton(page, 'Delete account');
  await captureScreen(page, 'profile/delete-account');
});

test.describe('a new rider', () => {
  test.use({ isSeeded: false });

  test('profile without rides, online and offline', async ({ openApp, createUser }) => {
    const user = await createUser({ displayName: 'Wilhelmina Wolkenbrecher', color: '#7c3aed' });
    const page = await openApp(user, '/profile');
    await expect(page.getByRole('button', { name: 'Add rides' })).toBeVisible();
    await captureScreen(page, 'profile/empty');

    await setDevice(page, { isAirplaneMode: true });
    await clickButton(page, 'Who sees my squares');
    await page.getByRole('radio', { name: 'Only me' }).click();
    await captureScreen(page, 'profile/visibility-offline');

    await clickButton(page, 'Close');
    await captureScreen(page, 'profile/offline');
  });

  test('profile loading and failing', async ({ openApp, user }) => {
    const page = await openApp(user, '/credits');
    await page.route(STATISTICS_URL, () => undefined);
    await page.goto('/profile');
    await expect(page.getByRole('heading', { name: 'Level 1' })).toBeVisible();
    await captureScreen(page, 'profile/loading');

    await page.route(STATISTICS_URL, (route) => route.abort());
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(2);
    await captureScreen(page, 'profile/error');
  });

  test('edit profile', async ({ openApp, user }) => {
    const page = await openApp(user, '/profile');
    await clickButton(page, 'Edit profile');
    await page.getByLabel('Display name').fill('Wilhelmina Wolkenbrecher');
    await captureScreen(page, 'profile/edit');

    await clickButton(page, 'Close');
    await captureScreen(page, 'profile/edit-discard');

    await clickButton(page, 'Keep editing');
    await stubApiResponse(page, '/me', 'pending');
    await clickButton(page, 'Save');
    await expect(page.getByText('Saving…')).toBeVisible();
    await captureScreen(page, 'profile/edit-saving');
  });

  test('home city', async ({ openApp, user }) => {
    const page = await openApp(user, '/home-city');
    await page.getByLabel('New home city').fill('Xyzzy');
    await expect(page.getByText('No city starts with')).toBeVisible();
    await captureScreen(page, 'profile/home-city-empty');

    await page.getByLabel('New home city').fill('San');
    await captureScreen(page, 'profile/home-city');

    await pickCity(page, 'San Fran', /^San Francisco/);
    await captureScreen(page, 'profile/home-city-confirm');
  });

  for (const name of ['how-it-works', 'credits']) {
    test(name, async ({ openApp, user }) => {
      const page = await openApp(user, `/${name}`);
      await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
      await captureScreen(page, `profile/${name}`);
    });
  }

  test('weekly recap', async ({ openApp, user, server }) => {
    for (const lastCellId of ['33U-399-5819', '33U-403-5819']) {
      await user.uploadRide(['33U-380-5819', lastCellId]);
      await server.setClock(addDays(await server.getClock(), 7));
    }
    const page = await openApp(user, '/profile');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'profile/recap');
  });
});
