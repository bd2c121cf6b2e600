import type { Socket } from 'node:net';
import { setImmediate as waitForImmediate, setTimeout as waitForDelay } from 'node:timers/promises';
import { compile as compileProxyList } from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import { ConcurrencyLimiter } from '../concurrency-limiter';
import type { Config } from '../config/config';
import { EventLoopBudget } from '../tasks/event-loop-budget';
import { FairQueue } from '../tasks/fair-queue';
import { getClientAddress } from './client-address';

export const MAX_CONNECTIONS_PER_ADDRESS = 2000;
export const MAX_PIPELINED_REQUEST_COUNT = 16;
const REQUESTS_PER_ITERATION = 2;
/** These charges allow an address 250 requests or 50 WebSockets a second while it has to share. */
const REQUEST_COST_MS = 0.8;
const UPGRADE_COST_MS = 4;
/** Parsing small WebSocket frames is slow, and ws parses all that it has read, also after a close. */
const FRAME_BYTES_PER_MS = 4096;
const BURST_MS = 20;

/** Counts sockets per IP address. Those of a trusted proxy belong to many clients and are exempt. */
export function createSocketLimiter(trustProxy: Config['trustProxy']) {
  const isProxy = Array.isArray(trustProxy) ? compileProxyList(trustProxy) : () => trustProxy;
  const limiter = new ConcurrencyLimiter(MAX_CONNECTIONS_PER_ADDRESS);
  return {
    admitSocket(socket: Socket): boolean {
      const ip = socket.remoteAddress;
      if (ip !== undefined && isProxy(ip, 0)) return true;
      return limiter.admitResource(getClientAddress({ ip }), socket);
    },
    releaseSocket: (socket: Socket) => limiter.releaseResource(socket),
  };
}

function limitConnections({ server }: FastifyInstance, trustProxy: Config['trustProxy']): void {
  const limiter = createSocketLimiter(trustProxy);
  server.on('connection', (socket) => {
    if (!limiter.admitSocket(socket)) socket.destroy();
  });
  // Node removes its own timeout listener here, and nothing else closes a socket whose upgrade
  // fails in a hook or follows a pipelined request. ws clears the timeout when it succeeds.
  server.on('upgrade', (_request, socket) => socket.once('timeout', () => socket.destroy()));
}

/**
 * Node starts every pipelined request at once, and never closes the responses that wait behind the
 * first, so their files would stay open after a disconnection.
 */
function serializePipelinedRequests(app: FastifyInstance): void {
  const waitingCounts = new WeakMap<Socket, number>();
  function changeWaitingCount(socket: Socket, difference: number): number {
    const count = (waitingCounts.get(socket) ?? 0) + difference;
    waitingCounts.set(socket, count);
    return count;
  }

  app.addHook('onRequest', ({ socket }, reply, done) => {
    if (reply.raw.socket) {
      done();
    } else if (changeWaitingCount(socket, 1) >= MAX_PIPELINED_REQUEST_COUNT) {
      socket.destroy();
    } else {
      reply.raw.once('socket', () => {
        changeWaitingCount(socket, -1);
        done();
      });
    }
  });
}

/** Spreads a burst from one address over time, so that the event loop stays free for others. */
function interleaveClients(app: FastifyInstance): void {
  const queue = new FairQueue({
    name: 'new-requests',
    concurrencyPerClient: REQUESTS_PER_ITERATION,
  });
  const budget = new EventLoopBudget({ burstMs: BURST_MS });
  const upgradedSockets = new WeakSet<Socket>();
  app.addHook('onRequest', (request, _reply, done) => {
    const address = getClientAddress(request);
    const { socket, headers } = request;
    budget.recordRequest(address);
    if (headers.upgrade && !upgradedSockets.has(socket)) {
      upgradedSockets.add(socket);
      const { bytesRead } = socket;
      socket.once('close', () => {
        budget.consumeTime(address, (socket.bytesRead - bytesRead) / FRAME_BYTES_PER_MS);
      });
    }
    void queue.runTask(address, async () => {
      if (socket.destroyed) return;
      done();
      budget.consumeTime(address, headers.upgrade ? UPGRADE_COST_MS : REQUEST_COST_MS);
      const delayMs = budget.getDelayMs(address);
      await (delayMs > 0 ? waitForDelay(delayMs) : waitForImmediate());
    });
  });
}

/** Bounds what one IP address can occupy before its requests are authenticated. */
export function registerConnectionLimits(app: FastifyInstance, { trustProxy }: Config): void {
  limitConnections(app, trustProxy);
  serializePipelinedRequests(app);
  interleaveClients(app);
}
