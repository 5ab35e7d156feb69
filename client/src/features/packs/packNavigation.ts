import { router } from 'expo-router';

import type { EditOutcome } from '../offline/core/EditQueue';

export function showPackList(): void {
  if (router.canDismiss()) router.dismissTo('/packs');
  else router.navigate('/packs');
}

/** Back leads from the pack to the list, not to the form that opened it. */
export function showPack(packId: string): void {
  showPackList();
  router.navigate(`/pack/${packId}`);
}

/** While the edit is queued there is no pack yet, and the list shows it as pending. */
export function showAddedPack(outcome: EditOutcome): void {
  if (outcome.status === 'applied' && outcome.pack) showPack(outcome.pack.id);
  else showPackList();
}
