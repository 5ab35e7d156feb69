import { addMinutes } from 'date-fns';

import { clickButton } from '../support/clickButton';
import { createEmail, enterCode, enterWrongCodes, pickCity, requestCode } from '../support/signIn';
import { expect, test } from '../support/test';

test('a new rider signs in and completes onboarding', async ({ openApp, server }) => {
  const email = createEmail();
  const page = await openApp(null);
  await enterCode(page, await requestCode(page, server, email));

  await page.getByLabel('Display name').fill('Nightowl');
  await page.getByRole('radio', { name: 'Violet' }).click();
  await pickCity(page, 'zurich', /Switzerland/);
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'My packs' }).click();
  await clickButton(page, 'Continue');

  await expect(page).toHaveURL('/onboarding/sources');
  const api = server.createApiClient(await server.createSession(email));
  expect(await api.get('/me')).toMatchObject({
    displayName: 'Nightowl',
    color: '#7c3aed',
    visibility: 'packs',
    homeCity: { timeZone: 'Europe/Zurich' },
  });
});

test('a returning rider lands on the Map, whatever the letter case of the address', async ({
  openApp,
  server,
  user,
}) => {
  const page = await openApp(null);
  await enterCode(page, await requestCode(page, server, user.email.toUpperCase()));

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('five wrong codes lock the address', async ({ openApp, server }) => {
  const page = await openApp(null);
  await enterWrongCodes(page, await requestCode(page, server, createEmail()), 5);

  await expect(page.getByRole('heading', { name: 'Too many wrong codes' })).toBeVisible();
});

test('a new code replaces an expired one', async ({ openApp, server }) => {
  const page = await openApp(null);
  const expiredCode = await requestCode(page, server, createEmail());
  await server.setClock(addMinutes(await server.getClock(), 11));
  await enterCode(page, expiredCode);
  await expect(page.getByText('That code has expired.')).toBeVisible();

  await clickButton(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, (await server.findLastCode())!.code);

  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
});
