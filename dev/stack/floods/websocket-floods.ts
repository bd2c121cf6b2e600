import { EVENTS_PATH, type ClientMessage } from '@sdc/contracts';
import { WebSocket } from 'ws';

const PING_COUNT = 5000;
const PING_MESSAGE = JSON.stringify({ type: 'ping' } satisfies ClientMessage);
/** A text frame with a mask of zeros. One `send()` per ping would saturate the sender instead. */
const PING_FRAME = Buffer.from([
  0x81,
  0x80 | PING_MESSAGE.length,
  0,
  0,
  0,
  0,
  ...Buffer.from(PING_MESSAGE),
]);
const PING_FRAMES = Buffer.alloc(PING_COUNT * PING_FRAME.length, PING_FRAME);

interface FloodSocket {
  httpUrl: string;
  accessToken: string;
  /** Sent as X-Forwarded-For, for a server with `TRUST_PROXY`. */
  clientAddress?: string;
}

/** Sends the token once it is open. `signal` closes the connection. */
function openSocket(
  { httpUrl, accessToken, clientAddress }: FloodSocket,
  signal: AbortSignal,
): WebSocket {
  const headers = clientAddress ? { 'x-forwarded-for': clientAddress } : {};
  // Compression would let the socket buffers of the kernel take a whole snapshot.
  const webSocket = new WebSocket(httpUrl + EVENTS_PATH, { headers, perMessageDeflate: false });
  signal.addEventListener('abort', () => webSocket.terminate());
  return webSocket
    .on('error', () => undefined)
    .once('open', () => {
      webSocket.send(JSON.stringify({ type: 'authenticate', accessToken } satisfies ClientMessage));
    });
}

/** Resolves to `snapshot` and leaves the WebSocket open, or to the close code of a refusal. */
export function openFloodSocket(target: FloodSocket, signal: AbortSignal) {
  return new Promise<'snapshot' | number>((resolve) => {
    openSocket(target, signal)
      .once('message', () => resolve('snapshot'))
      .once('close', resolve);
  });
}

/** Authenticates, optionally sends many pings, and never reads. */
export function openUnreadSocket(
  target: FloodSocket & { isPinging: boolean },
  signal: AbortSignal,
) {
  return new Promise<'sent' | number>((resolve) => {
    const webSocket = openSocket(target, signal).once('close', resolve);
    webSocket.once('upgrade', ({ socket }) => {
      webSocket.once('open', () => {
        webSocket.pause();
        if (target.isPinging) socket.write(PING_FRAMES);
        resolve('sent');
      });
    });
  });
}
