import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/navigation/TabBar';
import { NETWORK_FAILURE } from '../support/FakeBackend';
import { TEST_SESSION } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl, signIn, signOut } from '../support/userActions';

async function openDeletionDialog(response) {
  const app = await renderApp({ url: '/profile', routes: { 'DELETE /me': response } });
  await pressControl('Delete account');
  return app;
}

test('signing in after signing out opens the Map', async () => {
  const { backend } = await renderApp({ url: '/profile' });
  await signOut();
  await signIn(backend, TEST_SESSION);

  expect(screen.getByRole(TAB_ROLE, { name: 'Map' })).toBeSelected();
});

test('signing out returns to Welcome', async () => {
  await renderApp({ url: '/profile' });
  await signOut();

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('the sign-out dialog counts unsynced changes', async () => {
  const { setDevice } = await renderApp({ url: '/profile' });
  await setDevice({ isAirplaneMode: true });
  await pressControl('When a square is taken', 'switch');
  await pressControl('Sign out');

  expect(screen.getByText(/1 change hasn't synced/)).toBeOnTheScreen();
});

test('a confirmed deletion deletes the account and returns to Welcome', async () => {
  const { backend } = await openDeletionDialog(undefined);
  await pressControl('Delete for good');

  expect(backend.listRequests('DELETE /me')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('a cancelled deletion sends nothing', async () => {
  const { backend } = await openDeletionDialog(undefined);
  await pressControl('Cancel');

  expect(backend.listRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion shows the reason in the dialog', async () => {
  await openDeletionDialog(NETWORK_FAILURE);
  await pressControl('Delete for good');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Spokeland/);
});
