import { buildRide } from '../support/fixtures';

export function buildRideDetail(rideOverrides = {}, detailOverrides = {}) {
  const ride = buildRide(rideOverrides);
  const visits = ride.crossedCellIds.map((cellId) => ({ cellId, traversalCount: 1, viaRing: false }));
  return { ride, polylines: ride.previewPolylines, visits, ringAreasKm2: [], ...detailOverrides };
}
