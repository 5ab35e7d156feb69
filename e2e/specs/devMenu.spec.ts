import type { Page } from '@playwright/test';

import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/test';

const WITH_DEV_MENU = { hasDevMenu: true };

async function pressMenuRow(page: Page, name: string) {
  await clickButton(page, 'Dev menu');
  await clickButton(page, name);
}

test('the dev menu shows the last mailed code', async ({ openApp, server }) => {
  await server.createApiClient().post('/auth/code', { body: { email: 'new@example.com' } });
  const lastCode = await server.findLastCode('new@example.com');
  const page = await openApp(null, '/', WITH_DEV_MENU);

  await clickButton(page, 'Dev menu');

  await expect(page.getByText(String(lastCode?.code))).toBeVisible();
});

test('the dev menu queues a ride on a linked source and syncs it', async ({ openApp, user }) => {
  const path = { source: 'garmin' } as const;
  const { url } = await user.api.post('/sources/{source}/authorization', { path });
  const state = new URL(url).searchParams.get('state') ?? '';
  await user.api.put('/sources/{source}/link', { path, body: { code: 'code', state } });
  const page = await openApp(user, '/profile', WITH_DEV_MENU);

  await pressMenuRow(page, 'Queue a ride over 5 squares');

  await expect.poll(async () => (await user.api.get('/me')).stats.distinctCells).toBe(5);
});

test('the dev menu moves the clock into the next week', async ({ openApp, user }) => {
  const page = await openApp(user, '/', WITH_DEV_MENU);

  await pressMenuRow(page, "Move past Monday's reset");

  await expect(page.getByText('Resets Monday in 6d 23h')).toBeVisible();
});

test.describe('with the demo city', () => {
  test.use({ isSeeded: true });

  test('one tap signs in as a demo rider, and the menu switches to another', async ({ openApp, server }) => {
    const [firstUser, secondUser] = await server.listDemoUsers();
    const page = await openApp(null, '/', WITH_DEV_MENU);
    await clickButton(page, `Demo: ride as ${firstUser.displayName}`);
    await expect(page.getByText('Resets Monday in')).toBeVisible();

    const profileResponse = page.waitForResponse('**/auth/verify').then(() => page.waitForResponse('**/me'));
    await pressMenuRow(page, secondUser.displayName);

    expect(await (await profileResponse).json()).toMatchObject({ email: secondUser.email });
    await expect(page.getByText('Resets Monday in')).toBeVisible();
  });
});
