import { buildRide } from '../../../../tests/support/fixtures';
import { applyRideEdit } from './applyRideEdit';

const ride = buildRide({ packId: '10' });

test('hiding keeps the pack', () => {
  const actual = applyRideEdit(ride, { type: 'updateRide', rideId: ride.id, body: { hidden: true } });

  expect(actual).toEqual({ ...ride, hidden: true });
});

test('a null pack id unassigns the ride', () => {
  expect(
    applyRideEdit(ride, { type: 'updateRide', rideId: ride.id, body: { packId: null } }).packId,
  ).toBeUndefined();
});

test("another ride's edit changes nothing", () => {
  expect(applyRideEdit(ride, { type: 'updateRide', rideId: '999', body: { hidden: true } })).toBe(ride);
});
