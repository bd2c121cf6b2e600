import type { Socket } from 'node:net';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { compile as compileProxyList } from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import { ConcurrencyLimiter } from '../concurrency-limiter';
import type { Config } from '../config/config';
import { FairQueue } from '../tasks/fair-queue';
import { getClientAddress } from './client-address';

export const MAX_CONNECTIONS_PER_ADDRESS = 2000;
export const MAX_PIPELINED_REQUEST_COUNT = 16;
const REQUESTS_PER_ITERATION = 2;

function limitConnections({ server }: FastifyInstance, trustProxy: Config['trustProxy']): void {
  const isProxy = Array.isArray(trustProxy) ? compileProxyList(trustProxy) : () => trustProxy;
  const limiter = new ConcurrencyLimiter(MAX_CONNECTIONS_PER_ADDRESS);
  server.on('connection', (socket) => {
    const ip = socket.remoteAddress;
    if (ip !== undefined && isProxy(ip, 0)) return;
    if (!limiter.admitResource(getClientAddress({ ip }), socket)) socket.destroy();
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

/** Spreads a burst from one address over iterations of the event loop, which stay short for others. */
function interleaveClients(app: FastifyInstance): void {
  const queue = new FairQueue({
    name: 'new-requests',
    concurrencyPerClient: REQUESTS_PER_ITERATION,
  });
  app.addHook('onRequest', (request, _reply, done) => {
    void queue.runTask(getClientAddress(request), () => {
      if (!request.socket.destroyed) done();
      return waitForImmediate();
    });
  });
}

/** Bounds what one IP address can occupy before its requests are authenticated. */
export function registerConnectionLimits(app: FastifyInstance, { trustProxy }: Config): void {
  limitConnections(app, trustProxy);
  serializePipelinedRequests(app);
  interleaveClients(app);
}
