const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential back-off. Jitter keeps phones from all retrying at once after an outage. */
export function getRetryDelayMs(retryIndex: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
