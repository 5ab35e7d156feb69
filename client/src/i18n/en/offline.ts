import type { Edit } from '../../features/offline/core/edit';

const refusalTitles = {
  updateProfile: "Your profile change wasn't saved",
  updateRide: "Your ride change wasn't saved",
  createPack: "The pack wasn't created",
  joinPack: "You didn't join the pack",
  updatePack: "Your pack change wasn't saved",
  deletePack: "The pack wasn't deleted",
  regenerateInviteCode: "The invite code wasn't changed",
  acceptDisclosure: "Your rides can't be shared with that pack",
  removePackMember: "The pack's members weren't changed",
} as const satisfies Record<Edit['type'], string>;

export const offline = {
  bar: 'Offline, showing last sync',
  waitingToSync: 'Waiting to sync',
  refusalTitles,
  dismissRefusal: 'OK',
} as const;
