import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { ServerEvent, ServerEventOfType } from '@sdc/contracts';

export const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
export const HEARTBEAT_INTERVAL_MS = 30_000;
export const COMPRESSION_OPTIONS = {
  /** The snapshot of about 50 nodes. A socket keeps its zlib stream of 256 KB until it closes. */
  threshold: 64 * 1024,
  /** ws applies `threshold` only without context takeover. */
  serverNoContextTakeover: true,
};
/** Large reports of one node would fill the zlib queue that all sockets share. */
const EVENT_SEND_OPTIONS = { compress: false };

/** Writes events to one WebSocket, and terminates it if the client stops reading or responding. */
export class EventSocket {
  private isCorked = false;
  private hasPeerResponded = true;
  /** Replaces `bufferedAmount` while that includes a snapshot, whose compressed size is unknown. */
  private bytesBehindSnapshot: number | null = null;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly networkSocket: Writable,
  ) {
    const heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
    webSocket.once('close', () => clearInterval(heartbeatTimer));
    for (const eventName of ['pong', 'message']) {
      webSocket.on(eventName, () => (this.hasPeerResponded = true));
    }
  }

  /** The snapshot is exempt from MAX_UNSENT_BYTES, or a large account could never connect. */
  sendSnapshot(snapshot: ServerEventOfType<'snapshot'>): void {
    this.bytesBehindSnapshot = 0;
    this.webSocket.send(JSON.stringify(snapshot), () => (this.bytesBehindSnapshot = null));
  }

  sendEvent(event: ServerEvent): void {
    this.sendSerializedEvent(JSON.stringify(event));
  }

  /** The events of one tick, such as those of one commit group, share one system call. */
  sendSerializedEvent(serializedEvent: string): void {
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    if (!this.isCorked) {
      this.isCorked = true;
      this.networkSocket.cork();
      process.nextTick(() => this.flushEvents());
    }
    if (this.bytesBehindSnapshot !== null) {
      this.bytesBehindSnapshot += Buffer.byteLength(serializedEvent);
    }
    this.webSocket.send(serializedEvent, EVENT_SEND_OPTIONS);
  }

  private flushEvents(): void {
    this.isCorked = false;
    this.networkSocket.uncork();
    if ((this.bytesBehindSnapshot ?? this.webSocket.bufferedAmount) > MAX_UNSENT_BYTES) {
      // A close frame would wait behind the unsent events and keep their memory allocated.
      this.webSocket.terminate();
    }
  }

  private checkHeartbeat(): void {
    if (this.hasPeerResponded) this.webSocket.ping();
    else this.webSocket.terminate();
    this.hasPeerResponded = false;
  }
}
