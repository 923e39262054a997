import { useEffect, useState } from 'react';

import { useServices } from './useAppStore';

/** The current time in milliseconds, read again every intervalMs. */
export function useClockTime(intervalMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let cancelTimer = clock.scheduleTimeout(handleTimeout, intervalMs);

    function handleTimeout(): void {
      setTimeMs(clock.getTimeMs());
      cancelTimer = clock.scheduleTimeout(handleTimeout, intervalMs);
    }

    return () => cancelTimer();
  }, [clock, intervalMs]);

  return timeMs;
}
