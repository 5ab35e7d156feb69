import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { SESSION_KEY } from '../../src/store/sessionStorage';
import { buildFailure, NETWORK_FAILURE, respondNever } from '../support/FakeBackend';
import { buildProfile } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { openRoute, pressControl, signIn, signOut } from '../support/userActions';

const NEXT_SESSION = { token: 'token-2', userId: '2' };

test('a 401 returns to sign-in', async () => {
  await renderApp({ url: '/profile', routes: { 'GET /me/weeks': buildFailure(401, 'unauthenticated') } });

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('an unreadable stored session counts as signed out', async () => {
  const { ports, restart } = await renderApp({ url: '/profile' });
  await ports.secureStorage.setItem(SESSION_KEY, '{"token');

  await restart();

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  const { backend } = await renderApp({ url: '/profile' });

  await signOut();

  expect(backend.listRequests('DELETE /auth/session')).toMatchObject([
    { headers: { Authorization: 'Bearer token-1' } },
  ]);
});

test('signing out leaves nothing in storage', async () => {
  await renderApp({ url: '/profile' });
  await pressControl(/Sunday evening reminder/, 'switch');

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deleting the account also removes its unsent edits', async () => {
  await renderApp({ url: '/profile', routes: { 'PATCH /me': NETWORK_FAILURE, 'DELETE /me': undefined } });
  await pressControl(/Sunday evening reminder/, 'switch');

  await pressControl('Delete account');
  await pressControl('Delete for good');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("the next rider never sees the previous rider's profile", async () => {
  const { backend } = await renderApp({ url: '/profile' });
  expect(screen.getByText('Mara')).toBeOnTheScreen();
  await signOut();

  backend.setRoute('GET /me', respondNever);
  await signIn(backend, NEXT_SESSION);

  expect(screen.queryByText('Mara', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText('Profile')).toBeNull();
});

test("a late 401 for the previous session does not end the next rider's", async () => {
  const respondLate = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, buildFailure(401, 'unauthenticated')));
  const { backend } = await renderApp({ url: '/profile', routes: { 'DELETE /auth/session': respondLate } });
  await signOut();
  backend.setRoute('GET /me', buildProfile({ id: '2', displayName: 'Jonas' }));
  await signIn(backend, NEXT_SESSION);

  await advanceTime(5000);
  await openRoute('/profile');

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
});
