import { captureScreen } from '../support/captureScreen';
import { setDevice } from '../support/device';
import { createEmail, enterWrongCodes, pickCity, requestCode } from '../support/signIn';
import { expect, test } from '../support/test';

test.use({ isSeeded: false });

test('welcome', async ({ openApp }) => {
  const page = await openApp(null);
  const submitButton = page.getByRole('button', { name: 'Send me a code' });
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'auth/welcome');

  await setDevice(page, { isAirplaneMode: true });
  await page.getByLabel('E-mail address').fill('mara@example.com');
  await submitButton.click();
  await expect(page.getByText("Can't reach Spokeland.")).toBeVisible();
  await captureScreen(page, 'auth/welcome-offline');
});

test('code entry', async ({ openApp, server }) => {
  const page = await openApp(null);
  const code = await requestCode(page, server, createEmail());
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'auth/code');

  await page.getByLabel('6-digit code').clear();
  await enterWrongCodes(page, code, 1);
  await captureScreen(page, 'auth/code-wrong');

  await enterWrongCodes(page, code, 4);
  await expect(page.getByRole('heading', { name: 'Too many wrong codes' })).toBeVisible();
  await captureScreen(page, 'auth/code-locked');
});

test('launch without a cached profile', async ({ openApp, user }) => {
  const page = await openApp(user, '/', { isAirplaneMode: true });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'auth/launch-offline');
});

test('onboarding', async ({ openApp, server, createUser }) => {
  await createUser({ displayName: 'Cobbles' });
  const page = await openApp({ session: await server.createSession(createEmail()) });
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await expect(continueButton).toBeVisible();
  await captureScreen(page, 'auth/onboarding-empty');

  await page.getByLabel('Display name').fill('Cobbles');
  await continueButton.click();
  await expect(page.getByText('That name is taken.')).toBeVisible();
  await captureScreen(page, 'auth/onboarding-errors');

  await page.getByLabel('Display name').fill('Nightowl');
  await pickCity(page, 'Ber', /^Berlin/);
  await captureScreen(page, 'auth/onboarding-filled');

  await page.getByLabel('Home city').fill('Ber');
  await captureScreen(page, 'auth/onboarding-city-search');

  await pickCity(page, 'Berlin', /^Berlin/);
  await continueButton.click();
  await expect(page.getByRole('radio', { name: 'My packs' })).toBeVisible();
  await captureScreen(page, 'auth/onboarding-visibility');
});
