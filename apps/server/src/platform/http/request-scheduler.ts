import { finished, Readable } from 'node:stream';
import { isGeneratorObject } from 'node:util/types';
import { HTTP_STATUS_BY_ERROR_CODE } from '@sdc/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ConcurrencyLimiter, createConcurrencyError } from '../concurrency-limiter';
import { ServiceError } from '../errors';
import type { BulkScheduler } from '../tasks/bulk-scheduler';
import { FairQueue } from '../tasks/fair-queue';
import { getClientAddress } from './client-address';
import { convertError } from './error-handler';

export const STREAM_LIMIT = { name: 'streamed-responses', limit: 16 };
const QUEUE_OPTIONS = { concurrencyPerClient: 4, waitTimeoutMs: 10_000 };

declare module 'fastify' {
  interface FastifyInstance {
    requestScheduler: RequestScheduler;
  }
}

/** A large response. Each chunk is produced once the client has read the previous one. */
export type ResponseChunks = AsyncGenerator<string | Buffer, void>;

function isResponseChunks(result: unknown): result is ResponseChunks {
  return isGeneratorObject(result);
}

function requireConnection({ id, socket }: FastifyRequest): void {
  if (!socket.destroyed) return;
  throw new ServiceError('request_timeout', `Client closed the connection: requestId=${id}`);
}

/** Bounds the database connections and the memory that the requests of one client occupy. */
export class RequestScheduler {
  private readonly readQueue = new FairQueue({
    ...QUEUE_OPTIONS,
    name: 'reads',
    maxWaitingCountPerClient: 1000,
  });
  /** Separate, so that no write waits behind reads, and shorter, since its requests hold bodies. */
  private readonly changeQueue = new FairQueue({
    ...QUEUE_OPTIONS,
    name: 'changes',
    maxWaitingCountPerClient: 250,
  });
  private readonly streamLimiter = new ConcurrencyLimiter(STREAM_LIMIT.limit);

  constructor(private readonly bulkScheduler: BulkScheduler) {}

  /** Runs `handler` once its client has a free slot, and resolves to the payload to send. */
  async runHandler(reply: FastifyReply, handler: () => unknown): Promise<unknown> {
    const { request } = reply;
    const userId = request.principal?.userId;
    const clientKey = userId ?? getClientAddress(request);
    this.bulkScheduler.recordRequest(clientKey);
    const queue = request.method === 'GET' ? this.readQueue : this.changeQueue;
    // People share an address, so a slow mail server must not delay their other routes.
    const queueKey = userId ?? `${clientKey} ${request.routeOptions.url}`;
    const releaseSlot = await queue.acquireSlot(queueKey);

    let isSlotHeld = false;
    try {
      requireConnection(request);
      const result = await handler();
      if (isResponseChunks(result)) return this.createStream(reply, clientKey, result);
      // A response occupies memory until the client has read it.
      isSlotHeld = !(result instanceof Readable);
      return result;
    } catch (error) {
      // In an outage, the waiting requests would time out a few at a time, with a misleading 429.
      const { code } = convertError(error as Error, request);
      if (HTTP_STATUS_BY_ERROR_CODE[code] === 503) {
        const detail = `A preceding request failed: requestId=${request.id}`;
        queue.refuseWaitingTasks(queueKey, new ServiceError(code, detail));
      }
      throw error;
    } finally {
      if (isSlotHeld) finished(reply.raw, releaseSlot);
      else releaseSlot();
    }
  }

  private createStream(reply: FastifyReply, clientKey: string, chunks: ResponseChunks): Readable {
    requireConnection(reply.request);
    if (!this.streamLimiter.admitResource(clientKey, reply.raw)) {
      throw createConcurrencyError(STREAM_LIMIT);
    }
    if (!reply.hasHeader('content-type')) reply.type('application/json; charset=utf-8');
    const scheduledChunks = this.bulkScheduler.scheduleChunks(clientKey, chunks);
    return Readable.from(scheduledChunks, { objectMode: false });
  }
}
