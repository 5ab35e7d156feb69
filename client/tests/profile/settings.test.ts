import { screen } from '@testing-library/react-native';

import { buildFailure, respondNever } from '../support/FakeBackend';
import { BERLIN, buildProfile, buildSourceLink } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

const BERGEN = { ...BERLIN, id: '3161732', name: 'Bergen', region: 'Vestland', countryName: 'Norway' };

/** Renders the Profile on a backend that applies each update. */
function renderProfile(options = {}) {
  const profile = buildProfile();
  const routes = {
    'GET /me': profile,
    'PATCH /me': ({ body }) =>
      Object.assign(profile, body, body.homeCityId === BERGEN.id && { homeCity: BERGEN }),
    'GET /me/display-name-check': undefined,
    'GET /cities': [BERGEN],
  };
  return renderApp({ url: '/profile', routes, ...options });
}

async function editName(displayName) {
  await pressControl('Edit profile');
  await fillField('Display name', displayName);
}

describe('name and colour', () => {
  test('a saved name shows on the Profile', async () => {
    await renderProfile();
    await editName('Nightowl');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Nightowl' })).toBeOnTheScreen();
  });

  test('a refused name stays in the form with the reason', async () => {
    const { backend } = await renderProfile();
    backend.setRoute('PATCH /me', buildFailure(409, 'name_taken'));
    await editName('Cobbles');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/That name is taken/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Cobbles');
  });

  test('Keep editing preserves an unsaved name', async () => {
    await renderProfile();
    await editName('Nightowl');
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Nightowl');
  });

  test('Discard closes the form without saving', async () => {
    await renderProfile();
    await editName('Nightowl');
    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
  });
});

test('a confirmed home city shows on the Profile', async () => {
  await renderProfile();
  await pressControl('Home city');
  await fillField('New home city', 'berg');
  await pressControl('Vestland, Norway');
  await pressControl('Change home city');

  expect(screen).toHavePathname('/profile');
  expect(screen.getByText('Bergen, Norway')).toBeOnTheScreen();
});

test('a visibility chosen offline shows as waiting to sync', async () => {
  const { setDevice } = await renderProfile();
  await setDevice({ isAirplaneMode: true });
  await pressControl('Who sees my squares');
  await pressControl('Only me', 'radio');
  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Who sees my squares' })).toHaveTextContent(
    /Only me.*Waiting to sync/,
  );
});

test('the Sources row names the linked sources and flags a broken link', async () => {
  const links = [
    buildSourceLink({ source: 'garmin', status: 'linked' }),
    buildSourceLink({ source: 'wahoo' }),
    buildSourceLink({ source: 'strava', status: 'error' }),
  ];
  await renderProfile({ routes: { 'GET /sources': links, 'POST /rides/import': respondNever } });

  expect(screen.getByRole('button', { name: 'Sources' })).toHaveTextContent(/Garmin, Strava\s*Reconnect/);
});

describe('notifications', () => {
  const resetPermission = (ports) => (ports.notifications.hasPrompted = false);

  test('opening the Profile does not request the permission', async () => {
    const { ports } = await renderProfile({ configurePorts: resetPermission });

    expect(ports.notifications.hasPrompted).toBe(false);
    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });

  test('turning a toggle on requests the permission', async () => {
    const { ports } = await renderProfile({ configurePorts: resetPermission });
    await pressControl('Sunday evening reminder', 'switch');

    expect(ports.notifications.hasPrompted).toBe(true);
  });

  test('turning a toggle off saves it', async () => {
    const { backend } = await renderProfile();
    await pressControl('When a square is taken', 'switch');

    expect(backend.listRequests('PATCH /me')[0].body).toEqual({ isCellTakenNotificationEnabled: false });
  });

  test('a denied permission leads to the system settings', async () => {
    const { ports } = await renderProfile({ device: { isNotificationsDenied: true } });
    await pressControl('Open Settings');

    expect(ports.systemSettings.openCount).toBe(1);
  });
});
