import { PARAM_WRITE_TIMEOUT_MS, type WriteRequest } from '@sdc/contracts';
import type { IPublishPacket, ISubscribePacket, IUnsubscribePacket, Packet } from 'mqtt-packet';
import type { UpdateTracker } from '../modules/firmware';
import type {
  PresenceService,
  ReportedState,
  ReportGapDetector,
  WriteDelivery,
} from '../modules/state';
import type { Timer } from '../platform/clock';
import type { DuplicateFilter } from './duplicate-filter';
import { ErasureLink } from './erasure-link';
import { MessageProcessor, type ProcessorDependencies } from './message-processor';
import { MessageQueue } from './message-queue';
import type { MqttSocket, SocketListener } from './mqtt-socket';
import { PROBE_PAYLOAD, serializeWrites } from './payloads/params-payload';
import { PresenceMonitor, type MonitoredConnection } from './presence-monitor';
import { NodeTopics } from './topics';
import { UpdateLink } from './update-link';

const MAX_MESSAGE_ID = 65_535;
/** Granted whatever the node asks for: at QoS 0 it would acknowledge neither writes nor probes. */
const DELIVERY_QOS = 1;
const SUBSCRIPTION_FAILURE_CODE = 0x80;
/** Firmware that has rebooted sends its boot report right after it subscribes. */
const REFRESH_DELAY_MS = 2000;

export interface ConnectionDependencies extends ProcessorDependencies {
  presenceService: PresenceService;
  reportGapDetector: ReportGapDetector;
  updateTracker: UpdateTracker;
}

interface UnacknowledgedWrite {
  timer: Timer;
  onDelivered: () => void;
}

/** The MQTT session of an authenticated node. No message is retained or routed to another node. */
export class NodeConnection implements MonitoredConnection, SocketListener {
  updateLink?: UpdateLink;
  private readonly topics: NodeTopics;
  private readonly presenceMonitor: PresenceMonitor;
  private readonly writesByMessageId = new Map<Packet['messageId'], UnacknowledgedWrite>();
  private readonly erasureLink = new ErasureLink({
    sendWrites: (writes, onDelivered) =>
      this.sendTrackedWrites({ writes, timeoutMs: PARAM_WRITE_TIMEOUT_MS, onDelivered }),
    onDelivered: (id) =>
      void this.closeOnFailure(
        'Erasure was not deleted',
        this.dependencies.reportService.deleteErasure(id),
      ),
  });
  private messageQueue?: MessageQueue;
  private state?: ReportedState;
  private refreshTimer?: Timer;
  private lastMessageId = 0;
  private isReplaced = false;

  constructor(
    readonly nodeId: string,
    readonly socket: MqttSocket,
    private readonly dependencies: ConnectionDependencies,
  ) {
    this.topics = new NodeTopics(nodeId);
    this.presenceMonitor = new PresenceMonitor(this, dependencies.clock);
  }

  async open(duplicateFilter: DuplicateFilter, onClosed: () => void): Promise<void> {
    const { presenceService, reportService, updateTracker, clock } = this.dependencies;
    const { nodeId, socket, topics } = this;
    try {
      await presenceService.registerConnection(nodeId);
      this.state = await reportService.loadState(nodeId);
      this.state.correctionSender = { clock, sendWrites: (writes) => this.sendOwnWrites(writes) };
      this.erasureLink.addErasures(this.state.erasures);
      const sendMessage = (payload: string, topic: string) => this.sendMessage(payload, topic);
      this.updateLink = new UpdateLink({ state: this.state, topics, updateTracker, sendMessage });
      const processor = new MessageProcessor(
        this.state,
        this.updateLink,
        this.erasureLink,
        this.dependencies,
      );
      this.messageQueue = new MessageQueue({ clock, socket, processor, duplicateFilter });
      this.presenceMonitor.start();
    } finally {
      // This process can mark the node offline only after the registration.
      if (socket.isClosed) this.handleClosing(onClosed);
      else socket.onClosing = () => this.handleClosing(onClosed);
    }
  }

  close(): void {
    this.messageQueue?.stop();
    this.socket.close();
  }

  /** Closes the connection and leaves the node's presence to its successor. */
  closeAsReplaced(): void {
    this.isReplaced = true;
    this.close();
  }

  handleActivity(): void {
    this.presenceMonitor.recordActivity();
  }

  handlePacket(packet: Packet): void {
    if (packet.cmd !== 'publish') this.recordTraffic();
    if (packet.cmd === 'publish') this.receiveMessage(packet);
    else if (packet.cmd === 'puback') this.handleAcknowledgement(packet);
    else if (packet.cmd === 'subscribe') void this.acceptSubscriptions(packet);
    else if (packet.cmd === 'unsubscribe') this.removeSubscriptions(packet);
    else if (packet.cmd === 'pingreq') this.socket.sendPacket({ cmd: 'pingresp' });
    else if (packet.cmd === 'disconnect') this.socket.close();
    else this.socket.close(new Error(`Unexpected MQTT packet: type=${packet.cmd}`));
  }

  deliverWrites(delivery: WriteDelivery): boolean {
    if (!this.presenceMonitor.isOnline()) return false;
    this.sendTrackedWrites(delivery);
    return true;
  }

