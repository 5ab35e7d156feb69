import { useSyncExternalStore } from 'react';

import { useConnectivity } from '../store/ConnectivityContext';

/** True while the phone has no network or the server is down. */
export function useIsOffline(): boolean {
  const { subscribe, isOffline } = useConnectivity();
  return useSyncExternalStore(subscribe, isOffline);
}
