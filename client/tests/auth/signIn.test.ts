import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/navigation/TabBar';
import { buildFailure, NETWORK_FAILURE } from '../support/FakeBackend';
import { TEST_SESSION } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

async function submitEmail(email, routes = {}) {
  const app = await renderApp({
    session: null,
    routes: { 'POST /auth/code': undefined, 'POST /auth/verify': TEST_SESSION, ...routes },
  });
  await fillField('E-mail address', email);
  await pressControl('Send me a code');
  return app;
}

async function submitCode(response) {
  const app = await submitEmail('mara@example.com', { 'POST /auth/verify': response });
  await fillField('6-digit code', '482 913');
  return app;
}

describe('Welcome', () => {
  test('requests a code for the trimmed address', async () => {
    const { backend } = await submitEmail(' mara+bike@example.com ');

    expect(backend.listRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'mara+bike@example.com' } },
    ]);
    expect(screen.getByText('mara+bike@example.com')).toBeOnTheScreen();
  });

  test('rejects an incomplete address without a request', async () => {
    const { backend } = await submitEmail('mara@example');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
    expect(backend.listRequests('POST /auth/code')).toEqual([]);
  });

  test('keeps the address when the mail cannot be sent', async () => {
    await submitEmail('mara@example.com', { 'POST /auth/code': buildFailure(503, 'mail_unavailable') });

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't send the e-mail/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mara@example.com');
  });
});

describe('code entry', () => {
  test('signs in as soon as the code is complete', async () => {
    const { backend } = await submitCode(TEST_SESSION);

    expect(backend.listRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'mara@example.com', code: '482913' } },
    ]);
    expect(screen.getByRole(TAB_ROLE, { name: 'Map' })).toBeSelected();
  });

  test('asks for the missing digits', async () => {
    await submitEmail('mara@example.com');
    await fillField('6-digit code', '482');
    await pressControl('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  });

  test('clears a wrong code', async () => {
    await submitCode(buildFailure(400, 'wrong_code'));

    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn't right/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code after a network failure', async () => {
    await submitCode(NETWORK_FAILURE);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
  });

  test('offers a new code at once when the code has expired', async () => {
    await submitCode(buildFailure(400, 'expired_code'));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('resends a code only after the countdown', async () => {
    const { backend } = await submitEmail('mara@example.com');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(31_000);
    await pressControl('Send a new code');

    expect(backend.listRequests('POST /auth/code')).toHaveLength(2);
  });

  test('shows how long a lock lasts', async () => {
    await submitCode(buildFailure(429, 'locked', { retryAfterS: 900 }));

    expect(screen.getByText(/Try again in 15:00/)).toBeOnTheScreen();
  });

  test('shows the field again when a lock ends', async () => {
    await submitCode(buildFailure(429, 'locked', { retryAfterS: 5 }));
    await advanceTime(6000);

    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });
});
