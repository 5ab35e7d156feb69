import { useEffect, useState } from 'react';

import { usePorts } from '../../../ports/PortsContext';

const TICK_INTERVAL_MS = 250;

/** Counts seconds down against the clock, since timers stop while the user is in their mail app. */
export function useCountdown(initialSeconds: number) {
  const { clock } = usePorts();
  const getDeadlineMs = (seconds: number) => clock.getNow().getTime() + seconds * 1000;
  const [deadlineMs, setDeadlineMs] = useState(() => getDeadlineMs(initialSeconds));
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - clock.getNow().getTime()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, deadlineMs, isRunning]);

  function startCountdown(seconds: number) {
    setDeadlineMs(getDeadlineMs(seconds));
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, startCountdown] as const;
}
