import type { ServerEvent } from '@sdc/contracts';
import { superviseEventSocket } from './event-socket';

const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 8000;

export interface AccessTokenProvider {
  getAccessToken: () => Promise<string>;
  /** Has no effect if `accessToken` was already replaced, so concurrent refusals refresh once. */
  invalidateAccessToken: (accessToken: string) => void;
}

export interface EventStreamListener {
  /** An attempt to connect has begun, so no event arrives before the next snapshot. */
  onConnecting: () => void;
  /** Every connection starts with a snapshot. */
  onEvent: (event: ServerEvent) => void;
  /** A connection attempt failed or the server stopped responding. The stream keeps retrying. */
  onUnreachable: () => void;
}

export interface EventStream {
  /** Replaces the connection at once, for a new snapshot. */
  reconnect: () => void;
  close: () => void;
}

interface EventStreamOptions {
  createSocket: () => WebSocket;
  tokenProvider: AccessTokenProvider;
}

/** The jitter spreads the reconnections of all clients after a server restart. */
function getReconnectDelayMs(retryCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** retryCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function openWebSocketEventStream(
  { createSocket, tokenProvider }: EventStreamOptions,
  listener: EventStreamListener,
): EventStream {
  let retryCount = 0;
  /** Cancels the current phase: the token request, the open socket or the reconnect delay. */
  let cancelPhase: () => void;

  function scheduleReconnect() {
    const timer = setTimeout(startConnection, getReconnectDelayMs(retryCount++));
    cancelPhase = () => clearTimeout(timer);
  }

  function openSocket(accessToken: string) {
    let hasSnapshot = false;
    cancelPhase = superviseEventSocket(createSocket(), {
      accessToken,
      onEvent(event) {
        if (event.type === 'snapshot') {
          hasSnapshot = true;
          retryCount = 0;
        }
        listener.onEvent(event);
      },
      onDisconnect(reason) {
        if (reason === 'unauthenticated') tokenProvider.invalidateAccessToken(accessToken);
        scheduleReconnect();
        // A reachable server also closes working connections, so the next attempt decides.
        if (!hasSnapshot || reason === 'timeout') listener.onUnreachable();
      },
    });
  }

  function startConnection() {
    const attempt = new AbortController();
    cancelPhase = () => attempt.abort();
    listener.onConnecting();
    tokenProvider
      .getAccessToken()
      .then((accessToken) => {
        if (!attempt.signal.aborted) openSocket(accessToken);
      })
      .catch(() => {
        if (attempt.signal.aborted) return;
        scheduleReconnect();
        listener.onUnreachable();
      });
  }

  startConnection();
  return {
    reconnect() {
      cancelPhase();
      retryCount = 0;
      startConnection();
    },
    close: () => cancelPhase(),
  };
}
