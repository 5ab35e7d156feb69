import { fireEvent, screen, within } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../support/FakeBackend';
import { TEST_SESSION } from '../support/fixtures';
import { fillField, pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

async function openDeletionDialog(response) {
  const app = await renderApp({ url: '/profile', routes: { 'DELETE /me': response } });
  await pressControl('Delete account');
  return app;
}

async function signOut() {
  await pressControl('Sign out');
  fireEvent.press(within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }));
  await advanceTime();
}

test('signing in after signing out opens the Map', async () => {
  await renderApp({
    url: '/profile',
    routes: { 'POST /auth/code': undefined, 'POST /auth/verify': TEST_SESSION },
  });
  await signOut();
  await fillField('E-mail address', 'mara@example.com');
  await pressControl('Send me a code');
  await fillField('6-digit code', '482913');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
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

test('the credits name the city data and its licence', async () => {
  await renderApp({ url: '/profile' });
  await pressControl('Credits');

  expect(screen.getByRole('button', { name: 'GeoNames' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'CC BY 4.0' })).toBeOnTheScreen();
});
