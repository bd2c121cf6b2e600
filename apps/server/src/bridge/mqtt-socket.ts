import type { Socket } from 'node:net';
import type { TLSSocket } from 'node:tls';
import { generate, parser as createParser, writeToStream, type Packet } from 'mqtt-packet';
import type { Infrastructure } from '../infrastructure/infrastructure';
import { MAX_PACKET_BYTES, PacketSizeGuard } from './packet-size-guard';
import { PacketThrottle } from './packet-throttle';

// The cache would hold 65,536 buffers.
writeToStream.cacheNumbers = false;

export interface SocketListener {
  /** Called whenever the node has sent something, even a part of a packet. */
  handleActivity(): void;
  handlePacket(packet: Packet): void;
}

/** Exchanges MQTT packets with a node, within the limits on their size and rate. */
export class MqttSocket {
  isClosed = false;
  /** From the CONNECT packet, for the log. */
  clientId?: string;
  /** Called just before the socket closes, the last moment for `resetConnection`. */
  onClosing?: () => void;
  private readonly parser = createParser();
  private readonly packetSizeGuard = new PacketSizeGuard();
  private readonly throttle: PacketThrottle;
  /** A client may send packets without waiting for the CONNACK. */
  private readonly heldPackets: Packet[] = [];
  private listener?: SocketListener;
  private onFirstPacket?: (packet: Packet) => void;
  private isSuspended = false;
  private pendingTaskCount = 0;

  /** `tlsSocket` has completed a mutual TLS handshake over `tcpSocket`. */
  constructor(
    readonly tlsSocket: TLSSocket,
    private readonly tcpSocket: Socket,
    private readonly dependencies: Pick<Infrastructure, 'clock' | 'logger'>,
  ) {
    const updateFlow = () => this.updateFlow();
    const closeWithError = (error: Error) => this.close(error);
    this.throttle = new PacketThrottle(dependencies.clock, updateFlow);
    this.parser.on('packet', (packet) => this.receivePacket(packet)).on('error', closeWithError);
    tlsSocket
      .on('data', (chunk: Buffer) => this.receiveChunk(chunk))
      .on('drain', updateFlow)
      .on('timeout', () => this.close(new Error('Connection timed out')))
      .on('error', closeWithError)
      .on('close', () => this.close());
  }

  /** Passes the first packet to `callback`, and holds the later ones until `setListener`. */
  readFirstPacket(callback: (packet: Packet) => void): void {
    this.onFirstPacket = callback;
  }

  setListener(listener: SocketListener): void {
    this.listener = listener;
    for (const packet of this.heldPackets.splice(0)) this.receivePacket(packet);
    this.updateFlow();
  }

  sendPacket(packet: Packet): void {
    if (!this.tlsSocket.writable) return;
    try {
      this.tlsSocket.write(generate(packet));
    } catch (cause) {
      // The parser accepts some malformed packets, such as an empty SUBSCRIBE, that have no reply.
      this.close(new Error(`MQTT reply is invalid: type=${packet.cmd}`, { cause }));
    }
  }

  /** While suspended, the socket is not read, so TCP flow control slows the node down. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.updateFlow();
  }

  async suspendDuringTask(task: Promise<void>): Promise<void> {
    this.pendingTaskCount++;
    this.updateFlow();
    await task;
    this.pendingTaskCount--;
    this.updateFlow();
  }

  /** Unlike a normal close, a reset discards the data that the kernel is still retransmitting. */
  resetConnection(): void {
    if (!this.tcpSocket.destroyed && this.tlsSocket.writable) this.tcpSocket.resetAndDestroy();
  }

  close(error?: Error): void {
    if (this.isClosed) return;
    this.isClosed = true;
    const { clientId } = this;
    if (error) this.dependencies.logger.info({ err: error, clientId }, 'MQTT connection failed');
    this.throttle.stop();
    this.onClosing?.();
    this.tlsSocket.destroy();
  }

  private receiveChunk(chunk: Buffer): void {
    const previousPacketCount = this.packetSizeGuard.packetCount;
    if (!this.packetSizeGuard.acceptChunk(chunk)) {
      this.close(new Error(`MQTT packet exceeds the limit: maxBytes=${MAX_PACKET_BYTES}`));
      return;
    }
    this.listener?.handleActivity();
    this.throttle.consumeQuota(this.packetSizeGuard.packetCount - previousPacketCount);
    try {
      this.parser.parse(chunk);
    } catch (cause) {
      // No packet may end the process, whether the parser or the listener throws.
      this.close(new Error('MQTT packet was not processed', { cause }));
    }
    this.updateFlow();
  }

  private receivePacket(packet: Packet): void {
    const { listener, onFirstPacket } = this;
    if (this.isClosed) return;
    this.onFirstPacket = undefined;
    if (listener) listener.handlePacket(packet);
    else if (onFirstPacket) onFirstPacket(packet);
    else this.heldPackets.push(packet);
  }

  private updateFlow(): void {
    const { tlsSocket } = this;
    const isBacklogged =
      this.heldPackets.length > 0 || this.pendingTaskCount > 0 || tlsSocket.writableNeedDrain;
    if (this.isSuspended || isBacklogged || this.throttle.isExhausted()) tlsSocket.pause();
    else tlsSocket.resume();
  }
}
