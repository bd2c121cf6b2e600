import { setImmediate as waitForImmediate } from 'node:timers/promises';

export type CompletionCallback = (error?: Error) => void;

/**
 * Processes items in order, one batch at a time. A batch holds what arrived during the previous
 * one, so batches grow with the load and an idle queue adds no delay.
 */
export class BatchQueue<Item> {
  private readonly items: Item[] = [];
  private readonly callbacks: CompletionCallback[] = [];
  private activeRun: Promise<void> | null = null;

  constructor(
    private readonly maxBatchSize: number,
    private readonly processBatch: (items: Item[]) => Promise<void>,
  ) {}

  /** Calls `callback` after the batch that holds `item`, with the error if that batch failed. */
  addItem(item: Item, callback: CompletionCallback): void {
    this.items.push(item);
    this.callbacks.push(callback);
    this.activeRun ??= this.processBatches();
  }

  processItem(item: Item): Promise<void> {
    return new Promise((resolve, reject) => {
      this.addItem(item, (error) => (error ? reject(error) : resolve()));
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  private async processBatches(): Promise<void> {
    // The first batch includes all items of this turn of the event loop.
    await waitForImmediate();
    while (this.items.length > 0) {
      const callbacks = this.callbacks.splice(0, this.maxBatchSize);
      let failure: Error | undefined;
      try {
        await this.processBatch(this.items.splice(0, this.maxBatchSize));
      } catch (error) {
        failure = new Error(`Batch failed: itemCount=${callbacks.length}`, { cause: error });
      }
      // Deferred, so that the database works on the next batch while these callbacks run.
      const completion = waitForImmediate().then(() => {
        for (const callback of callbacks) callback(failure);
      });
      if (this.items.length === 0) await completion;
    }
    this.activeRun = null;
  }
}
