import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { listStorageKeys } from '../../src/store/userStorage';
import { buildFailure, NETWORK_FAILURE, respondNever } from '../support/FakeBackend';
import { buildProfile, TEST_SESSION } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl, signIn, signOut } from '../support/userActions';

const MAX_BACKOFF_MS = 30_000;

/** Opens the privacy setting, which starts as "Everyone", over a backend that stores it. */
async function renderPrivacyScreen() {
  let profile = buildProfile();
  return renderApp({
    url: '/visibility',
    routes: { 'GET /me': () => profile, 'PATCH /me': ({ body }) => (profile = { ...profile, ...body }) },
  });
}

async function queuePrivacyEditOffline() {
  const app = await renderPrivacyScreen();
  await app.setDevice({ isAirplaneMode: true });
  await pressControl(/Only me/, 'radio');
  return app;
}

const getCheckedOption = () => screen.getByRole('radio', { checked: true });
const listSentBodies = (backend) => backend.listRequests('PATCH /me').map((request) => request.body);

test('an edit made offline shows at once, as waiting to sync', async () => {
  await queuePrivacyEditOffline();

  expect(getCheckedOption()).toHaveTextContent(/Only me/);
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('an edit on its first attempt is not shown as waiting', async () => {
  const { backend } = await renderPrivacyScreen();
  backend.setRoute('PATCH /me', respondNever);

  await pressControl(/Only me/, 'radio');

  expect(getCheckedOption()).toHaveTextContent(/Only me/);
  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

test('a queued edit still shows after an offline restart', async () => {
  const { restart } = await queuePrivacyEditOffline();

  await restart();

  expect(getCheckedOption()).toHaveTextContent(/Only me/);
});

test('edits queued before a restart replay in order, once each', async () => {
  const { backend, restart, setDevice } = await queuePrivacyEditOffline();
  await pressControl(/My packs/, 'radio');
  await restart();

  await setDevice({ isAirplaneMode: false });
  await advanceTime(MAX_BACKOFF_MS);
  await restart();

  expect(listSentBodies(backend)).toEqual([{ visibility: 'private' }, { visibility: 'packs' }]);
  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

test.each([
  ['the response is lost', NETWORK_FAILURE, () => advanceTime(MAX_BACKOFF_MS)],
  ['the app quits before the response', respondNever, (app) => app.restart()],
])('an edit is repeated under its idempotency key when %s', async (_, firstResponder, recover) => {
  const app = await renderPrivacyScreen();
  app.backend.setRoute('PATCH /me', firstResponder);
  await pressControl(/Only me/, 'radio');

  app.backend.setRoute('PATCH /me', buildProfile());
  await recover(app);

  const keys = app.backend.listRequests('PATCH /me').map((request) => request.headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the old value does not show between the success and the refetch', async () => {
  const { backend } = await renderPrivacyScreen();
  backend.setRoute('GET /me', respondNever);

  await pressControl(/Only me/, 'radio');

  expect(listSentBodies(backend)).toHaveLength(1);
  expect(getCheckedOption()).toHaveTextContent(/Only me/);
});

test('an applied edit gives way to a later change from another phone', async () => {
  const { backend } = await renderPrivacyScreen();
  await pressControl(/Only me/, 'radio');

  backend.setRoute('GET /me', buildProfile({ visibility: 'packs' }));
  backend.emitLiveEvent('profile');
  await advanceTime(1000);

  expect(getCheckedOption()).toHaveTextContent(/My packs/);
});

describe('a refusal', () => {
  async function refuseQueuedEdit() {
    const app = await queuePrivacyEditOffline();
    app.backend.setRoute('PATCH /me', buildFailure(403, 'onboarding_required'));
    await app.setDevice({ isAirplaneMode: false });
    return app;
  }

  test('shows its reason', async () => {
    await refuseQueuedEdit();

    expect(screen.getByText("Your profile change wasn't saved")).toBeOnTheScreen();
    expect(screen.getByText('Finish setting up your profile first.')).toBeOnTheScreen();
  });

  test('restores the value', async () => {
    await refuseQueuedEdit();

    await pressControl('OK');

    expect(getCheckedOption()).toHaveTextContent(/^Everyone/);
  });

  test('drops the edit for good', async () => {
    const { backend, restart } = await refuseQueuedEdit();

    await restart();

    expect(listSentBodies(backend)).toHaveLength(1);
  });
});

test("a 401 returns to sign-in and keeps the queue for that rider's next session", async () => {
  const { backend, setDevice } = await queuePrivacyEditOffline();
  backend.setRoute('PATCH /me', buildFailure(401, 'unauthenticated'));
  await setDevice({ isAirplaneMode: false });

  backend.setRoute('PATCH /me', buildProfile());
  await signIn(backend, { ...TEST_SESSION, token: 'new-token' });

  expect(backend.listRequests('PATCH /me').at(-1)).toMatchObject({
    headers: { Authorization: 'Bearer new-token' },
    body: { visibility: 'private' },
  });
});

test("a queued edit is not sent under the next rider's session", async () => {
  const { backend, setDevice } = await queuePrivacyEditOffline();
  await signOut();
  await setDevice({ isAirplaneMode: false });

  await signIn(backend, { token: 'token-2', userId: '2' });
  await advanceTime(MAX_BACKOFF_MS);

  expect(backend.listRequests('GET /me').at(-1).headers.Authorization).toBe('Bearer token-2');
  expect(listSentBodies(backend)).toEqual([]);
});

test.each([
  ['corrupt', (json) => json.slice(0, 40)],
  ['outdated', (json) => JSON.stringify({ ...JSON.parse(json), buster: '0' })],
])('a cache that is %s is discarded without losing queued edits', async (_, damageEntry) => {
  const { backend, restart, setDevice } = await queuePrivacyEditOffline();
  for (const key of await listStorageKeys('user/1/query')) {
    await AsyncStorage.setItem(key, damageEntry(await AsyncStorage.getItem(key)));
  }

  await restart();
  expect(await listStorageKeys('user/1/query')).toEqual([]);

  await setDevice({ isAirplaneMode: false });
  expect(listSentBodies(backend)).toEqual([{ visibility: 'private' }]);
});
