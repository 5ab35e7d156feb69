import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildRideDetail, buildSourceLink, buildUnseenRides } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const RIDE_DETAIL = buildRideDetail({}, { closingDistanceM: 340 });
const UNSEEN_RIDES = buildUnseenRides(RIDE_DETAIL.ride, {
  newCellCount: 7,
  takenCellCount: 12,
  reachedLevel: 2,
});

function renderResult(routes = {}) {
  return renderApp({
    routes: { 'GET /me/unseen-rides': UNSEEN_RIDES, 'GET /rides/{rideId}': RIDE_DETAIL, ...routes },
  });
}

test('the result shows what the ride won and missed', async () => {
  await renderResult();

  expect(screen.getByLabelText('Ride result')).toHaveTextContent(
    /12 squares taken.*7new to you.*Level 2 reached.*Almost a ring/,
  );
});

test('a claim plays one haptic', async () => {
  await renderResult();

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('the result waits for a running sync', async () => {
  await renderResult({ 'GET /sources': [buildSourceLink({ status: 'linked', isSyncing: true })] });

  expect(screen.queryByLabelText('Ride result')).toBeNull();
});

test('Done closes the result while offline', async () => {
  const { setDevice } = await renderResult();
  await setDevice({ isAirplaneMode: true });

  await pressControl('Done');

  expect(screen.queryByLabelText('Ride result')).toBeNull();
});
