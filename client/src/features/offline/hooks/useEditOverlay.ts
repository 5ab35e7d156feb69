import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserScope } from '../../../store/SessionContext';
import { isEditNewerThan, type QueuedEdit } from '../core/edit';

/**
 * Returns the query's data with every edit applied that it may lack: the pending ones, and those applied
 * since it was fetched. The old value therefore never shows between a success and the refetch.
 *
 * `applyEdit` must be pure, stable between renders and idempotent, as the data may hold the edit already.
 */
export function useEditOverlay<Data>(
  { data, dataUpdatedAt }: { data: Data | undefined; dataUpdatedAt: number },
  applyEdit: (data: Data, edit: QueuedEdit) => Data,
): Data | undefined {
  const { editQueue } = useUserScope();
  const edits = useStore(
    editQueue.store,
    useShallow((state) => state.edits.filter((edit) => isEditNewerThan(edit, dataUpdatedAt))),
  );

  return useMemo(
    () =>
      data === undefined ? undefined : edits.reduce<Data>((edited, edit) => applyEdit(edited, edit), data),
    [applyEdit, data, edits],
  );
}
