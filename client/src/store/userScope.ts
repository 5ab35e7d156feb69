import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '../api/apiClient';
import { createQueryClient } from '../api/queryClient';
import type { Session } from '../api/schema';
import { invalidateTopics } from '../api/topics';
import { LiveConnection } from '../features/live/core/LiveConnection';
import { createEditStorage } from '../features/offline/api/editStorage';
import { persistQueries } from '../features/offline/api/persistQueries';
import { sendEdit } from '../features/offline/api/sendEdit';
import { getAffectedTopics } from '../features/offline/core/edit';
import { EditQueue } from '../features/offline/core/EditQueue';
import { UploadQueue } from '../features/sources/api/UploadQueue';
import type { Ports } from '../ports/ports';
import type { ConnectivityMonitor } from './connectivityMonitor';

/**
 * The state of one session. Signing in or out replaces all of it, so a late response for one account
 * has no way into the next account's cache.
 */
export interface UserScope {
  session: Session | null;
  api: ApiClient;
  queryClient: QueryClient;
  editQueue: EditQueue;
  uploadQueue: UploadQueue;
  liveConnection: LiveConnection;
  /** Stops all background work and writes to storage. */
  close: () => void;
}

interface UserScopeOptions {
  session: Session | null;
  ports: Ports;
  connectivity: ConnectivityMonitor;
  onSessionExpired: () => void;
}

/** Resolves once the session's cached queries and queued edits are restored. */
export async function openUserScope(options: UserScopeOptions): Promise<UserScope> {
  const { session, ports, connectivity, onSessionExpired } = options;
  const api = createApiClient({
    transport: ports.transport,
    token: session?.token,
    onError(error) {
      if (error.status === 401) onSessionExpired();
      if (error.isOutage) connectivity.checkServer();
    },
  });
  const queryClient = createQueryClient(connectivity.isOffline);
  const editQueue = new EditQueue({
    sendEdit: (edit) => sendEdit(api, edit),
    isOffline: connectivity.isOffline,
    onSettled: (edit) => void invalidateTopics(queryClient, getAffectedTopics(edit)),
    onError: (error) => ports.crashReporter.recordError(error),
  });
  const uploadQueue = new UploadQueue(api, queryClient);
  const liveConnection = new LiveConnection(ports.transport);

  const stopPersisting = session
    ? await persistQueries(queryClient, session.userId, ports.crashReporter)
    : null;
  if (session) await editQueue.start(createEditStorage(session.userId));

  const unsubscribe = connectivity.subscribe((isOffline) => {
    if (isOffline) return;
    editQueue.replay();
    void queryClient.invalidateQueries();
  });

  function close() {
    unsubscribe();
    stopPersisting?.();
    editQueue.stop();
    uploadQueue.cancel();
    void queryClient.cancelQueries();
  }

  return { session, api, queryClient, editQueue, uploadQueue, liveConnection, close };
}
