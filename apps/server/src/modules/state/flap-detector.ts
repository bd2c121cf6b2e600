import { LRUCache } from 'lru-cache';
import type { Clock } from '../../platform/clock';

const MAX_BURST_COUNT = 20;
const REFILL_INTERVAL_MS = 30_000;
const MAX_NODE_COUNT = 20_000;

/** A token bucket per node for its changes from online to offline. */
export class FlapDetector {
  private readonly buckets = new LRUCache<string, { tokenCount: number; timeMs: number }>({
    max: MAX_NODE_COUNT,
  });

  constructor(private readonly clock: Clock) {}

  /** Returns true if the node is flapping. It stays so until it slows down. */
  recordDisconnection(nodeId: string): boolean {
    const timeMs = this.clock.getMonotonicTimeMs();
    const bucket = this.buckets.get(nodeId) ?? { tokenCount: MAX_BURST_COUNT, timeMs };
    const refillCount = (timeMs - bucket.timeMs) / REFILL_INTERVAL_MS;
    const tokenCount = Math.min(bucket.tokenCount + refillCount, MAX_BURST_COUNT) - 1;
    this.buckets.set(nodeId, { tokenCount: Math.max(tokenCount, 0), timeMs });
    return tokenCount < 0;
  }
}
