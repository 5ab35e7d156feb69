import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { openRoute, pressControl } from '../support/userActions';

const EMPTY_MAP_TEXT = 'No rides yet — link a source or go ride.';
const renderError = new Error('render failure');

function BrokenScreen() {
  throw renderError;
}

function renderWithBrokenRoute(url) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  return renderApp({ url, routeOverrides: { broken: BrokenScreen } });
}

test('a render error is reported', async () => {
  const { ports } = await renderWithBrokenRoute('/broken');

  expect(ports.crashReporter.recordedErrors).toEqual([renderError]);
});

test('a screen that fails to render leads back to the map', async () => {
  await renderWithBrokenRoute('/profile');
  await openRoute('/broken');

  await pressControl('Back to the map');

  expect(screen.getByText(EMPTY_MAP_TEXT)).toBeOnTheScreen();
});

test('a launch link that fails to render leads back to the map', async () => {
  await renderWithBrokenRoute('/broken');

  await pressControl('Back to the map');

  expect(screen.getByText(EMPTY_MAP_TEXT)).toBeOnTheScreen();
});

test('a cached response that breaks a screen does not break it again', async () => {
  const { backend } = await renderWithBrokenRoute('/profile');
  backend.setRoute('GET /me/weeks', { items: [null] });
  backend.emitLiveEvent('ready');
  await advanceTime(1000);

  backend.setRoute('GET /me/weeks', { items: [] });
  await pressControl('Back to the map');
  await openRoute('/profile');

  expect(screen.getByText('Mara')).toBeOnTheScreen();
});

test('an unknown link leads back to the map', async () => {
  await renderApp({ url: '/no/such/screen' });
  expect(screen.getByText('Off the map')).toBeOnTheScreen();

  await pressControl('Back to the map');

  expect(screen.getByText(EMPTY_MAP_TEXT)).toBeOnTheScreen();
});

test('an unknown link leads to sign-in while signed out', async () => {
  await renderApp({ url: '/no/such/screen', session: null });

  await pressControl('Back to the start');

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});
