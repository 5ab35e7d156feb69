import { useCallback, useSyncExternalStore } from 'react';

import { usePorts } from '../ports/PortsContext';

/** Keeps the delay far below the 32-bit limit of `setTimeout`. */
const MAX_DELAY_MS = 60 * 60_000;

/** Whether the clock port has reached `isoTime`; false for undefined. Renders again at that moment. */
export function useHasPassed(isoTime: string | undefined): boolean {
  const { clock } = usePorts();
  const timeMs = isoTime === undefined ? Infinity : Date.parse(isoTime);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkTime() {
        clearTimeout(timer);
        const remainingMs = timeMs - clock.getNow().getTime();
        if (remainingMs > 0) timer = setTimeout(checkTime, Math.min(remainingMs, MAX_DELAY_MS));
        onChange();
      }

      checkTime();
      const unsubscribe = clock.subscribe(checkTime);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, timeMs],
  );

  return useSyncExternalStore(subscribe, () => clock.getNow().getTime() >= timeMs);
}
