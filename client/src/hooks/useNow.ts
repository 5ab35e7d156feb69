import { useEffect, useState } from 'react';

import { usePorts } from '../ports/PortsContext';

const TICK_INTERVAL_MS = 30_000;

/** Returns the clock port's time, refreshed often enough for text that shows minutes. */
export function useNow(): Date {
  const { clock } = usePorts();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);

  return now;
}
