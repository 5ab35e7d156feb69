import { screen } from '@testing-library/react-native';

import { buildFailure, NETWORK_FAILURE } from '../support/FakeBackend';
import { buildPack, buildRideDetail, CURRENT_WEEK } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

function renderRide(detail = buildRideDetail(), pack = buildPack()) {
  return renderApp({
    url: '/rides/100',
    routes: {
      'GET /rides/{rideId}': detail,
      'GET /packs': [pack],
      'PATCH /rides/{rideId}': detail.ride,
      'DELETE /rides/{rideId}': NETWORK_FAILURE,
    },
  });
}

async function pickPack() {
  await pressControl(/Add to a pack/);
  await pressControl('Night Owls', 'radio');
}

async function deleteRide() {
  await pressControl('Ride options');
  await pressControl('Delete ride');
  await pressControl('Delete ride');
}

test.each([
  [
    /22\.7 km² enclosed, 1 square claimed/,
    { ringCount: 2, ringCellIds: ['33U-391-5819'] },
    { ringAreasKm2: [20, 2.7] },
  ],
  [/It encloses 121 km²/, {}, { oversizedAreaKm2: 121 }],
  [/You finished 340 m from your start/, {}, { closingDistanceM: 340 }],
  [/too late to own any/, { isLate: true }, {}],
  [/private on Strava/, { source: 'strava', hidden: true, isPrivateAtSource: true }, {}],
])('the detail explains %s', async (expectedText, rideOverrides, detailOverrides) => {
  await renderRide(buildRideDetail(rideOverrides, detailOverrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('declining the disclosure assigns nothing', async () => {
  const { backend } = await renderRide();
  await pickPack();

  await pressControl('Not now');

  expect(backend.listRequests('PATCH /rides/{rideId}')).toEqual([]);
});

test('a pack whose disclosure is accepted is assigned at once', async () => {
  const { backend } = await renderRide(buildRideDetail(), buildPack({ isDisclosureAccepted: true }));

  await pickPack();

  expect(backend.listRequests('PATCH /rides/{rideId}')).toMatchObject([{ body: { packId: '10' } }]);
});

test("the pack cannot be changed after the ride's week", async () => {
  const { setNow } = await renderRide();

  await setNow(CURRENT_WEEK.resetsAt);

  expect(screen.getByText('Its week has ended, so this is final')).toBeOnTheScreen();
});

test('a deletion that cannot reach the server says so', async () => {
  await renderRide();
  await deleteRide();

  expect(screen.getByText(/Can't reach Spokeland/)).toBeOnTheScreen();
});

test('a ride that no longer exists says so', async () => {
  await renderApp({ url: '/rides/100', routes: { 'GET /rides/{rideId}': buildFailure(404, 'not_found') } });

  expect(screen.getByText('This ride is gone')).toBeOnTheScreen();
});

test.each(['/rides', '/rides/100'])('a deleted ride is not at %s after an offline start', async (url) => {
  const detail = buildRideDetail();
  const routes = { 'GET /rides': { items: [detail.ride] }, 'GET /rides/{rideId}': detail };
  const { backend, restart } = await renderApp({ url: '/rides', routes });
  await pressControl(/Morning ride/);
  // The connection drops right after the deletion, before any refetch.
  backend.setRoute('DELETE /rides/{rideId}', () => void (backend.isDown = true));

  await deleteRide();
  await restart(url);

  expect(screen.queryByText('Morning ride')).toBeNull();
});
