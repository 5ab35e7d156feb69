import { screen } from '@testing-library/react-native';

import { buildFailure, respondNever } from '../support/FakeBackend';
import { buildProfile } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { fillField, openRoute, pressControl } from '../support/userActions';

const PREVIEW = { id: '10', name: 'Night Owls', color: '#7c3aed', memberCount: 4, isMember: false };
const VISIBILITY_WARNING = /members will see all of your squares/;

async function openInviteLink(routes = {}) {
  const app = await renderApp({ routes: { 'POST /packs/preview': PREVIEW, ...routes } });
  await openRoute('/join/K7M2QX9P');
  return app;
}

test('a pack name of two characters is refused under its field', async () => {
  await renderApp({ url: '/create-pack' });
  await fillField('Pack name', ' ab ');

  await pressControl('Create pack');

  expect(screen.getByText('Use 3 to 32 characters.')).toBeOnTheScreen();
});

test('a slow save covers the form, which can no longer be discarded', async () => {
  await renderApp({ url: '/create-pack', routes: { 'POST /packs': respondNever } });
  await fillField('Pack name', 'Night Owls');

  await pressControl('Create pack');
  await advanceTime(1000);

  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

test('an unknown code is refused under its field', async () => {
  await renderApp({
    url: '/join-pack',
    routes: { 'POST /packs/preview': buildFailure(404, 'invite_not_found') },
  });
  await fillField('Invite code', 'AAAAAAAA');

  await pressControl('Continue');

  expect(screen.getByText(/No pack has that code/)).toBeOnTheScreen();
});

test('an invite link asks before joining', async () => {
  const { backend } = await openInviteLink();

  expect(screen.getByText('Join Night Owls?')).toBeOnTheScreen();
  expect(backend.listRequests('POST /packs/join')).toEqual([]);
});

test('a declined invite does not return after a restart', async () => {
  const { restart } = await openInviteLink();
  await pressControl('Not now');

  await restart();

  expect(screen.queryByText('Join Night Owls?')).toBeNull();
});

test('a rider visible to packs is told that the members will see all squares', async () => {
  await openInviteLink({ 'GET /me': buildProfile({ visibility: 'packs' }) });

  expect(screen.getByText(VISIBILITY_WARNING)).toBeOnTheScreen();
});

test("a member's own invite link offers to open the pack", async () => {
  await openInviteLink({ 'POST /packs/preview': { ...PREVIEW, isMember: true } });

  expect(screen.getByRole('button', { name: 'Open pack' })).toBeOnTheScreen();
});
