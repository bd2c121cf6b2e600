export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Timer {
  cancel(): void;
}

/** Source of all time-dependent behaviour. Tests supply one that they advance. */
export interface Clock {
  getTimeMs(): number;
  getDate(): Date;
  /** Has an arbitrary origin, and does not change when the system clock is set. */
  getMonotonicTimeMs(): number;
  startTimeout(delayMs: number, callback: () => void): Timer;
  startInterval(intervalMs: number, callback: () => void): Timer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getDate: () => new Date(),
  getMonotonicTimeMs: () => performance.now(),
  startTimeout(delayMs, callback) {
    const handle = setTimeout(callback, delayMs);
    return { cancel: () => clearTimeout(handle) };
  },
  startInterval(intervalMs, callback) {
    const handle = setInterval(callback, intervalMs);
    return { cancel: () => clearInterval(handle) };
  },
};
