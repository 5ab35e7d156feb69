import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';

// Stored per device, so that an invite link survives sign-in, onboarding and a restart in between.
const STORAGE_KEY = 'pendingInviteCode';
const QUERY_KEY = [STORAGE_KEY];

/** Returns the code of the invite link that the user has opened and not yet answered. */
export function usePendingInviteCode(): string | undefined {
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => AsyncStorage.getItem(STORAGE_KEY),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  return query.data ?? undefined;
}

/** The mutation takes a code, or null to forget it. */
export function useSetPendingInviteCode() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string | null) =>
      code === null ? AsyncStorage.removeItem(STORAGE_KEY) : AsyncStorage.setItem(STORAGE_KEY, code),
    onMutate: async (code) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, code);
    },
  });
}
