import { generate, parser, type Packet } from 'mqtt-packet';
import type { Duplex } from 'node:stream';
import type { BoardClock } from '../board/board-clock';
import { Outbox } from './outbox';

const KEEPALIVE_SECONDS = 120;
const MAX_MESSAGE_ID = 65_535;

interface MqttClientOptions {
  clientId: string;
  clock: BoardClock;
  reconnectDelayMs: number;
  openSocket: () => Duplex | undefined;
  onConnect: () => void;
  onMessage: (topic: string, payload: string) => void;
}

/**
 * Behaves as esp-mqtt does where MQTT.js cannot: it retransmits on an open connection, discards
 * old messages, and can stop its traffic without closing the socket.
 */
export class MqttClient {
  isConnected = false;
  private readonly subscribedTopics = new Set<string>();
  private readonly outbox: Outbox;
  private socket?: Duplex;
  private lastMessageId = 0;
  private keepaliveTimer?: NodeJS.Timeout;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly options: MqttClientOptions) {
    this.outbox = new Outbox(options.clock, (packet) => {
      if (this.isConnected) this.sendPacket(packet);
      return this.isConnected;
    });
  }

  openConnection(): void {
    this.detachSocket();
    const socket = this.options.openSocket();
    if (!socket) return;
    this.socket = socket;

    const packetParser = parser().on('packet', (packet) => {
      if (this.socket === socket) this.handlePacket(packet);
    });
    socket.on('data', (chunk: Buffer) => packetParser.parse(chunk));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.detachSocket();
      this.reconnectTimer = setTimeout(() => this.openConnection(), this.options.reconnectDelayMs);
    });
    this.sendPacket({
      cmd: 'connect',
      protocolVersion: 4,
      clientId: this.options.clientId,
      username: '?Platform=APN3|simulator',
      clean: true,
      keepalive: KEEPALIVE_SECONDS,
    });
  }

  /** Stops sending and responding. The socket stays open, as it does when a board loses power. */
  detachSocket(): void {
    clearInterval(this.keepaliveTimer);
    clearTimeout(this.reconnectTimer);
    this.socket = undefined;
    this.isConnected = false;
  }

  closeConnection(): void {
    if (this.isConnected) {
      for (const topic of this.subscribedTopics) {
        const messageId = this.allocateMessageId();
        this.sendPacket({ cmd: 'unsubscribe', messageId, unsubscriptions: [topic] });
      }
      this.sendPacket({ cmd: 'disconnect' });
    }
    this.socket?.end();
    this.detachSocket();
  }

  clearOutbox(): void {
    this.outbox.clearMessages();
  }

  subscribeToTopic(topic: string): void {
    this.subscribedTopics.add(topic);
    if (!this.isConnected) return;
    const messageId = this.allocateMessageId();
    this.sendPacket({ cmd: 'subscribe', messageId, subscriptions: [{ topic, qos: 1 }] });
  }

  publishMessage(topic: string, payload: string | Buffer, onAcknowledged?: () => void): void {
    const messageId = this.allocateMessageId();
    this.outbox.addMessage(
      { cmd: 'publish', messageId, topic, payload, qos: 1, dup: false, retain: false },
      onAcknowledged,
    );
  }

  private handlePacket(packet: Packet): void {
    if (packet.cmd === 'connack') {
      if (packet.returnCode === 0) this.handleConnect();
      else this.socket?.destroy();
    } else if (packet.cmd === 'puback') {
      this.outbox.acknowledgeMessage(packet.messageId);
    } else if (packet.cmd === 'publish') {
      // The handler runs first, so the echo of a write precedes its PUBACK.
      this.options.onMessage(packet.topic, packet.payload.toString());
      if (packet.qos === 1) this.sendPacket({ cmd: 'puback', messageId: packet.messageId });
    }
  }

  private handleConnect(): void {
    this.isConnected = true;
    const pingIntervalMs = (KEEPALIVE_SECONDS * 1000) / 2;
    this.keepaliveTimer = setInterval(() => this.sendPacket({ cmd: 'pingreq' }), pingIntervalMs);
    for (const topic of this.subscribedTopics) this.subscribeToTopic(topic);
    this.outbox.transmitMessages();
    this.options.onConnect();
  }

  private allocateMessageId(): number {
    this.lastMessageId = (this.lastMessageId % MAX_MESSAGE_ID) + 1;
    return this.lastMessageId;
  }

  private sendPacket(packet: Packet): void {
    this.socket?.write(generate(packet));
  }
}
