import type { Pack, Ride } from '../../../api/schema';
import { useHasPassed } from '../../../hooks/useHasPassed';
import type { Edit } from '../../offline/core/edit';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { usePacks } from '../../packs/api/usePacks';
import { useDisclosure } from '../../packs/hooks/useDisclosure';

/** What a pack picker needs. The caller renders `disclosureDialog`. */
export function usePackAssignment(ride: Ride) {
  const packs = usePacks().data ?? [];
  const { enqueueEdit } = useEditQueue();
  const { enqueueAfterDisclosure, disclosureDialog } = useDisclosure('ride');
  const isEditable = !useHasPassed(ride.weekEndsAt) && !ride.isLate;

  function assignPack(pack: Pack | undefined) {
    if (pack?.id === ride.packId) return;
    const edit: Edit = { type: 'updateRide', rideId: ride.id, body: { packId: pack?.id ?? null } };
    if (pack) enqueueAfterDisclosure(pack, edit);
    else enqueueEdit(edit);
  }

  return { packs, isEditable, assignPack, disclosureDialog };
}
