import type { Client, PublishPacket } from 'aedes';
import type { CompletionCallback } from '../concurrency/batch-queue';
import type { Timer } from '../infrastructure/clock';
import type { PresenceService } from '../modules/presence/presence.service';
import type { WriteDelivery } from '../modules/writes/write-dispatcher';
import type { DuplicateFilter } from './duplicate-filter';
import { MessageProcessor, type ProcessorDependencies } from './message-processor';
import { MessageQueue } from './message-queue';
import type { NodeStream } from './node-stream';
import { PROBE_PAYLOAD, serializeWrite } from './payloads/params-payload';
import { PresenceMonitor, type MonitoredConnection } from './presence-monitor';
import { NodeTopics } from './topics';

export interface ConnectionDependencies extends ProcessorDependencies {
  presenceService: PresenceService;
}

type SentMessage = { type: 'probe' } | { type: 'write'; timer: Timer; onDelivered: () => void };

/** The MQTT connection of an authenticated node. */
export class NodeConnection implements MonitoredConnection {
  readonly nodeId: string;
  private readonly topics: NodeTopics;
  private readonly presenceMonitor: PresenceMonitor;
  /** aedes does not tell which message a PUBACK is for, but MQTT sends them in order. */
  private readonly unacknowledgedMessages: SentMessage[] = [];
  private messageQueue?: MessageQueue;
  private isReplaced = false;

  constructor(
    private readonly client: Client,
    readonly stream: NodeStream,
    private readonly dependencies: ConnectionDependencies,
  ) {
    this.nodeId = client.id;
    this.topics = new NodeTopics(this.nodeId);
    this.presenceMonitor = new PresenceMonitor(this, dependencies.clock);
    stream.onActivity = () => this.presenceMonitor.recordActivity();
  }

  async open(duplicateFilter: DuplicateFilter, onClosed: () => void): Promise<void> {
    const { presenceService, reportService, clock } = this.dependencies;
    const { nodeId, stream } = this;
    try {
      await presenceService.registerConnection(nodeId);
      const processor = new MessageProcessor(
        await reportService.loadState(nodeId),
        this.dependencies,
      );
      this.messageQueue = new MessageQueue({ clock, stream, processor, duplicateFilter });
      this.presenceMonitor.start();
    } finally {
      // This process can mark the node offline only after the registration.
      if (stream.destroyed) this.handleClosing(onClosed);
      else stream.once('closing', () => this.handleClosing(onClosed));
    }
  }

  close(): void {
    this.messageQueue?.stop();
    this.stream.destroy();
  }

  /** Closes the connection and leaves the node's presence to its successor. */
  closeAsReplaced(): void {
    this.isReplaced = true;
    this.close();
  }

  receiveMessage(packet: PublishPacket, acknowledge: CompletionCallback): void {
    const { topic, qos } = packet;
    const kind = this.topics.getMessageKind(topic);
    // aedes would hold a QoS 2 message in memory for as long as the node withholds PUBREL.
    if (kind === null || qos === 2)
      acknowledge(new Error(`Publish refused: topic=${topic}, qos=${qos}`));
    else this.messageQueue?.addMessage(kind, packet, acknowledge);
  }

  /** Resolves after the presence is stored, so a node that has its SUBACK is online in the API. */
  async acceptSubscription(topicFilter: string): Promise<boolean> {
    if (topicFilter === this.topics.writeTopic) await this.presenceMonitor.handleSubscription();
    return this.topics.canSubscribe(topicFilter);
  }

  handleUnsubscriptions(topicFilters: string[]): void {
    if (topicFilters.includes(this.topics.writeTopic)) this.presenceMonitor.handleUnsubscription();
  }

  deliverWrite({ write, timeoutMs, onDelivered }: WriteDelivery): boolean {
    if (!this.presenceMonitor.isOnline()) return false;
    const timer = this.dependencies.clock.startTimeout(timeoutMs, () => this.close());
    this.sendMessage(serializeWrite(write), { type: 'write', timer, onDelivered }, () => undefined);
    return true;
  }

  handleAcknowledgement(): void {
    const message = this.unacknowledgedMessages.shift();
    if (message?.type !== 'write') return;
    message.timer.cancel();
    message.onDelivered();
  }

  sendProbe(onSent: () => void): void {
    this.sendMessage(PROBE_PAYLOAD, { type: 'probe' }, onSent);
  }

  hasPendingMessages(): boolean {
    return this.messageQueue?.hasMessages() ?? false;
  }

  async savePresence(presence: { isOnline: boolean }): Promise<void> {
    if (!this.isReplaced)
      await this.dependencies.presenceService.setPresence(this.nodeId, presence);
  }

  private sendMessage(payload: string, message: SentMessage, onSent: () => void): void {
    this.unacknowledgedMessages.push(message);
    const topic = this.topics.writeTopic;
    this.client.publish(
      { cmd: 'publish', topic, payload, qos: 1, dup: false, retain: false },
      onSent,
    );
  }

  private handleClosing(onClosed: () => void): void {
    const writes = this.unacknowledgedMessages.filter((message) => message.type === 'write');
    for (const { timer } of writes) timer.cancel();
    // A write must not reach the node after it has been rejected.
    if (writes.length > 0) this.stream.resetConnection();
    this.presenceMonitor.stop();
    void this.savePresence({ isOnline: false });
    // Messages received before the close are still processed, unless a new connection stops that.
    if (this.messageQueue?.hasMessages()) this.messageQueue.setEmptyCallback(onClosed);
    else onClosed();
  }
}
