import { screen } from '@testing-library/react-native';

import { buildFailure, NETWORK_FAILURE } from '../support/FakeBackend';
import { BERLIN, buildProfile } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

function renderOnboarding(routes = {}) {
  return renderApp({
    routes: {
      'GET /me': buildProfile({
        isOnboarded: false,
        displayName: undefined,
        color: undefined,
        homeCity: undefined,
      }),
      'GET /me/display-name-check': undefined,
      'GET /cities': [BERLIN],
      'PATCH /me': ({ body }) => buildProfile({ isOnboarded: 'visibility' in body }),
      ...routes,
    },
  });
}

async function submitProfileStep() {
  await fillField('Display name', ' Nightowl ');
  await pressControl('Violet', 'radio');
  await fillField('Home city', 'ber');
  await pressControl('Berlin');
  await pressControl('Continue');
}

test('preselects one colour', async () => {
  await renderOnboarding();

  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
});

test('confirms an available name while it is typed', async () => {
  await renderOnboarding();
  await fillField('Display name', 'Nightowl');

  expect(screen.getByLabelText('This name is available')).toBeOnTheScreen();
});

test('reports a taken name while it is typed', async () => {
  await renderOnboarding({ 'GET /me/display-name-check': buildFailure(409, 'name_taken') });
  await fillField('Display name', 'Cobbles');

  expect(screen.getByRole('alert')).toHaveTextContent(/That name is taken/);
});

test('names each missing field', async () => {
  await renderOnboarding();
  await pressControl('Continue');

  expect(screen.getByText('Use 3 to 24 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Search for your city and pick it from the list.')).toBeOnTheScreen();
});

test('says when no city matches', async () => {
  await renderOnboarding({ 'GET /cities': [] });
  await fillField('Home city', 'Xyzzy');

  expect(screen.getByText(/No city starts with “Xyzzy”/)).toBeOnTheScreen();
});

test('saves the name, colour and city', async () => {
  const { backend } = await renderOnboarding();
  await submitProfileStep();

  expect(backend.listRequests('PATCH /me')[0].body).toEqual({
    displayName: 'Nightowl',
    color: '#7c3aed',
    homeCityId: BERLIN.id,
  });
});

test('keeps the form when saving fails', async () => {
  await renderOnboarding({ 'PATCH /me': NETWORK_FAILURE });
  await submitProfileStep();

  expect(screen.getByText(/Can't reach Spokeland/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Home city')).toHaveDisplayValue('Berlin');
});

test('requires a choice of visibility', async () => {
  await renderOnboarding();
  await submitProfileStep();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('continues to the sources step once the visibility is saved', async () => {
  const { backend } = await renderOnboarding();
  await submitProfileStep();
  await pressControl('My packs', 'radio');
  await pressControl('Continue');

  expect(backend.listRequests('PATCH /me')[1].body).toEqual({ visibility: 'packs' });
  expect(screen).toHavePathname('/onboarding/sources');
});
