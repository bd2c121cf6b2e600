import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down from mount. It reads the clock, since timers pause while the mail app is open. */
export function useCooldown(durationMs: number) {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [elapsedMs, setElapsedMs] = useState(0);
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
