import { createServerClient, openWebSocketEventStream } from '@sdc/client';
import { EVENTS_PATH } from '@sdc/contracts';
import { EventEmitter, once } from 'node:events';
import NodeWebSocket from 'ws';
import { describeError, SettingError } from '../errors';
import { omitRepeatedLines, type Logger } from '../logger';
import { MAX_COMMAND_DELAY_MS } from './command-sender';
import { Home } from './home';
import { sendHttpRequest } from './http-request';

const COMMAND_TIMEOUT_MS = 5000;
/** Commands share a ping, because the server limits the rate of a client's frames. */
const MIN_PING_INTERVAL_MS = 10;

interface ServerConnection {
  /** Resolves at the first snapshot. */
  home: Promise<Home>;
  /** Resolves at `close`, or rejects when the server refuses the token. */
  closure: Promise<undefined>;
  close: () => void;
}

/** Follows the server's events, and reconnects for as long as the token is valid. */
export function connectToServer(
  serverUrl: string,
  accessToken: string,
  logger: Logger,
): ServerConnection {
  const statusLogger = omitRepeatedLines(logger);
  let socket: NodeWebSocket;
  let lastPing: { timeMs: number; response: Promise<unknown> } | undefined;

  /** TCP would deliver a request even after its timeout, once a stalled server or route recovers. */
  async function assertServerResponds() {
    if (!lastPing || performance.now() - lastPing.timeMs > MIN_PING_INTERVAL_MS) {
      socket.ping();
      const response = once(socket, 'pong', { signal: AbortSignal.timeout(MAX_COMMAND_DELAY_MS) });
      lastPing = { timeMs: performance.now(), response };
    }
    await lastPing.response.catch(() => {
      throw new Error(`The server does not respond: timeoutMs=${MAX_COMMAND_DELAY_MS}`);
    });
  }

  const api = createServerClient({
    fetch: (url, init) => assertServerResponds().then(() => sendHttpRequest(url, init)),
    serverUrl,
    accessToken,
    timeoutMs: COMMAND_TIMEOUT_MS,
  });
  const lifecycle = new EventEmitter<{ ready: [Home]; close: [SettingError?] }>();
  let home: Home | undefined;
  let socketError: unknown;
  let isTokenRefused = false;

  const stream = openWebSocketEventStream(
    {
      createSocket() {
        socket = new NodeWebSocket(serverUrl.replace(/^http/, 'ws') + EVENTS_PATH);
        // It implements the part of the standard interface that the event stream uses.
        return socket.on('error', (error) => (socketError = error)) as unknown as WebSocket;
      },
      tokenProvider: {
        getAccessToken: () => Promise.resolve(accessToken),
        invalidateAccessToken() {
          isTokenRefused = true;
          const message = `The server at ${serverUrl} refused API_TOKEN: it is mistyped, expired or revoked.`;
          lifecycle.emit('close', new SettingError(message));
        },
      },
    },
    {
      onConnecting: () => (socketError = undefined),
      onEvent(event) {
        if (event.type === 'snapshot') {
          statusLogger.info(`Connected to the server at ${serverUrl}`);
          if (event.userId === undefined) {
            const message = "API_TOKEN is a session's access token instead of an API token.";
            lifecycle.emit('close', new SettingError(message));
            return;
          }
          home ??= new Home(event.userId, api);
          lifecycle.emit('ready', home);
        }
        home?.applyEvent(event);
      },
      onUnreachable() {
        if (isTokenRefused) return;
        const cause = describeError(socketError ?? 'no response');
        statusLogger.error(`Cannot reach SERVER_URL=${serverUrl}: ${cause}. Retrying.`);
        home?.markUnreachable();
      },
    },
  );

  return {
    home: once(lifecycle, 'ready').then(([readyHome]) => readyHome as Home),
    closure: once(lifecycle, 'close').then(([error]) => {
      stream.close();
      if (error instanceof SettingError) throw error;
      return undefined;
    }),
    close: () => void lifecycle.emit('close'),
  };
}
