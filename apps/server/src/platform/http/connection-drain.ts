import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const DRAIN_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 20;

/**
 * Returns a function that closes each connection of `server` as soon as it is idle, and all of them
 * after a timeout. server.close() would ignore those that HTTPS_PORT has handed over, and would
 * wait for keep-alive connections and unresponsive WebSockets.
 */
export function trackConnections(server: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  return async () => {
    const timeoutSignal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
    while (sockets.size > 0 && !timeoutSignal.aborted) {
      server.closeIdleConnections();
      await setTimeout(POLL_INTERVAL_MS);
    }
    sockets.forEach((socket) => socket.destroy());
  };
}
