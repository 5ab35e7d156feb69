import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ConsentDecision } from '../../dev/fakes/FakeConsentBrowser';
import { buildFailure, type Routes } from '../support/FakeBackend';
import { buildProfile } from '../support/fixtures';
import { advanceTime } from '../support/renderApp';
import { pressAndAwaitDialog, pressControl } from '../support/userActions';
import { AUTHORIZATION_ROUTE, LINK_ROUTE, renderSources } from './renderSources';

const CALLBACK_URL = '/source-callback?code=code-state-1&state=state-1&scope=read%2Cactivity%3Aread_all';

/** Without `decision`, the consent page stays open. */
async function startConsent(decision?: ConsentDecision, routes?: Routes) {
  const app = await renderSources({}, { routes });
  app.ports.consentBrowser.decision = decision;
  await pressControl(/Strava/);
  await pressAndAwaitDialog('Connect with Strava');
  return app;
}

async function openDeepLink(url: string) {
  act(() => router.push(url));
  await advanceTime(100);
}

test.each([
  ['public', /^Any rider will see/],
  ['packs', /^Only riders who share a pack/],
  ['private', /^Only you will see/],
] as const)(
  'before consent, the dialog names the audience of visibility %s',
  async (visibility, expected) => {
    const { backend } = await renderSources({}, { routes: { 'GET /me': buildProfile({ visibility }) } });
    await pressControl(/Strava/);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(backend.listRequests(AUTHORIZATION_ROUTE)).toEqual([]);
  },
);

test("before consent, the dialog names the default pack's map", async () => {
  await renderSources({}, { routes: { 'GET /me': buildProfile({ defaultPackId: '10' }) } });
  await pressControl(/Strava/);
  expect(screen.getByText(/your default pack's map/)).toBeOnTheScreen();
});

test('consent links the source', async () => {
  const { backend } = await startConsent('allow');
  expect(backend.listRequests(LINK_ROUTE)).toMatchObject([
    { path: { source: 'strava' }, body: { code: 'code-state-1', state: 'state-1' } },
  ]);
  expect(screen.getByText('Linked')).toBeOnTheScreen();
});

test('a refusal links nothing and says so', async () => {
  const { backend } = await startConsent('deny');
  expect(backend.listRequests(LINK_ROUTE)).toEqual([]);
  expect(screen.getByText(/Strava wasn't linked/)).toBeOnTheScreen();
});

test('closing the browser returns the row to not linked', async () => {
  await startConsent('close');
  expect(screen.getAllByText('Not linked')).toHaveLength(4);
});

test('a partial grant says to leave every box ticked', async () => {
  await startConsent('allow', { [LINK_ROUTE]: buildFailure(400, 'missing_permission') });
  expect(screen.getByText(/leave every box ticked/)).toBeOnTheScreen();
});

test('a link in error is reconnected through the same flow', async () => {
  const { ports } = await renderSources({ strava: { status: 'error' } });
  ports.consentBrowser.decision = 'allow';
  await pressControl(/Reconnect/);
  await pressAndAwaitDialog('Connect with Strava');
  expect(screen.getByText('Linked')).toBeOnTheScreen();
});

describe('a redirect that arrives as a deep link', () => {
  test('is finished once when the browser session reports it too', async () => {
    const { backend, ports } = await startConsent();
    ports.consentBrowser.store.getState().request?.decide('allow');
    await openDeepLink(CALLBACK_URL);
    expect(backend.listRequests(LINK_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Linked')).toBeOnTheScreen();
  });

  test('is finished after the browser session reported a dismissal', async () => {
    const { backend } = await startConsent('close');
    await openDeepLink(CALLBACK_URL);
    expect(backend.listRequests(LINK_ROUTE)).toMatchObject([{ body: { scope: 'read,activity:read_all' } }]);
  });

  test('is finished after a cold start', async () => {
    const { restart } = await startConsent();
    await restart(CALLBACK_URL);
    await advanceTime(100);
    expect(screen.getByText('Linked')).toBeOnTheScreen();
  });

  test('is ignored when it is delivered again at a later start', async () => {
    const { backend, restart } = await startConsent('allow');
    await restart(CALLBACK_URL);
    expect(backend.listRequests(LINK_ROUTE)).toHaveLength(1);
  });

  test('is ignored when its state belongs to no flow of this rider', async () => {
    const { backend } = await startConsent('close');
    await openDeepLink('/source-callback?code=other&state=other');
    expect(backend.listRequests(LINK_ROUTE)).toEqual([]);
    expect(screen.getByText('Bring in your rides')).toBeOnTheScreen();
  });
});
