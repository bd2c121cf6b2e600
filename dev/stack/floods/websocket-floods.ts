import { EVENTS_PATH, type ClientMessage } from '@sdc/contracts';
import { WebSocket } from 'ws';

const PING_COUNT = 300;
const PING_MESSAGE = JSON.stringify({ type: 'ping' } satisfies ClientMessage);

interface FloodSocket {
  httpUrl: string;
  accessToken: string;
  /** Sent as X-Forwarded-For, for a server with `TRUST_PROXY`. */
  clientAddress?: string;
}

/** Calls `handleOpen` once the token is sent. `signal` closes the connection. */
function openSocket(
  { httpUrl, accessToken, clientAddress }: FloodSocket,
  signal: AbortSignal,
  handleOpen?: (webSocket: WebSocket) => void,
): WebSocket {
  const headers = clientAddress ? { 'x-forwarded-for': clientAddress } : {};
  // Compression would let the socket buffers of the kernel take a whole snapshot.
  const webSocket = new WebSocket(httpUrl + EVENTS_PATH, { headers, perMessageDeflate: false });
  signal.addEventListener('abort', () => webSocket.terminate());
  return webSocket
    .on('error', () => undefined)
    .once('open', () => {
      webSocket.send(JSON.stringify({ type: 'authenticate', accessToken } satisfies ClientMessage));
      handleOpen?.(webSocket);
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
    openSocket(target, signal, (webSocket) => {
      webSocket.pause();
      const pingCount = target.isPinging ? PING_COUNT : 0;
      for (let index = 0; index < pingCount; index++) webSocket.send(PING_MESSAGE);
      resolve('sent');
    }).once('close', resolve);
  });
}
