import { useEffect } from 'react';

import { invalidateTopics, QUERY_TOPICS, type QueryTopic } from '../../../api/topics';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useConnectivity } from '../../../store/ConnectivityContext';
import { useSessionActions, useUserScope } from '../../../store/SessionContext';
import { createCoalescer } from '../core/createCoalescer';

/** Refetches what live events name, while the app is in the foreground and online. Mount it once. */
export function useLiveUpdates(): void {
  const { liveConnection, queryClient, session } = useUserScope();
  const { endSession } = useSessionActions();
  const { checkServer } = useConnectivity();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!session || !isForeground || isOffline) return;

    const staleTopics = createCoalescer<QueryTopic>((topics) => invalidateTopics(queryClient, topics));
    liveConnection.open(session.token, {
      // Any event may have been missed before `ready`.
      onEvent: (topic) => staleTopics.add(topic === 'ready' ? QUERY_TOPICS : [topic]),
      onDisconnect: checkServer,
      onSessionExpired: () => void endSession(session),
    });
    return () => {
      liveConnection.close();
      staleTopics.cancel();
    };
  }, [checkServer, endSession, isForeground, isOffline, liveConnection, queryClient, session]);
}
