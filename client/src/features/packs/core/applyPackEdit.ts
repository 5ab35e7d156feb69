import type { Pack } from '../../../api/schema';
import type { QueuedEdit } from '../../offline/core/edit';

function updatePack(packs: Pack[], packId: string, changes: Partial<Pack>): Pack[] {
  return packs.map((pack) => (pack.id === packId ? { ...pack, ...changes } : pack));
}

/** Returns the viewer's packs as they are after `edit`. A created or joined pack appears once the server has sent it. */
export function applyPackEdit(packs: Pack[], edit: QueuedEdit, viewerId: string): Pack[] {
  switch (edit.type) {
    case 'createPack':
    case 'joinPack': {
      const { pack } = edit;
      return pack && !packs.some(({ id }) => id === pack.id) ? [...packs, pack] : packs;
    }
    case 'updatePack':
      return updatePack(packs, edit.packId, edit.body);
    case 'regenerateInviteCode':
      return edit.pack ? updatePack(packs, edit.packId, { inviteCode: edit.pack.inviteCode }) : packs;
    case 'acceptDisclosure':
      return updatePack(packs, edit.packId, { isDisclosureAccepted: true });
    case 'deletePack':
      return packs.filter(({ id }) => id !== edit.packId);
    case 'removePackMember':
      return edit.userId === viewerId ? packs.filter(({ id }) => id !== edit.packId) : packs;
    default:
      return packs;
  }
}
