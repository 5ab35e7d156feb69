import { useMutation } from '@tanstack/react-query';

import type { ProfileUpdate } from '../../../api/schema';
import { useEditQueue } from '../../offline/hooks/useEditQueue';

/** Returns a function that applies a setting at once and syncs it in the background. */
export function useEnqueueProfileUpdate(): (body: ProfileUpdate) => void {
  const { enqueueEdit } = useEditQueue();
  return (body) => enqueueEdit({ type: 'updateProfile', body });
}

/** For a form: waits for the server while online, so that the form can show a refusal. */
export function useSubmitProfileUpdate() {
  const { submitEdit } = useEditQueue();
  return useMutation({ mutationFn: (body: ProfileUpdate) => submitEdit({ type: 'updateProfile', body }) });
}
