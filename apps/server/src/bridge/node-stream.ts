import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { TLSSocket } from 'node:tls';
import { MAX_PACKET_BYTES, PacketSizeGuard } from './packet-size-guard';

/**
 * The stream that aedes reads. It adds what aedes lacks: a packet limit and backpressure. It emits
 * `closing` just before it closes the socket, the last moment for `resetConnection`.
 */
export class NodeStream extends Duplex {
  /** Called whenever the node has sent something. */
  onActivity?: () => void;
  private readonly packetSizeGuard = new PacketSizeGuard();
  private isSuspended = false;

  constructor(
    readonly tlsSocket: TLSSocket,
    private readonly tcpSocket: Socket,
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
    if (isSuspended) this.tlsSocket.pause();
    else this.tlsSocket.resume();
  }

  /** Unlike a normal close, a reset discards the data that the kernel is still retransmitting. */
  resetConnection(): void {
    if (!this.tcpSocket.destroyed && this.tlsSocket.writable) this.tcpSocket.resetAndDestroy();
  }

  override _read(): void {
    if (!this.isSuspended) this.tlsSocket.resume();
  }

  override _writev(chunks: { chunk: Buffer }[], callback: () => void): void {
    // A failed write also emits `error` or `close` on the socket.
    this.tlsSocket.write(Buffer.concat(chunks.map(({ chunk }) => chunk)), () => callback());
  }

  override _destroy(error: Error | null, callback: (error: Error | null) => void): void {
    this.emit('closing');
    this.tlsSocket.destroy();
    callback(error);
  }

  private receiveChunk(chunk: Buffer): void {
    if (!this.packetSizeGuard.acceptChunk(chunk)) {
      this.destroy(new Error(`MQTT packet exceeds the limit: maxBytes=${MAX_PACKET_BYTES}`));
      return;
    }
    this.onActivity?.();
    if (!this.push(chunk)) this.tlsSocket.pause();
  }
}
