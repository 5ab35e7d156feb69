import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { createPack } from '../support/packs';
import { expect, test } from '../support/test';

const LONGEST_PACK_NAME = 'Radsportgemeinschaft Wilmersdorf';

test("the demo rider's pack", async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser, '/packs');
  await expect(page.getByText('Canal Crew')).toBeVisible();
  await captureScreen(page, 'packs/list');

  await clickButton(page, 'Canal Crew');
  await expect(page.getByText('Spreeradler')).toBeVisible();
  await captureScreen(page, 'packs/detail');

  await clickButton(page, 'Pack options');
  await captureScreen(page, 'packs/menu');

  await clickButton(page, 'Leave pack');
  await captureScreen(page, 'packs/leave');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Pack options');
  await clickButton(page, 'Delete pack');
  await captureScreen(page, 'packs/delete');
});

test.describe('a new rider', () => {
  test.use({ isSeeded: false });

  test('creating a pack, online and offline', async ({ openApp, user }) => {
    const page = await openApp(user, '/packs');
    await expect(page.getByText('Better in a pack')).toBeVisible();
    await captureScreen(page, 'packs/list-empty');

    await clickButton(page, 'Create a pack');
    await clickButton(page, 'Create pack');
    await captureScreen(page, 'packs/create-invalid');

    await setDevice(page, { isAirplaneMode: true });
    await page.getByLabel('Pack name').fill(LONGEST_PACK_NAME);
    await clickButton(page, 'Create pack');
    await expect(page.getByText('Waiting to sync')).toBeVisible();
    await captureScreen(page, 'packs/list-pending');
  });

  test('joining a pack', async ({ openApp, user, createUser }) => {
    const pack = await createPack(user, [], LONGEST_PACK_NAME);
    const page = await openApp(await createUser({ visibility: 'packs' }), '/join-pack');
    await page.getByLabel('Invite code').fill('AAAA AAAA');
    await clickButton(page, 'Continue');
    await expect(page.getByText('No pack has that code')).toBeVisible();
    await captureScreen(page, 'packs/join-invalid');

    await page.goto(`/join/${pack.inviteCode}`);
    await expect(page.getByRole('button', { name: 'Join pack' })).toBeVisible();
    await captureScreen(page, 'packs/join-confirmation');

    await page.goto('/join/AAAAAAAA');
    await expect(page.getByText("That invite didn't work")).toBeVisible();
    await captureScreen(page, 'packs/invite-invalid');
  });

  test('managing a pack with the longest names', async ({ openApp, user, createUser }) => {
    const member = await createUser({ displayName: 'Wilhelmina Wolkenbrecher', color: '#f97316' });
    const pack = await createPack(user, [member], LONGEST_PACK_NAME);
    const page = await openApp(user, `/pack/${pack.id}`);
    await expect(page.getByText(member.displayName)).toBeVisible();
    await captureScreen(page, 'packs/detail-long-names');

    await setDevice(page, { isAirplaneMode: true });
    await clickButton(page, `Remove ${member.displayName}`);
    await captureScreen(page, 'packs/remove-member');

    await clickButton(page, 'Remove member');
    await captureScreen(page, 'packs/regenerate');

    await clickButton(page, 'Get a new invite code');
    await page.getByRole('heading', { name: pack.name }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'packs/detail-offline');
  });

  test('packs loading, failing and missing', async ({ openApp, user }) => {
    await captureQueryStates(await openApp(user, '/credits'), 'packs/list', '/packs', '/packs');

    const page = await openApp(user, '/pack/1');
    await expect(page.getByText('This pack is gone')).toBeVisible();
    await captureScreen(page, 'packs/detail-missing');
  });
});
