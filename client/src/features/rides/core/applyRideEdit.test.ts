import { buildRide } from '../../../../tests/support/fixtures';
import { applyRideEdit } from './applyRideEdit';

const RIDE = buildRide({ packId: '10' });

test('hiding keeps the pack', () => {
  const actual = applyRideEdit(RIDE, { type: 'updateRide', rideId: RIDE.id, body: { hidden: true } });

  expect(actual).toEqual({ ...RIDE, hidden: true });
});

test('a null pack id unassigns the ride', () => {
  expect(
    applyRideEdit(RIDE, { type: 'updateRide', rideId: RIDE.id, body: { packId: null } }).packId,
  ).toBeUndefined();
});

test("another ride's edit changes nothing", () => {
  expect(applyRideEdit(RIDE, { type: 'updateRide', rideId: '999', body: { hidden: true } })).toBe(RIDE);
});
