import { BatchQueue } from '../../../platform/tasks/batch-queue';

/** A `BatchQueue` of rule ids, in which each id waits at most once. */
export class EvaluationQueue {
  private readonly queue: BatchQueue<string>;
  private readonly evaluationsById = new Map<string, Promise<void>>();

  /** `evaluateBatch` must not reject. */
  constructor(maxBatchSize: number, evaluateBatch: (ruleIds: string[]) => Promise<void>) {
    this.queue = new BatchQueue(maxBatchSize, (ruleIds) => {
      for (const ruleId of ruleIds) this.evaluationsById.delete(ruleId);
      return evaluateBatch(ruleIds);
    });
  }

  /** Resolves after an evaluation that starts after the call. */
  addRule(ruleId: string): Promise<void> {
    const evaluation = this.evaluationsById.get(ruleId) ?? this.queue.processItem(ruleId);
    this.evaluationsById.set(ruleId, evaluation);
    return evaluation;
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }
}
