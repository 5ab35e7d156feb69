const BURST_WINDOW_MS = 300;
const MIN_FLUSH_INTERVAL_MS = 1000;

interface Coalescer<Item> {
  add: (items: readonly Item[]) => void;
  cancel: () => void;
}

/**
 * Passes the distinct items of a burst to one `flush`. The next flush waits for the previous one, so that
 * on a slow network a stream of events cannot keep restarting a refetch. `flush` must not reject.
 */
export function createCoalescer<Item>(flush: (items: Item[]) => Promise<void>): Coalescer<Item> {
  const pendingItems = new Set<Item>();
  let state: 'idle' | 'busy' | 'cancelled' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFlush(delayMs: number) {
    state = 'busy';
    timer = setTimeout(() => void flushPendingItems(), delayMs);
  }

  async function flushPendingItems() {
    if (pendingItems.size === 0) {
      state = 'idle';
      return;
    }
    const items = [...pendingItems];
    pendingItems.clear();
    await flush(items);
    if (state === 'busy') scheduleFlush(MIN_FLUSH_INTERVAL_MS);
  }

  return {
    add(items) {
      items.forEach((item) => pendingItems.add(item));
      if (state === 'idle') scheduleFlush(BURST_WINDOW_MS);
    },
    cancel() {
      state = 'cancelled';
      clearTimeout(timer);
    },
  };
}
