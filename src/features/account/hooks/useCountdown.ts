import { useEffect, useState } from 'react';

import { CLOCK } from '../../../shared/device';
import { useService } from '../../../shared/di';

const SECOND_MS = 1000;

/** Counts by the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const clock = useService(CLOCK);
  const [endTimeMs, setEndTimeMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endTimeMs - clock.getCurrentTime().getTime()) / SECOND_MS)));
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [clock, endTimeMs, isRunning]);

  function restart(): void {
    setEndTimeMs(clock.getCurrentTime().getTime() + durationSeconds * SECOND_MS);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart };
}
