import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserScope } from '../../../store/SessionContext';
import { isPendingEdit, type QueuedEdit } from '../core/edit';

/** Returns the edits that the server has not confirmed, oldest first. */
export function usePendingEdits(): QueuedEdit[] {
  const { editQueue } = useUserScope();
  return useStore(
    editQueue.store,
    useShallow((state) => state.edits.filter(isPendingEdit)),
  );
}
