import { EVENT_CLOSE_CODES, type ClientMessage, type ServerEvent } from '@sdc/contracts';

export const OPEN_TIMEOUT_MS = 8000;
/** A snapshot of 1,000 devices takes several megabytes. */
export const SNAPSHOT_TIMEOUT_MS = 45_000;
export const HEARTBEAT_INTERVAL_MS = 10_000;

type DisconnectReason = 'closed' | 'unauthenticated' | 'timeout';

interface EventSocketOptions {
  accessToken: string;
  onEvent: (event: ServerEvent) => void;
  onDisconnect: (reason: DisconnectReason) => void;
}

/** Authenticates and supervises one connection. The returned function closes it silently. */
export function superviseEventSocket(
  socket: WebSocket,
  { accessToken, onEvent, onDisconnect }: EventSocketOptions,
): () => void {
  let timer = setTimeout(() => reportDisconnect('timeout'), OPEN_TIMEOUT_MS);
  let isAwaitingMessage = false;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendMessage(message: ClientMessage) {
    socket.send(JSON.stringify(message));
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reportDisconnect(reason: DisconnectReason) {
    closeSocket();
    onDisconnect(reason);
  }

  function checkHeartbeat() {
    if (isAwaitingMessage) {
      reportDisconnect('timeout');
      return;
    }
    isAwaitingMessage = true;
    restartTimer(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    sendMessage({ type: 'ping' });
  }

  socket.onopen = () => {
    restartTimer(() => reportDisconnect('timeout'), SNAPSHOT_TIMEOUT_MS);
    sendMessage({ type: 'authenticate', accessToken });
  };
  socket.onmessage = ({ data }: { data: string }) => {
    // Events are not validated: the server is authenticated, and this is the app's hot path.
    const event = JSON.parse(data) as ServerEvent;
    isAwaitingMessage = false;
    if (event.type === 'snapshot') restartTimer(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    onEvent(event);
  };
  socket.onclose = ({ code }) =>
    reportDisconnect(code === EVENT_CLOSE_CODES.unauthenticated ? 'unauthenticated' : 'closed');

  return closeSocket;
}
