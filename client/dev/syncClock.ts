import { devApi, devPorts } from './devPorts';

const POLL_INTERVAL_MS = 2000;
/** Above a request's latency, so that only a real move of the server's clock moves the app's. */
const MAX_DRIFT_MS = 5000;

export async function syncClock(): Promise<void> {
  const serverNow = await devApi.getClock();
  const driftMs = Math.abs(serverNow.getTime() - devPorts.clock.getNow().getTime());
  if (driftMs > MAX_DRIFT_MS) devPorts.clock.setNow(serverNow);
}

/** Makes the app follow the dev server's clock, whoever moves it. While the server is down, it runs on. */
export function startClockSync(): void {
  void syncClock()
    .catch(() => undefined)
    .then(() => setTimeout(startClockSync, POLL_INTERVAL_MS));
}
