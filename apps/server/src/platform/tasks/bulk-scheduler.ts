import { performance } from 'node:perf_hooks';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { FairQueue } from './fair-queue';

/** Leaves most of the connection pool to other work. */
const TOTAL_CONCURRENCY = 4;
const EVENT_LOOP_SHARE = 0.2;
/** Event loop time that a user may take at once: about the snapshot of 1,000 nodes. */
const BURST_MS = 100;
const CONTENTION_WINDOW_MS = 1000;
const MAX_DELAY_MS = 1000;
const MAX_TRACKED_USER_COUNT = 10_000;

/**
 * Runs the steps of large reads, such as the pages of an export, one at a time per user. While other
 * clients send requests, a token bucket limits each user to a share of the event loop.
 */
export class BulkScheduler {
  private readonly queue = new FairQueue({
    name: 'bulk-steps',
    concurrencyPerClient: 1,
    totalConcurrency: TOTAL_CONCURRENCY,
  });
  /** A delayed user waits here, where it occupies no slot of `queue`. */
  private readonly userQueue = new FairQueue({ name: 'bulk-users', concurrencyPerClient: 1 });
  /** The time at which each user's bucket is full again. */
  private readonly refillTimesMs = new LRUCache<string, number>({ max: MAX_TRACKED_USER_COUNT });
  /** Of the last two clients, at least one differs from any given user. */
  private readonly requestTimesMs = new LRUCache<string, number>({ max: 2 });

  recordRequest(clientKey: string): void {
    this.requestTimesMs.set(clientKey, performance.now());
  }

  /** `step` should take a few milliseconds, and must wait neither for the client nor for a step. */
  runStep<Result>(userId: string, step: () => Promise<Result>): Promise<Result> {
    return this.userQueue.runTask(userId, async () => {
      const delayMs = this.getDelayMs(userId);
      if (delayMs > 0) await waitForDelay(delayMs);
      return this.queue.runTask(userId, async () => {
        const startUtilization = performance.eventLoopUtilization();
        const result = await step();
        this.consumeTime(userId, performance.eventLoopUtilization(startUtilization).active);
        return result;
      });
    });
  }

  /** Produces each chunk of `generator` in a step. */
  async *scheduleChunks<Chunk>(userId: string, generator: AsyncGenerator<Chunk, void>) {
    try {
      for (;;) {
        const result = await this.runStep(userId, () => generator.next());
        if (result.done) return;
        yield result.value;
      }
    } finally {
      await generator.return();
    }
  }

  private getDelayMs(userId: string): number {
    const nowMs = performance.now();
    const isContended = [...this.requestTimesMs].some(
      ([clientKey, timeMs]) => clientKey !== userId && nowMs - timeMs < CONTENTION_WINDOW_MS,
    );
    if (!isContended) return 0;
    return (this.refillTimesMs.get(userId) ?? 0) - nowMs - BURST_MS / EVENT_LOOP_SHARE;
  }

  private consumeTime(userId: string, activeMs: number): void {
    const nowMs = performance.now();
    const refillTimeMs = Math.max(this.refillTimesMs.get(userId) ?? 0, nowMs);
    // Work on an otherwise idle server must not accumulate a long delay.
    const maxRefillTimeMs = nowMs + BURST_MS / EVENT_LOOP_SHARE + MAX_DELAY_MS;
    this.refillTimesMs.set(
      userId,
      Math.min(refillTimeMs + activeMs / EVENT_LOOP_SHARE, maxRefillTimeMs),
    );
  }
}
