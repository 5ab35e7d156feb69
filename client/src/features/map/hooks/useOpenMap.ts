import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { formatMapParams, type MapRequest } from '../core/mapRequest';

/** Returns a function that closes the screens above the tabs and shows `request` on the Map. */
export function useOpenMap(): (request?: MapRequest) => void {
  const router = useRouter();
  return useCallback(
    (request = {}) => {
      if (router.canDismiss()) router.dismissAll();
      // `requestId` makes the Map apply a request that equals the previous one.
      router.navigate({ pathname: '/', params: { ...formatMapParams(request), requestId: randomUUID() } });
    },
    [router],
  );
}
