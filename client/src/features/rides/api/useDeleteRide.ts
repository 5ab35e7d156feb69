import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateTopics } from '../../../api/topics';
import { useApi } from '../../../api/useApi';

export function useDeleteRide(rideId: string, onDeleted: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/rides/{rideId}', { path: { rideId } }),
    onSuccess: () => {
      onDeleted();
      void invalidateTopics(queryClient, ['rides', 'territory']);
    },
  });
}
