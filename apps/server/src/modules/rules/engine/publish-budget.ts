import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../platform/clock';
import { PUBLISH_INTERVAL_MS } from '../core/evaluation';

/** Leaves some of the 100 messages with which the firmware boots to the node's own reports. */
const MAX_BURST_SIZE = 90;
const MAX_TRACKED_NODE_COUNT = 100_000;

/**
 * Paces the writes of all rules to a node. Each write causes a report, and firmware without budget
 * drops its reports, also those that a `stopCondition` waits for.
 */
export class PublishBudget {
  /** The monotonic time at which the firmware has regained what rules have used. */
  private readonly refillTimesMs = new LRUCache<string, number>({ max: MAX_TRACKED_NODE_COUNT });

  constructor(private readonly clock: Pick<Clock, 'getMonotonicTimeMs'>) {}

  getDelayMs(nodeId: string): number {
    return Math.max(
      Math.ceil(this.getRefillDelayMs(nodeId)) - MAX_BURST_SIZE * PUBLISH_INTERVAL_MS,
      0,
    );
  }

  recordWrite(nodeId: string): void {
    const refillDelayMs = this.getRefillDelayMs(nodeId) + PUBLISH_INTERVAL_MS;
    this.refillTimesMs.set(nodeId, this.clock.getMonotonicTimeMs() + refillDelayMs);
  }

  private getRefillDelayMs(nodeId: string): number {
    return Math.max((this.refillTimesMs.get(nodeId) ?? 0) - this.clock.getMonotonicTimeMs(), 0);
  }
}
