import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Reads the clock, since timers pause while the mail app is open. */
export function useCooldown(durationMs: number, initialStartTimeMs: number) {
  const [startedAtMs, setStartedAtMs] = useState(initialStartTimeMs);
  const [elapsedMs, setElapsedMs] = useState(() => Date.now() - initialStartTimeMs);
  const remainingSeconds = Math.max(0, Math.round((durationMs - elapsedMs) / 1000));
  const isActive = remainingSeconds > 0;

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAtMs), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, startedAtMs]);

  function restartCooldown() {
    setStartedAtMs(Date.now());
    setElapsedMs(0);
  }

  return { remainingSeconds, restartCooldown };
}
