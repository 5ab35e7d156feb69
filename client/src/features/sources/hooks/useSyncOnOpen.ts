import { useEffect } from 'react';

import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSyncSources } from './useSyncSources';

/** Syncs when the app opens, returns to the foreground or comes back online. Mount it once. */
export function useSyncOnOpen(): void {
  const syncSources = useSyncSources();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    // The user did not ask for this sync, so its failure is not shown.
    if (isForeground && !isOffline) syncSources().catch(() => undefined);
  }, [isForeground, isOffline, syncSources]);
}
