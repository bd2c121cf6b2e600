import { HOUR_MS, MINUTE_MS } from '../../platform/clock';

/** Let's Encrypt allows five failed validations of a name per hour. */
const RETRY_DELAYS_MS = [2, 15, 15, 30, 60, 180].map((minuteCount) => minuteCount * MINUTE_MS);
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
/** A restart usually follows a repair, but may also be part of a crash loop. */
const MAX_RESTART_DELAY_MS = 15 * MINUTE_MS;

interface Attempts {
  attemptCount: number;
  attemptedAt: Date;
  minRetryDelayMs: number;
}

export function getRetryTimeMs(attempts: Attempts, { isRestart = false } = {}): number {
  const backoffMs = RETRY_DELAYS_MS[attempts.attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
  const delayMs = isRestart ? Math.min(backoffMs, MAX_RESTART_DELAY_MS) : backoffMs;
  return attempts.attemptedAt.getTime() + Math.max(delayMs, attempts.minRetryDelayMs);
}
