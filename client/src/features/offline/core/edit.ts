import type { Invite, NewPack, Pack, PackUpdate, ProfileUpdate, RideUpdate } from '../../../api/schema';
import type { QueryTopic } from '../../../api/topics';

/** A write that can wait for the network. Edits are persisted, so keep old shapes readable. */
export type Edit =
  | { type: 'updateProfile'; body: ProfileUpdate }
  | { type: 'updateRide'; rideId: string; body: RideUpdate }
  | { type: 'createPack'; body: NewPack }
  | { type: 'joinPack'; body: Invite }
  | { type: 'updatePack'; packId: string; body: PackUpdate }
  | { type: 'deletePack'; packId: string }
  | { type: 'regenerateInviteCode'; packId: string }
  | { type: 'acceptDisclosure'; packId: string }
  /** With the viewer's own id, the viewer leaves the pack. */
  | { type: 'removePackMember'; packId: string; userId: string };

export type QueuedEdit = Edit & {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  /** When the server confirmed the edit, on the device clock like a query's `dataUpdatedAt`. */
  appliedAtMs?: number;
  /** The server's response, for an applied edit that returns a pack. */
  pack?: Pack;
};

export function isPendingEdit(edit: QueuedEdit): boolean {
  return edit.appliedAtMs === undefined;
}

/** Whether data fetched at `dataUpdatedAtMs` may lack the effect of `edit`. */
export function isEditNewerThan(edit: QueuedEdit, dataUpdatedAtMs: number): boolean {
  return edit.appliedAtMs === undefined || edit.appliedAtMs >= dataUpdatedAtMs;
}

export function getAffectedTopics(edit: Edit): QueryTopic[] {
  switch (edit.type) {
    case 'updateProfile': {
      const { displayName, color, homeCityId } = edit.body;
      return (displayName ?? color ?? homeCityId) ? ['profile', 'territory'] : ['profile'];
    }
    case 'regenerateInviteCode':
    case 'acceptDisclosure':
      return ['packs'];
    case 'createPack':
    case 'joinPack':
    case 'updatePack':
      return ['packs', 'territory'];
    case 'updateRide':
    case 'deletePack':
    case 'removePackMember':
      return ['packs', 'territory', 'rides'];
  }
}
