import { performance } from 'node:perf_hooks';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { EventLoopBudget } from './event-loop-budget';
import { FairQueue } from './fair-queue';

/** Leaves most of the connection pool to other work. */
const TOTAL_CONCURRENCY = 4;
/** Event loop time that a user may take at once: about the snapshot of 1,000 nodes. */
const BURST_MS = 100;

/**
 * Runs the steps of large reads, such as the pages of an export, one at a time per user and
 * within the user's share of the event loop.
 */
export class BulkScheduler {
  private readonly queue = new FairQueue({
    name: 'bulk-steps',
    concurrencyPerClient: 1,
    totalConcurrency: TOTAL_CONCURRENCY,
  });
  /** A delayed user waits here, where it occupies no slot of `queue`. */
  private readonly userQueue = new FairQueue({ name: 'bulk-users', concurrencyPerClient: 1 });
  private readonly budget = new EventLoopBudget({ burstMs: BURST_MS });

  recordRequest(clientKey: string): void {
    this.budget.recordRequest(clientKey);
  }

  /** `step` should take a few milliseconds, and must wait neither for the client nor for a step. */
  runStep<Result>(userId: string, step: () => Promise<Result>): Promise<Result> {
    return this.userQueue.runTask(userId, async () => {
      const delayMs = this.budget.getDelayMs(userId);
      if (delayMs > 0) await waitForDelay(delayMs);
      return this.queue.runTask(userId, async () => {
        const startUtilization = performance.eventLoopUtilization();
        const result = await step();
        this.budget.consumeTime(userId, performance.eventLoopUtilization(startUtilization).active);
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
}
