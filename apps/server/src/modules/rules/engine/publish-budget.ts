import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../platform/clock';
import type { RequestedWrite } from '../../state';
import { PUBLISH_INTERVAL_MS } from '../core/evaluation';

/** Leaves some of the 100 messages with which the firmware boots to the node's own reports. */
const MAX_BURST_MS = 90 * PUBLISH_INTERVAL_MS;
const MAX_TRACKED_NODE_COUNT = 100_000;

/**
 * Paces the writes of all rules to a node. Each write causes a report, and firmware without budget
 * drops its reports, also those that a `stopCondition` waits for.
 */
export class PublishBudget {
  /** The monotonic time at which the firmware has regained what writes have used. */
  private readonly refillTimesMs = new LRUCache<string, number>({ max: MAX_TRACKED_NODE_COUNT });
  private readonly recordedWrites = new WeakSet<RequestedWrite>();

  constructor(private readonly clock: Pick<Clock, 'getMonotonicTimeMs'>) {}

  getDelayMs(nodeId: string): number {
    return Math.max(Math.ceil(this.getRefillDelayMs(nodeId)) - MAX_BURST_MS, 0);
  }

  /**
   * Counts each write once. A write of a person or a program is never held back, so it uses up only
   * the burst: a steady flow of them would otherwise block every rule.
   */
  recordWrites(writes: RequestedWrite[]): void {
    for (const requestedWrite of writes.filter((write) => !this.recordedWrites.has(write))) {
      const { write, source } = requestedWrite;
      const previousDelayMs = this.getRefillDelayMs(write.nodeId);
      const isPaced = source?.type === 'rule' || source?.type === 'timedWrite';
      const maxDelayMs = isPaced ? Infinity : Math.max(previousDelayMs, MAX_BURST_MS);
      const delayMs = Math.min(previousDelayMs + PUBLISH_INTERVAL_MS, maxDelayMs);
      this.refillTimesMs.set(write.nodeId, this.clock.getMonotonicTimeMs() + delayMs);
      if (isPaced) this.recordedWrites.add(requestedWrite);
    }
  }

  private getRefillDelayMs(nodeId: string): number {
    return Math.max((this.refillTimesMs.get(nodeId) ?? 0) - this.clock.getMonotonicTimeMs(), 0);
  }
}
