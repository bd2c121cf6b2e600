import type { Clock, Timer } from '../platform/clock';

/** Also bounds the packets that are no messages, such as PINGREQ, of which one chunk holds 8,192. */
const MAX_PACKETS_PER_SECOND = 1000;
const PACKET_INTERVAL_MS = 1000 / MAX_PACKETS_PER_SECOND;

/** A token bucket for the packets of one connection. */
export class PacketThrottle {
  private packetQuota = MAX_PACKETS_PER_SECOND;
  private lastRefillTimeMs = 0;
  private refillTimer: Timer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onRefilled: () => void,
  ) {}

  /** A chunk is always read whole, so the quota can become negative. */
  consumeQuota(packetCount: number): void {
    const timeMs = this.clock.getTimeMs();
    const refill = Math.max(timeMs - this.lastRefillTimeMs, 0) / PACKET_INTERVAL_MS;
    this.lastRefillTimeMs = timeMs;
    this.packetQuota = Math.min(this.packetQuota + refill, MAX_PACKETS_PER_SECOND) - packetCount;
    if (this.packetQuota >= 0) return;
    this.refillTimer?.cancel();
    this.refillTimer = this.clock.startTimeout(-this.packetQuota * PACKET_INTERVAL_MS, () => {
      this.refillTimer = null;
      this.onRefilled();
    });
  }

  isExhausted(): boolean {
    return this.refillTimer !== null;
  }

  stop(): void {
    this.refillTimer?.cancel();
  }
}
