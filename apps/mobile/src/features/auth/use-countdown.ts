import { useEffect, useState } from 'react';

/** Counts down against the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSec: number): {
  remainingSec: number;
  restartCountdown: () => void;
} {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSec = Math.floor(Math.max(0, nowMs - startedAtMs) / 1000);
  const remainingSec = Math.max(0, durationSec - elapsedSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return { remainingSec, restartCountdown: () => setStartedAtMs(Date.now()) };
}
