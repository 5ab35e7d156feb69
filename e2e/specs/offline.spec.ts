import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { readCellColors } from '../support/map';
import { SHORT_ROUTE } from '../support/routes';
import { expect, test } from '../support/test';
import type { TestUser } from '../support/users';

const OFFLINE_BAR = 'Offline, showing last sync';

async function listPackNames(user: TestUser) {
  return (await user.api.get('/packs')).map((pack) => pack.name);
}

test('check 11: airplane mode shows the cached cells and the offline bar', async ({ openApp, user }) => {
  await user.uploadRide(SHORT_ROUTE);
  const page = await openApp(user);
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([user.color, user.color]);

  await setDevice(page, { isAirplaneMode: true });
  await page.reload();

  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
  await expect.poll(() => readCellColors(page, SHORT_ROUTE)).toEqual([user.color, user.color]);
});

test('check 11: a pack rename is queued, and applies once back online', async ({ openApp, user }) => {
  const pack = await user.api.post('/packs', { body: { name: 'Night Owls', color: '#7c3aed' } });
  const page = await openApp(user, `/pack/${pack.id}`);
  await clickButton(page, 'Pack options');
  await setDevice(page, { isAirplaneMode: true });

  await clickButton(page, 'Rename or change colour');
  await page.getByRole('textbox', { name: 'Pack name' }).fill('Early Birds');
  await clickButton(page, 'Save');
  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Early Birds' })).toBeVisible();
  expect(await listPackNames(user)).toEqual(['Night Owls']);

  await setDevice(page, { isAirplaneMode: false });

  await expect.poll(() => listPackNames(user)).toEqual(['Early Birds']);
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
});

test('a pack is created once when the response is lost after the server applied it', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, '/create-pack');
  let attemptCount = 0;
  await page.route('**/packs', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    attemptCount += 1;
    return attemptCount === 1 ? route.abort() : route.fulfill({ response });
  });

  await page.getByRole('textbox', { name: 'Pack name' }).fill('Night Owls');
  await clickButton(page, 'Create pack');

  await expect.poll(() => attemptCount).toBe(2);
  expect(await listPackNames(user)).toEqual(['Night Owls']);
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  await expect(page.getByText('Night Owls')).toHaveCount(1);
});
