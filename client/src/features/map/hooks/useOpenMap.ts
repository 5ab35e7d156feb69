import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { formatMapParams, type MapRequest } from '../core/mapRequest';

/** Returns a function that closes the screens above the tabs and shows the Map: as it was, or as in `request`. */
export function useOpenMap(): (request?: MapRequest) => void {
  const router = useRouter();
  return useCallback(
    (request) => {
      if (router.canDismiss()) router.dismissAll();
      // `requestId` makes the Map apply a request that equals the previous one.
      const params = request && { ...formatMapParams(request), requestId: randomUUID() };
      // Replacing leaves no onboarding step under the tabs.
      router.replace({ pathname: '/', params });
    },
    [router],
  );
}
