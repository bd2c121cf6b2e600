import { LRUCache } from 'lru-cache';

const EVENT_LOOP_SHARE = 0.2;
const CONTENTION_WINDOW_MS = 1000;
/** Work on an otherwise idle server must not accumulate a delay of more bursts than this. */
const MAX_DEFICIT_BURST_COUNT = 2;
const MAX_TRACKED_CLIENT_COUNT = 10_000;

/**
 * A token bucket that limits each client to a share of the event loop while other clients send
 * requests. `burstMs` is the event loop time that a client may take at once.
 */
export class EventLoopBudget {
  /** The time at which each client's bucket is full again. */
  private readonly refillTimesMs = new LRUCache<string, number>({ max: MAX_TRACKED_CLIENT_COUNT });
  /** Of the last two clients, at least one differs from any given client. */
  private readonly requestTimesMs = new LRUCache<string, number>({ max: 2 });
  private readonly refillDurationMs: number;

  constructor({ burstMs }: { burstMs: number }) {
    this.refillDurationMs = burstMs / EVENT_LOOP_SHARE;
  }

  recordRequest(clientKey: string): void {
    this.requestTimesMs.set(clientKey, performance.now());
  }

  /** Returns how long the client's next work must wait. */
  getDelayMs(clientKey: string): number {
    const nowMs = performance.now();
    const delayMs = (this.refillTimesMs.get(clientKey) ?? 0) - nowMs - this.refillDurationMs;
    if (delayMs <= 0) return 0;
    const isContended = [...this.requestTimesMs].some(
      ([otherKey, timeMs]) => otherKey !== clientKey && nowMs - timeMs < CONTENTION_WINDOW_MS,
    );
    return isContended ? delayMs : 0;
  }

  consumeTime(clientKey: string, activeMs: number): void {
    const nowMs = performance.now();
    const refillTimeMs = Math.max(this.refillTimesMs.get(clientKey) ?? 0, nowMs);
    const maxRefillTimeMs = nowMs + (1 + MAX_DEFICIT_BURST_COUNT) * this.refillDurationMs;
    this.refillTimesMs.set(
      clientKey,
      Math.min(refillTimeMs + activeMs / EVENT_LOOP_SHARE, maxRefillTimeMs),
    );
  }
}
