import { createStore } from 'zustand';

import { createApiClient } from '../api/apiClient';
import { getRetryDelayMs } from '../api/backoff';
import type { Ports } from '../ports/ports';

const PROBE_TIMEOUT_MS = 5000;

export interface ConnectivityMonitor {
  /** True while the phone has no network or the server is down. */
  isOffline: () => boolean;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOffline: boolean) => void) => () => void;
  /** Probes the server now, and then with back-off until it responds. */
  checkServer: () => void;
  /** Returns the function that stops the monitor. */
  start: () => () => void;
}

/** Only the readiness probe decides that the server is down, so one failing endpoint does not. */
export function createConnectivityMonitor({
  networkStatus,
  transport,
}: Pick<Ports, 'networkStatus' | 'transport'>): ConnectivityMonitor {
  const api = createApiClient({ transport });
  const isOfflineStore = createStore(() => false);
  let hasNetwork = true;
  let runningProbe: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe() {
    clearTimeout(retryTimer);
    runningProbe?.abort();
    runningProbe = undefined;
  }

  async function probeServer(retryIndex: number) {
    cancelProbe();
    runningProbe = new AbortController();
    const { signal } = runningProbe;
    const isReady = await api.get('/healthz', { signal, timeoutMs: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    if (signal.aborted) return;

    runningProbe = undefined;
    if (!isReady)
      retryTimer = setTimeout(() => void probeServer(retryIndex + 1), getRetryDelayMs(retryIndex));
    isOfflineStore.setState(!isReady);
  }

  function handleNetworkChange(isConnected: boolean) {
    hasNetwork = isConnected;
    if (!isConnected) {
      cancelProbe();
      isOfflineStore.setState(true);
    } else if (isOfflineStore.getState()) {
      void probeServer(0);
    }
  }

  return {
    isOffline: isOfflineStore.getState,
    subscribe: isOfflineStore.subscribe,
    checkServer() {
      if (hasNetwork && !runningProbe) void probeServer(0);
    },
    start() {
      const unsubscribe = networkStatus.subscribe(handleNetworkChange);
      return () => {
        unsubscribe();
        cancelProbe();
        hasNetwork = false;
      };
    },
  };
}
