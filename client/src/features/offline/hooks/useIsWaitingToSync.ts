import { useStore } from 'zustand';

import { useIsOffline } from '../../../hooks/useIsOffline';
import { useUserScope } from '../../../store/SessionContext';
import type { QueuedEdit } from '../core/edit';
import { usePendingEdits } from './usePendingEdits';

/** Whether a matching edit is delayed. An edit on its first attempt is not, so nothing flashes while online. */
export function useIsWaitingToSync(matches: (edit: QueuedEdit) => boolean): boolean {
  const { editQueue } = useUserScope();
  const isRetrying = useStore(editQueue.store, (state) => state.failureCount > 0);
  const isOffline = useIsOffline();
  return usePendingEdits().some(matches) && (isOffline || isRetrying);
}