  handleRelease(): void {
    this.state?.clearValues();
    const task = this.dependencies.reportService
      .loadState(this.nodeId)
      .then(({ erasures }) => this.erasureLink.addErasures(erasures));
    // A boot report follows the mapping that caused the release, and must wait for the erasure.
    void this.socket.suspendDuringTask(this.closeOnFailure('Erasures were not loaded', task));
  }

  sendProbe(): void {
    this.sendMessage(PROBE_PAYLOAD);
  }

  hasPendingMessages(): boolean {
    return this.messageQueue?.hasMessages() ?? false;
  }

  async waitForConfig(): Promise<void> {
    await this.messageQueue?.waitForConfig();
  }

  async savePresence(presence: { isOnline: boolean }): Promise<void> {
    if (!this.isReplaced)
      await this.dependencies.presenceService.setPresence(this.nodeId, presence);
  }

  private receiveMessage(packet: IPublishPacket): void {
    const { topic, qos } = packet;
    const kind = this.topics.getMessageKind(topic);
    // The commit of a report stores its time.
    if (kind !== 'report') this.recordTraffic();
    // Firmware never uses QoS 2.
    if (kind !== null && qos !== 2) this.messageQueue?.addMessage(kind, packet);
    else this.socket.close(new Error(`Publish refused: topic=${topic}, qos=${qos}`));
  }

  private recordTraffic(): void {
    if (!this.hasPendingMessages()) this.dependencies.reportGapDetector.recordTraffic(this.nodeId);
  }

  /** These are no user's writes, so they have no status and no activity entry. */
  private sendOwnWrites(writes: WriteRequest[]): void {
    if (writes.length > 0) this.sendMessage(serializeWrites(writes));
  }

  private sendTrackedWrites({ writes, timeoutMs, onDelivered }: Omit<WriteDelivery, 'nodeId'>) {
    if (this.socket.isClosed) return;
    const timer = this.dependencies.clock.startTimeout(timeoutMs, () => this.close());
    this.writesByMessageId.set(this.sendMessage(serializeWrites(writes)), { timer, onDelivered });
  }

  private closeOnFailure(message: string, task: Promise<void>): Promise<void> {
    return task.catch((cause: unknown) => this.socket.close(new Error(message, { cause })));
  }

  private handleAcknowledgement({ messageId }: Packet): void {
    const write = this.writesByMessageId.get(messageId);
    this.writesByMessageId.delete(messageId);
    write?.timer.cancel();
    write?.onDelivered();
  }

  /** Stores the presence first, so a node that has its SUBACK is online in the API. */
  private async acceptSubscriptions({ messageId, subscriptions }: ISubscribePacket): Promise<void> {
    const hasWriteTopic = subscriptions.some(({ topic }) => topic === this.topics.writeTopic);
    if (hasWriteTopic) {
      this.refreshTimer ??= this.dependencies.clock.startTimeout(REFRESH_DELAY_MS, () => {
        this.erasureLink.stopAwaitingBootReport();
        this.sendOwnWrites(this.state?.listRefreshWrites() ?? []);
      });
      await this.socket.suspendDuringTask(this.presenceMonitor.handleSubscription());
    }
    if (subscriptions.some(({ topic }) => topic === this.topics.offerTopic)) {
      const task = this.dependencies.updateTracker.recordSignal(this.nodeId, {
        type: 'subscription',
      });
      await this.socket.suspendDuringTask(this.closeOnFailure('Subscription was not saved', task));
    }
    const granted = subscriptions.map(({ topic }) =>
      this.topics.canSubscribe(topic) ? DELIVERY_QOS : SUBSCRIPTION_FAILURE_CODE,
    );
    this.socket.sendPacket({ cmd: 'suback', messageId, granted });
    if (hasWriteTopic) this.erasureLink.handleSubscription();
    this.updateLink?.handleSubscriptions(subscriptions.map(({ topic }) => topic));
  }

  private removeSubscriptions({ messageId, unsubscriptions }: IUnsubscribePacket): void {
    if (unsubscriptions.includes(this.topics.writeTopic))
      this.presenceMonitor.handleUnsubscription();
    this.socket.sendPacket({ cmd: 'unsuback', messageId, granted: [] });
  }

  /** Returns the message id. */
  private sendMessage(payload: string, topic = this.topics.writeTopic): number {
    this.lastMessageId = (this.lastMessageId % MAX_MESSAGE_ID) + 1;
    this.socket.sendPacket({
      cmd: 'publish',
      topic,
      payload,
      messageId: this.lastMessageId,
      qos: DELIVERY_QOS,
      dup: false,
      retain: false,
    });
    return this.lastMessageId;
  }

  private handleClosing(onClosed: () => void): void {
    for (const { timer } of this.writesByMessageId.values()) timer.cancel();
    // A write must not reach the node after it has been rejected.
    if (this.writesByMessageId.size > 0) this.socket.resetConnection();
    this.presenceMonitor.stop();
    this.refreshTimer?.cancel();
    void this.savePresence({ isOnline: false });
    // Messages received before the close are still processed, unless a new connection stops that.
    if (this.messageQueue?.hasMessages()) this.messageQueue.setEmptyCallback(onClosed);
    else onClosed();
  }
}
