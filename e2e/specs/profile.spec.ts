import { clickButton } from '../support/clickButton';
import { enterCode, pickCity, requestCode } from '../support/signIn';
import { expect, test } from '../support/test';

const FIVE_CELL_ROUTE = ['33U-389-5819', '33U-393-5819'];
const NEXT_MONDAY = new Date('2025-05-12T06:00:00Z');

test('five explored squares raise the level', async ({ openApp, user }) => {
  const page = await openApp(user, '/profile');
  await expect(page.getByRole('heading', { name: 'Level 1' })).toBeVisible();

  await user.uploadRide(FIVE_CELL_ROUTE);

  await expect(page.getByRole('heading', { name: 'Level 2' })).toBeVisible();
});

test('a new name and colour are saved', async ({ openApp, user }) => {
  const page = await openApp(user, '/profile');
  await clickButton(page, 'Edit profile');
  await page.getByLabel('Display name').fill('Kettenblatt');
  await page.getByRole('radio', { name: 'Sky' }).click();
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Kettenblatt' })).toBeVisible();
  expect(await user.api.get('/me')).toMatchObject({ displayName: 'Kettenblatt', color: '#38bdf8' });
});

test('a new home city is saved', async ({ openApp, user }) => {
  const page = await openApp(user, '/profile');
  await clickButton(page, 'Home city');
  await pickCity(page, 'london', /United Kingdom/);
  await clickButton(page, 'Change home city');

  await expect(page.getByRole('button', { name: 'Home city London' })).toBeVisible();
});

test('a new visibility is saved', async ({ openApp, user }) => {
  const page = await openApp(user, '/profile');
  await clickButton(page, 'Who sees my squares');
  await page.getByRole('radio', { name: 'Only me' }).click();

  await expect.poll(() => user.api.get('/me')).toMatchObject({ visibility: 'private' });
});

test('signing out revokes the session', async ({ openApp, user }) => {
  const page = await openApp(user, '/profile');
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(() => expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 })).toPass();
});

test('a deleted account starts again from onboarding', async ({ openApp, user, server }) => {
  const page = await openApp(user, '/profile');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete for good');
  await enterCode(page, await requestCode(page, server, user.email));

  await expect(page.getByLabel('Display name')).toHaveValue('');
});

test('the reset brings a recap of the week, which is marked as seen', async ({ openApp, user, server }) => {
  await user.uploadRide(FIVE_CELL_ROUTE);
  const page = await openApp(user, '/profile');
  await expect(page.getByRole('button', { name: 'This week: 5 squares' })).toBeVisible();

  await server.setClock(NEXT_MONDAY);
  await expect(page.getByRole('dialog')).toContainText(/5\s*squares were yours/);
  await clickButton(page, 'Start the new week');

  await expect.poll(() => user.api.get('/me')).toMatchObject({ lastRecapWeekKey: '2025-W19' });
});
