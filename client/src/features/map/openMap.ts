import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { formatMapParams, type MapRequest } from './core/mapRequest';

/** Closes the screens above the tabs and shows the Map: as it was, or as in `request`. */
export function openMap(request?: MapRequest): void {
  if (router.canDismiss()) router.dismissAll();
  // `requestId` makes the Map apply a request that equals the previous one.
  const params = request && { ...formatMapParams(request), requestId: randomUUID() };
  // Replacing leaves no onboarding step under the tabs.
  router.replace({ pathname: '/', params });
}
