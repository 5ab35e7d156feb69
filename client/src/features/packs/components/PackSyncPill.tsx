import { WaitingToSyncPill } from '../../offline/components/WaitingToSyncPill';

/** Renders while an edit of the pack is delayed. The invite card has a pill of its own for a new code. */
export function PackSyncPill({ packId }: { packId: string }) {
  return (
    <WaitingToSyncPill
      matches={(edit) => 'packId' in edit && edit.packId === packId && edit.type !== 'regenerateInviteCode'}
    />
  );
}
