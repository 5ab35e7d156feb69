import { type ApiClient, createApiClient } from './api/apiClient';
import { raiseNotifications } from './features/notifications/api/raiseNotifications';
import { syncHealthStoreInBackground } from './features/sources/api/syncHealthStore';
import type { Ports } from './ports/ports';
import { readSession } from './store/sessionStorage';

export interface BackgroundContext {
  api: ApiClient;
  ports: Ports;
  userId: string;
}

const BACKGROUND_JOBS: ((context: BackgroundContext) => Promise<void>)[] = [
  raiseNotifications,
  syncHealthStoreInBackground,
];

/** The body of the background task. A job that fails does not cut the others short. */
export async function runBackgroundSync(ports: Ports): Promise<void> {
  const session = await readSession(ports.secureStorage);
  if (!session) return;

  const api = createApiClient({ transport: ports.transport, token: session.token });
  const results = await Promise.allSettled(
    BACKGROUND_JOBS.map((runJob) => runJob({ api, ports, userId: session.userId })),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
