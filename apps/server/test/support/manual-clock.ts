import { createClock } from '@sinonjs/fake-timers';

export type ManualClock = ReturnType<typeof createManualClock>;

/** A `Clock` that starts at the system time and moves only when a test advances it. */
export function createManualClock() {
  const fakeClock = createClock(Date.now());
  return {
    getTimeMs: () => fakeClock.now,
    getDate: () => new Date(fakeClock.now),
    getMonotonicTimeMs: () => fakeClock.performance.now(),
    startTimeout(delayMs: number, callback: () => void) {
      const handle = fakeClock.setTimeout(callback, delayMs);
      return { cancel: () => fakeClock.clearTimeout(handle) };
    },
    startInterval(intervalMs: number, callback: () => void) {
      const handle = fakeClock.setInterval(callback, intervalMs);
      return { cancel: () => fakeClock.clearInterval(handle) };
    },
    /** Runs every due timer in order. Does not wait for the I/O that a timer starts. */
    async advanceTime(durationMs: number) {
      await fakeClock.tickAsync(durationMs);
    },
    /** Sets the system clock by `offsetMs`, without any time passing. */
    shiftSystemTime(offsetMs: number) {
      fakeClock.setSystemTime(fakeClock.now + offsetMs);
    },
    /** For hours and days: runs each due timer once, at the new time. */
    jumpTime(durationMs: number) {
      fakeClock.jump(durationMs);
    },
  };
}
