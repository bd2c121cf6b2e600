import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { ServerEvent } from '@sdc/contracts';

export const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
export const HEARTBEAT_INTERVAL_MS = 30_000;
export const CLIENT_FRAME_LIMIT = { limit: 200, windowMs: 10_000 };
export const COMPRESSION_OPTIONS = {
  /** The snapshot of about 50 nodes. A socket keeps its zlib stream of 256 KB until it closes. */
  threshold: 64 * 1024,
  /** ws applies `threshold` only without context takeover. */
  serverNoContextTakeover: true,
};
/** Large reports of one node would fill the zlib queue that all sockets share. */
const EVENT_SEND_OPTIONS = { compress: false };

/** Writes events to one WebSocket, and terminates it if the client floods, or stops reading or responding. */
export class EventSocket {
  private isCorked = false;
  private hasPeerResponded = true;
  /** Replaces `bufferedAmount` while that includes a snapshot, whose compressed size is unknown. */
  private bytesBehindSnapshot: number | null = null;
  /** Not null between the fragments of a snapshot, which no other message may interrupt. */
  private deferredEvents: string[] | null = null;
  private frameWindow = { startMs: performance.now(), frameCount: 0 };

  constructor(
    private readonly webSocket: WebSocket,
    private readonly networkSocket: Writable,
  ) {
    const heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
    webSocket.once('close', () => clearInterval(heartbeatTimer));
    for (const eventName of ['ping', 'pong', 'message']) {
      webSocket.on(eventName, () => this.countClientFrame());
    }
  }

  /**
   * Resolves once the fragment is written or the socket is closed. The snapshot is exempt from
   * MAX_UNSENT_BYTES, or a large account could never connect.
   */
  async sendSnapshotFragment(text: string, { isLast }: { isLast: boolean }): Promise<void> {
    const deferredEvents = this.deferredEvents ?? [];
    this.bytesBehindSnapshot = 0;
    this.deferredEvents = isLast ? null : deferredEvents;
    const transmission = new Promise((resolve) =>
      this.webSocket.send(text, { fin: isLast }, resolve),
    );
    if (isLast) for (const event of deferredEvents) this.sendSerializedEvent(event);
    await transmission;
    this.bytesBehindSnapshot = null;
  }

  sendEvent(event: ServerEvent): void {
    this.sendSerializedEvent(JSON.stringify(event));
  }

  /** The events of one tick, such as those of one commit group, share one system call. */
  sendSerializedEvent(serializedEvent: string): void {
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    if (this.deferredEvents) {
      this.deferredEvents.push(serializedEvent);
      return;
    }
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

  private countClientFrame(): void {
    if (this.frameWindow.frameCount > CLIENT_FRAME_LIMIT.limit) return;
    this.hasPeerResponded = true;
    const nowMs = performance.now();
    const hasWindowElapsed = nowMs - this.frameWindow.startMs >= CLIENT_FRAME_LIMIT.windowMs;
    // An unsent pong occupies far more memory than the bytes that MAX_UNSENT_BYTES counts.
    const hasUnsentData = this.webSocket.bufferedAmount > 0 || this.deferredEvents !== null;
    if (hasWindowElapsed && !hasUnsentData) this.frameWindow = { startMs: nowMs, frameCount: 0 };
    if (++this.frameWindow.frameCount <= CLIENT_FRAME_LIMIT.limit) return;
    // ws still emits the messages that it has already received.
    this.webSocket.removeAllListeners('message').terminate();
  }

  private checkHeartbeat(): void {
    if (this.hasPeerResponded) this.webSocket.ping();
    else this.webSocket.terminate();
    this.hasPeerResponded = false;
  }
}
