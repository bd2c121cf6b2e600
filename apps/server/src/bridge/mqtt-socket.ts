import type { Socket } from 'node:net';
import type { TLSSocket } from 'node:tls';
import { generate, writeToStream, type Packet } from 'mqtt-packet';
import type { Platform } from '../platform/platform';
import { PacketParser } from './packet-parser';
import { PacketSplitter } from './packet-splitter';
import { PacketThrottle } from './packet-throttle';

// The cache would hold 65,536 buffers.
writeToStream.cacheNumbers = false;

/** Periodic checks cost less than restarting a timer for each packet. */
const CHECKS_PER_SILENCE_TIMEOUT = 10;

const parser = new PacketParser();

/** Runs all tasks that are added before the first one is due in one callback of `schedule`. */
function createTaskBatcher(schedule: (callback: () => void) => void) {
  let tasks: (() => void)[] = [];
  function runTasks(): void {
    const dueTasks = tasks;
    tasks = [];
    for (const task of dueTasks) task();
  }
  return (task: () => void) => {
    if (tasks.push(task) === 1) schedule(runTasks);
  };
}

const deferChunk = createTaskBatcher(setImmediate);
const deferAcknowledgement = createTaskBatcher((callback) => process.nextTick(callback));

export interface SocketListener {
  /** Called whenever the node has sent something, even a part of a packet. */
  handleActivity(): void;
  handlePacket(packet: Packet): void;
}

/**
 * Exchanges MQTT packets with a node, within the limits on their size and rate.
 *
 * Reading, processing and acknowledging each run for all connections in a row, which keeps their
 * code in the CPU's caches.
 */
export class MqttSocket {
  isClosed = false;
  /** From the CONNECT packet, for the log. */
  clientId?: string;
  /** Called just before the socket closes, the last moment for `resetConnection`. */
  onClosing?: () => void;
  private readonly splitter = new PacketSplitter();
  private readonly throttle: PacketThrottle;
  /** A client may send packets without waiting for the CONNACK. */
  private readonly heldPackets: Packet[] = [];
  private listener?: SocketListener;
  private onFirstPacket?: (packet: Packet) => void;
  private isSuspended = false;
  private isPaused = false;
  private needsDrain = false;
  private pendingTaskCount = 0;
  private pendingChunkCount = 0;
  private silentCheckCount = 0;
  private silenceTimer?: NodeJS.Timeout;

  /** `tlsSocket` has completed a mutual TLS handshake over `tcpSocket`. */
  constructor(
    readonly tlsSocket: TLSSocket,
    private readonly tcpSocket: Socket,
    private readonly dependencies: Pick<Platform, 'clock' | 'logger'>,
  ) {
    this.throttle = new PacketThrottle(dependencies.clock, () => this.updateFlow());
    tlsSocket
      .on('data', (chunk: Buffer) => this.receiveChunk(chunk))
      .on('drain', () => this.setNeedsDrain(false))
      // Deferred like the chunks, so that those already read are still processed.
      .on('error', (error: Error) => setImmediate(() => this.close(error)))
      .on('close', () => setImmediate(() => this.close()));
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
    try {
      this.writeBytes(generate(packet));
    } catch (cause) {
      // The parser accepts some malformed packets, such as an empty SUBSCRIBE, that have no reply.
      this.close(new Error(`MQTT reply is invalid: type=${packet.cmd}`, { cause }));
    }
  }

  sendAcknowledgement(messageId: Packet['messageId']): void {
    const bytes = generate({ cmd: 'puback', messageId });
    deferAcknowledgement(() => this.writeBytes(bytes));
  }

  /** Closes the connection once the node has sent nothing for `timeoutMs`. */
  startInactivityTimeout(timeoutMs: number): void {
    if (this.isClosed) return;
    this.silenceTimer = setInterval(() => {
      // The node's packets wait unread during backpressure, unless the node itself does not read.
      if (this.isPaused && !this.needsDrain) return;
      if (++this.silentCheckCount <= CHECKS_PER_SILENCE_TIMEOUT) return;
      this.close(new Error(`Connection timed out: timeoutMs=${timeoutMs}`));
    }, timeoutMs / CHECKS_PER_SILENCE_TIMEOUT);
  }

  /** While suspended, the socket is not read, so TCP flow control slows the node down. */
  setSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return;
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
    clearInterval(this.silenceTimer);
    this.onClosing?.();
    this.tlsSocket.destroy();
  }

  private writeBytes(bytes: Buffer): void {
    if (this.tlsSocket.writable && !this.tlsSocket.write(bytes)) this.setNeedsDrain(true);
  }

  private setNeedsDrain(needsDrain: boolean): void {
    this.needsDrain = needsDrain;
    this.updateFlow();
  }

  private receiveChunk(chunk: Buffer): void {
    this.silentCheckCount = 0;
    if (++this.pendingChunkCount > 1) this.updateFlow();
    deferChunk(() => this.processChunk(chunk));
  }

  private processChunk(chunk: Buffer): void {
    this.pendingChunkCount--;
    if (this.isClosed) return;
    this.listener?.handleActivity();
    try {
      const packets = this.splitter.splitChunk(chunk);
      this.throttle.consumeQuota(packets.length);
      for (const bytes of packets) this.receivePacket(parser.parsePacket(bytes));
    } catch (cause) {
      this.close(new Error('MQTT packet was not parsed', { cause }));
    }
    this.updateFlow();
  }

  private receivePacket(packet: Packet): void {
    const { listener, onFirstPacket } = this;
    if (this.isClosed) return;
    this.onFirstPacket = undefined;
    try {
      if (listener) listener.handlePacket(packet);
      else if (onFirstPacket) onFirstPacket(packet);
      else this.heldPackets.push(packet);
    } catch (cause) {
      // No packet may end the process.
      this.close(new Error(`MQTT packet was not processed: type=${packet.cmd}`, { cause }));
    }
  }

  private updateFlow(): void {
    const isBacklogged =
      this.heldPackets.length > 0 || this.pendingTaskCount > 0 || this.pendingChunkCount > 1;
    const isPaused =
      this.isSuspended || isBacklogged || this.needsDrain || this.throttle.isExhausted();
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    if (isPaused) this.tlsSocket.pause();
    else this.tlsSocket.resume();
  }
}
