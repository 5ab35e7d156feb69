import type { ApiClient } from '../../../api/apiClient';
import type { Pack } from '../../../api/schema';
import type { QueuedEdit } from '../core/edit';

/** Resolves with the pack for the edits whose response is one. */
export async function sendEdit(api: ApiClient, edit: QueuedEdit): Promise<Pack | undefined> {
  const idempotencyKey = edit.id;
  switch (edit.type) {
    case 'createPack':
      return api.post('/packs', { body: edit.body, idempotencyKey });
    case 'joinPack':
      return api.post('/packs/join', { body: edit.body, idempotencyKey });
    case 'updatePack':
      return api.patch('/packs/{packId}', { path: { packId: edit.packId }, body: edit.body, idempotencyKey });
    case 'regenerateInviteCode':
      return api.post('/packs/{packId}/invite-code', { path: { packId: edit.packId }, idempotencyKey });
    case 'updateProfile':
      await api.patch('/me', { body: edit.body, idempotencyKey });
      return;
    case 'updateRide':
      await api.patch('/rides/{rideId}', { path: { rideId: edit.rideId }, body: edit.body, idempotencyKey });
      return;
    case 'deletePack':
      await api.delete('/packs/{packId}', { path: { packId: edit.packId }, idempotencyKey });
      return;
    case 'acceptDisclosure':
      await api.put('/packs/{packId}/disclosure', { path: { packId: edit.packId }, idempotencyKey });
      return;
    case 'removePackMember': {
      const path = { packId: edit.packId, userId: edit.userId };
      await api.delete('/packs/{packId}/members/{userId}', { path, idempotencyKey });
      return;
    }
  }
}
