import { WaitingToSyncPill } from '../../offline/components/WaitingToSyncPill';

export function RideSyncPill({ rideId }: { rideId: string }) {
  return <WaitingToSyncPill matches={(edit) => edit.type === 'updateRide' && edit.rideId === rideId} />;
}
