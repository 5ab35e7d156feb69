import type { Page } from '@playwright/test';

import { clickButton } from '../support/clickButton';
import { createPack } from '../support/packs';
import { signUp } from '../support/signIn';
import { expect, test } from '../support/test';

async function confirmPackAction(page: Page, actionName: string, dialogTitle: string) {
  await clickButton(page, 'Pack options');
  await clickButton(page, actionName);
  await clickButton(page.getByLabel(dialogTitle), actionName);
}

test('a created pack opens, and Back leads to the list', async ({ openApp, user }) => {
  const page = await openApp(user, '/packs');
  await clickButton(page, 'Create a pack');
  await page.getByLabel('Pack name').fill('Canal Crew');

  await clickButton(page, 'Create pack');

  await expect(page.getByRole('heading', { name: 'Canal Crew' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Canal Crew 1 member Owner' })).toBeVisible();
});

test("a rider who types the code appears on the owner's open member list", async ({
  openApp,
  user,
  createUser,
}) => {
  const owner = await createUser();
  const pack = await createPack(owner);
  const ownerPage = await openApp(owner, `/pack/${pack.id}`);
  const page = await openApp(user, '/packs');
  await clickButton(page, 'Join with a code');
  await page.getByLabel('Invite code').fill(pack.inviteCode.toLowerCase());
  await clickButton(page, 'Continue');

  await clickButton(page, 'Join pack');

  await expect(page.getByRole('heading', { name: pack.name, exact: true })).toBeVisible();
  await expect(ownerPage.getByText(user.displayName)).toBeVisible();
});

test('an invite link survives sign-in and onboarding', async ({ openApp, user, server }) => {
  const pack = await createPack(user);
  const page = await openApp(null, `/join/${pack.inviteCode}`);

  await signUp(page, server, 'Newcomer');
  await clickButton(page, 'Skip for now');
  await clickButton(page, 'Join pack');

  await expect(page.getByRole('heading', { name: pack.name, exact: true })).toBeVisible();
});

test("a removed member's open pack screen says that the pack is gone", async ({
  openApp,
  user,
  createUser,
}) => {
  const member = await createUser();
  const pack = await createPack(user, [member]);
  const memberPage = await openApp(member, `/pack/${pack.id}`);
  await expect(memberPage.getByRole('heading', { name: pack.name })).toBeVisible();
  const page = await openApp(user, `/pack/${pack.id}`);

  await clickButton(page, `Remove ${member.displayName}`);
  await clickButton(page, 'Remove member');

  await expect(memberPage.getByText('This pack is gone')).toBeVisible();
});

test('the pack passes to the member when its owner leaves', async ({ openApp, user, createUser }) => {
  const member = await createUser();
  const pack = await createPack(user, [member]);
  const page = await openApp(user, `/pack/${pack.id}`);

  await confirmPackAction(page, 'Leave pack', 'Leave Canal Crew?');

  await expect(page.getByText('Better in a pack')).toBeVisible();
  await expect.poll(() => member.api.get('/packs')).toMatchObject([{ ownerId: member.id }]);
});

test('deleting a pack removes it for its members', async ({ openApp, user, createUser }) => {
  const member = await createUser();
  const pack = await createPack(user, [member]);
  const page = await openApp(user, `/pack/${pack.id}`);

  await confirmPackAction(page, 'Delete pack', 'Delete Canal Crew?');

  await expect.poll(() => member.api.get('/packs')).toEqual([]);
});
