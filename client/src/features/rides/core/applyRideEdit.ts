import type { Ride } from '../../../api/schema';
import type { QueuedEdit } from '../../offline/core/edit';

export function applyRideEdit(ride: Ride, edit: QueuedEdit): Ride {
  if (edit.type === 'deletePack' && edit.packId === ride.packId) return { ...ride, packId: undefined };
  if (edit.type !== 'updateRide' || edit.rideId !== ride.id) return ride;

  const { hidden = ride.hidden, packId = ride.packId } = edit.body;
  return { ...ride, hidden, packId: packId ?? undefined };
}

export function applyEditToRides(rides: Ride[], edit: QueuedEdit): Ride[] {
  return rides.map((ride) => applyRideEdit(ride, edit));
}
