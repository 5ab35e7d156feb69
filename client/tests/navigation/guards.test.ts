import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/navigation/TabBar';
import { buildFailure } from '../support/FakeBackend';
import { buildProfile } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

/** Read from the file system, so that a new route without a guard fails here. */
const PRIVATE_URLS = readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !/_layout|\+not-found|^\(auth\)|^join/.test(path))
  .map((path) => `/${path.replace(/\(\w+\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/, '1')}`);

test.each(PRIVATE_URLS)('%s leads to Welcome when signed out', async (url) => {
  await renderApp({ url, session: null });

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('an incomplete profile leads to onboarding', async () => {
  await renderApp({
    url: '/profile',
    routes: { 'GET /me': buildProfile({ isOnboarded: false, displayName: undefined }) },
  });

  expect(screen.getByRole('heading', { name: 'Make it yours' })).toBeOnTheScreen();
});

test('Welcome leads to the Map when signed in', async () => {
  await renderApp({ url: '/welcome' });

  expect(screen.getByRole(TAB_ROLE, { name: 'Map' })).toBeSelected();
});

test('a link opens its screen after a failed profile request is retried', async () => {
  const { backend } = await renderApp({
    url: '/credits',
    routes: { 'GET /me': buildFailure(429, 'rate_limited') },
  });
  await advanceTime(30_000);

  backend.setRoute('GET /me', buildProfile());
  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Credits' })).toBeOnTheScreen();
});

test('Close leads to the Profile when a link opened a setting', async () => {
  await renderApp({ url: '/visibility' });
  await pressControl('Close');

  expect(screen).toHavePathname('/profile');
});
