import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useUserScope } from '../../../store/SessionContext';
import type { Edit } from '../core/edit';
import type { EditOutcome } from '../core/EditQueue';

interface EditActions {
  /** Queues the edit. `EditRefusalDialog` shows a refusal. */
  enqueueEdit: (edit: Edit) => void;
  /** Queues the edit and waits for the server while online. A refusal rejects, for the caller to show. */
  submitEdit: (edit: Edit) => Promise<EditOutcome>;
}

export function useEditQueue(): EditActions {
  const { editQueue } = useUserScope();
  return useMemo(
    () => ({
      enqueueEdit: (edit) => editQueue.enqueue({ ...edit, id: randomUUID() }),
      submitEdit: (edit) => editQueue.submit({ ...edit, id: randomUUID() }),
    }),
    [editQueue],
  );
}
