import type { IPublishPacket } from 'mqtt-packet';
import type { BoardClock } from '../board/board-clock';

const RETRANSMISSION_INTERVAL_MS = 1000;
const MESSAGE_LIFETIME_MS = 30_000;

interface OutboxEntry {
  packet: IPublishPacket;
  expiryTime: number;
  onAcknowledged?: () => void;
  retransmissionTimer?: NodeJS.Timeout;
}

/**
 * Unacknowledged QoS 1 messages. Retransmission uses real time, since it waits for a real broker;
 * expiry uses the board's clock.
 */
export class Outbox {
  private readonly entries = new Map<number | undefined, OutboxEntry>();

  constructor(
    private readonly clock: BoardClock,
    /** Returns false while the client is disconnected. */
    private readonly sendPacket: (packet: IPublishPacket) => boolean,
  ) {}

  addMessage(packet: IPublishPacket, onAcknowledged?: () => void): void {
    const entry = {
      packet,
      onAcknowledged,
      expiryTime: this.clock.getTime() + MESSAGE_LIFETIME_MS,
    };
    this.entries.set(packet.messageId, entry);
    this.transmitEntry(entry);
  }

  acknowledgeMessage(messageId: number | undefined): void {
    const entry = this.entries.get(messageId);
    if (!entry) return;
    this.removeEntry(entry);
    entry.onAcknowledged?.();
  }

  transmitMessages(): void {
    for (const entry of this.entries.values()) this.transmitEntry(entry);
  }

  clearMessages(): void {
    for (const entry of this.entries.values()) this.removeEntry(entry);
  }

  private transmitEntry(entry: OutboxEntry): void {
    if (entry.expiryTime <= this.clock.getTime()) {
      this.removeEntry(entry);
      return;
    }
    clearTimeout(entry.retransmissionTimer);
    entry.retransmissionTimer = setTimeout(
      () => this.transmitEntry(entry),
      RETRANSMISSION_INTERVAL_MS,
    );
    if (this.sendPacket(entry.packet)) entry.packet.dup = true;
  }

  private removeEntry(entry: OutboxEntry): void {
    clearTimeout(entry.retransmissionTimer);
    this.entries.delete(entry.packet.messageId);
  }
}
