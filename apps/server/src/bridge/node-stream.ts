import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { TLSSocket } from 'node:tls';
import type { Clock, Timer } from '../infrastructure/clock';
import { MAX_PACKET_BYTES, PacketSizeGuard } from './packet-size-guard';

/** Also bounds the packets that are no messages, such as PINGREQ, of which one chunk holds 8,192. */
const MAX_PACKETS_PER_SECOND = 1000;
const PACKET_INTERVAL_MS = 1000 / MAX_PACKETS_PER_SECOND;

/**
 * The stream that aedes reads. It adds what aedes lacks: packet limits and backpressure. It emits
 * `closing` just before it closes the socket, the last moment for `resetConnection`.
 */
export class NodeStream extends Duplex {
  /** Called whenever the node has sent something. */
  onActivity?: () => void;
  private readonly packetSizeGuard = new PacketSizeGuard();
  private isSuspended = false;
  private isBufferFull = false;
  private packetQuota = MAX_PACKETS_PER_SECOND;
  private lastChunkTimeMs = 0;
  private throttleTimer: Timer | null = null;

  constructor(
    readonly tlsSocket: TLSSocket,
    private readonly tcpSocket: Socket,
    private readonly clock: Clock,
  ) {
    super();
    tlsSocket.on('data', (chunk: Buffer) => this.receiveChunk(chunk));
    tlsSocket.on('error', (error: Error) => this.destroy(error));
    // Ending instead of destroying lets aedes read what a node sent just before it disconnected.
    tlsSocket.on('close', () => this.push(null));
  }

  /** While suspended, the socket is not read, so TCP flow control slows the node down. */
  setSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return;
    this.isSuspended = isSuspended;
    this.updateFlow();
  }

  /** Unlike a normal close, a reset discards the data that the kernel is still retransmitting. */
  resetConnection(): void {
    if (!this.tcpSocket.destroyed && this.tlsSocket.writable) this.tcpSocket.resetAndDestroy();
  }

  override _read(): void {
    this.isBufferFull = false;
    this.updateFlow();
  }

  override _writev(chunks: { chunk: Buffer }[], callback: () => void): void {
    // A failed write also emits `error` or `close` on the socket.
    this.tlsSocket.write(Buffer.concat(chunks.map(({ chunk }) => chunk)), () => callback());
  }

  override _destroy(error: Error | null, callback: (error: Error | null) => void): void {
    this.throttleTimer?.cancel();
    this.emit('closing');
    this.tlsSocket.destroy();
    callback(error);
  }

  private receiveChunk(chunk: Buffer): void {
    const previousPacketCount = this.packetSizeGuard.packetCount;
    if (!this.packetSizeGuard.acceptChunk(chunk)) {
      this.destroy(new Error(`MQTT packet exceeds the limit: maxBytes=${MAX_PACKET_BYTES}`));
      return;
    }
    this.onActivity?.();
    this.consumeQuota(this.packetSizeGuard.packetCount - previousPacketCount);
    this.isBufferFull = !this.push(chunk);
    this.updateFlow();
  }

  /** A token bucket. A chunk is always read whole, so the quota can become negative. */
  private consumeQuota(packetCount: number): void {
    const timeMs = this.clock.getTimeMs();
    const refill = Math.max(timeMs - this.lastChunkTimeMs, 0) / PACKET_INTERVAL_MS;
    this.lastChunkTimeMs = timeMs;
    this.packetQuota = Math.min(this.packetQuota + refill, MAX_PACKETS_PER_SECOND) - packetCount;
    if (this.packetQuota >= 0) return;
    this.throttleTimer = this.clock.startTimeout(-this.packetQuota * PACKET_INTERVAL_MS, () => {
      this.throttleTimer = null;
      this.updateFlow();
    });
  }

  private updateFlow(): void {
    if (this.isSuspended || this.isBufferFull || this.throttleTimer) this.tlsSocket.pause();
    else this.tlsSocket.resume();
  }
}
