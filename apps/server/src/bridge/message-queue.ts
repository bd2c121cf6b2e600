import type { IPublishPacket } from 'mqtt-packet';
import type { Clock, Timer } from '../platform/clock';
import { computeFingerprint, type DuplicateFilter } from './duplicate-filter';
import type { MessageProcessor } from './message-processor';
import type { MqttSocket } from './mqtt-socket';
import type { MessageKind } from './topics';

const RATE_WINDOW_MS = 1000;
const MAX_MESSAGES_PER_WINDOW = 200;
/** Validating a config or a time series against its schema costs far more per byte than a report. */
const MAX_VALIDATED_BYTES_PER_WINDOW = 32 * 1024;
/** With this many unacknowledged messages, the connection is not read. */
const BACKPRESSURE_MESSAGE_COUNT = 32;
/** A commit group takes one larger report per node, since every other node waits for the group. */
const MAX_OVERLAPPING_PAYLOAD_BYTES = 1024;

interface QueuedMessage extends Pick<IPublishPacket, 'qos' | 'messageId'> {
  kind: MessageKind;
  /** Released when processing starts, so that its buffers do not outlive a garbage collection. */
  packet: IPublishPacket | null;
  fingerprint: number;
  canOverlap: boolean;
  isProcessed: boolean;
  removalCallbacks?: (() => void)[];
}

interface MessageQueueOptions {
  clock: Clock;
  socket: Pick<MqttSocket, 'sendAcknowledgement' | 'setSuspended' | 'close'>;
  processor: Pick<MessageProcessor, 'processMessage'>;
  duplicateFilter: DuplicateFilter;
}

/** The commit groups keep reports in order. A retransmission must wait for its original. */
function canOverlap(kind: MessageKind, packet: IPublishPacket): boolean {
  return kind === 'report' && !packet.dup && packet.payload.length <= MAX_OVERLAPPING_PAYLOAD_BYTES;
}

function notifyRemoval({ removalCallbacks }: QueuedMessage): void {
  removalCallbacks?.forEach((callback) => callback());
}

/** Processes and acknowledges the messages of one connection in order, at a limited rate. */
export class MessageQueue {
  private readonly messages: QueuedMessage[] = [];
  private startedCount = 0;
  private isAdvancing = false;
  private isStopped = false;
  private windowStartMs = 0;
  private windowMessageCount = 0;
  private windowValidatedByteCount = 0;
  private windowTimer: Timer | null = null;
  private emptyCallback?: () => void;

  constructor(private readonly options: MessageQueueOptions) {}

  /** Sends the PUBACK once the message is committed, or closes the connection if that fails. */
  addMessage(kind: MessageKind, packet: IPublishPacket): void {
    if (this.isStopped) return;
    this.messages.push({
      kind,
      packet,
      qos: packet.qos,
      messageId: packet.messageId,
      fingerprint: computeFingerprint(packet),
      canOverlap: canOverlap(kind, packet),
      isProcessed: false,
    });
    this.advanceQueue();
  }

  hasMessages(): boolean {
    return this.messages.length > 0;
  }

  /** Resolves once every config received so far has been acknowledged or discarded. */
  waitForConfig(): Promise<void> {
    const message = this.messages.findLast(({ kind }) => kind === 'config');
    return new Promise((resolve) => {
      if (message) (message.removalCallbacks ??= []).push(resolve);
      else resolve();
    });
  }

  /** Calls `callback` whenever the last message has been acknowledged or discarded. */
  setEmptyCallback(callback: () => void): void {
    this.emptyCallback = callback;
  }

  /** Discards the waiting messages. The node sends them again, since none was acknowledged. */
  stop(): void {
    this.isStopped = true;
    this.messages.splice(0).forEach(notifyRemoval);
    this.windowTimer?.cancel();
    this.emptyCallback?.();
  }

  private advanceQueue(): void {
    // A message can complete synchronously.
    if (this.isAdvancing) return;
    this.isAdvancing = true;
    while (this.acknowledgeNextMessage() || this.startNextMessage());
    this.isAdvancing = false;
    this.options.socket.setSuspended(this.messages.length >= BACKPRESSURE_MESSAGE_COUNT);
    if (!this.hasMessages()) this.emptyCallback?.();
  }

  private acknowledgeNextMessage(): boolean {
    const message = this.messages[0];
    if (!message?.isProcessed) return false;
    this.messages.shift();
    this.startedCount--;
    const { qos, messageId, fingerprint } = message;
    this.options.duplicateFilter.recordFingerprint(fingerprint);
    if (qos === 1) this.options.socket.sendAcknowledgement(messageId);
    notifyRemoval(message);
    return true;
  }

  private startNextMessage(): boolean {
    const message = this.messages[this.startedCount];
    const firstMessage = this.messages[0];
    if (!message?.packet || !firstMessage) return false;
    const { kind, packet, fingerprint } = message;
    const mustWait = this.startedCount > 0 && !(firstMessage.canOverlap && message.canOverlap);
    if (mustWait || !this.consumeQuota(kind, packet)) return false;

    this.startedCount++;
    message.packet = null;
    if (packet.dup && this.options.duplicateFilter.hasFingerprint(fingerprint)) {
      message.isProcessed = true;
      return true;
    }
    this.options.processor.processMessage(kind, packet, (error) => {
      if (this.isStopped) return;
      if (error) {
        this.stop();
        this.options.socket.close(error);
        return;
      }
      message.isProcessed = true;
      this.advanceQueue();
    });
    return true;
  }

  private consumeQuota(kind: MessageKind, packet: IPublishPacket): boolean {
    const { clock } = this.options;
    const elapsedMs = clock.getTimeMs() - this.windowStartMs;
    if (elapsedMs >= RATE_WINDOW_MS || elapsedMs < 0) {
      this.windowStartMs += elapsedMs;
      this.windowMessageCount = 0;
      this.windowValidatedByteCount = 0;
    }
    const isValidated = kind === 'config' || kind === 'timeSeries';
    const hasByteQuota =
      !isValidated || this.windowValidatedByteCount < MAX_VALIDATED_BYTES_PER_WINDOW;
    if (hasByteQuota && this.windowMessageCount < MAX_MESSAGES_PER_WINDOW) {
      this.windowMessageCount++;
      if (isValidated) this.windowValidatedByteCount += packet.payload.length;
      return true;
    }
    this.windowTimer ??= clock.startTimeout(RATE_WINDOW_MS - elapsedMs, () => {
      this.windowTimer = null;
      this.advanceQueue();
    });
    return false;
  }
}
