import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { MAX_FIRMWARE_IMAGE_SIZE } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { HttpApp } from '../../../platform/http/register-endpoint';
import { ImageRepository } from '../images/images.repository';
import { parseByteRange } from './byte-range';
import type { DownloadSender } from './download-sender';
import { DOWNLOAD_PATH, type DownloadUrls, type JobReference } from './download-urls';

const CACHE_OPTIONS = {
  maxSize: 2 * MAX_FIRMWARE_IMAGE_SIZE,
  sizeCalculation: (content: Buffer) => content.length,
  ttl: 10 * MINUTE_MS,
  ttlAutopurge: true,
  // An image that is evicted while it loads is still sent to those who asked for it.
  ignoreFetchAbort: true,
};

interface DownloadDependencies {
  database: Database;
  downloadSender: DownloadSender;
  downloadUrls: DownloadUrls;
}

/**
 * Serves the image of a running job to whoever has its URL. The route bypasses the request
 * scheduler, whose limits per address would hold back the nodes of one site.
 */
export function registerDownloadRoute(app: HttpApp, dependencies: DownloadDependencies): void {
  const { database, downloadSender, downloadUrls } = dependencies;
  const repository = new ImageRepository(database);
  const imageLoader = new DataLoader(
    async (jobs: readonly JobReference[]) => {
      const images = await repository.listImagesOfRunningJobs(jobs.map(({ nodeId }) => nodeId));
      return jobs.map((job) => images.find(({ jobId }) => jobId === job.jobId));
    },
    { cache: false },
  );
  // All downloads of an image share one buffer.
  const contentCache = new LRUCache<string, Buffer, { size: number }>({
    ...CACHE_OPTIONS,
    fetchMethod: (id, _staleContent, { context }) => repository.readContent({ ...context, id }),
  });

  app.get<{ Querystring: { token?: string | string[] } }>(DOWNLOAD_PATH, async (request, reply) => {
    const job = downloadUrls.verifyToken(String(request.query.token));
    const image = job && (await imageLoader.load(job));
    if (!job || !image) throw new ServiceError('forbidden', 'token belongs to no running update');

    const { id, size } = image;
    const requestedRange = parseByteRange(request.headers.range, size);
    const range = requestedRange ?? { startOffset: 0, endOffset: size };
    const { startOffset, endOffset } = range;
    if (startOffset >= endOffset) {
      return reply.code(416).header('content-range', `bytes */${size}`).send();
    }
    const content = await contentCache.forceFetch(id, { context: { size } });
    reply.hijack().raw.writeHead(requestedRange ? 206 : 200, {
      'content-type': 'application/octet-stream',
      'content-length': endOffset - startOffset,
      ...(requestedRange && { 'content-range': `bytes ${startOffset}-${endOffset - 1}/${size}` }),
      'accept-ranges': 'bytes',
      // The firmware sends one request, and an open connection would keep its TLS buffers.
      connection: 'close',
      'cache-control': 'no-store, no-transform',
      // nginx would otherwise read the whole body at once, and hide the progress.
      'x-accel-buffering': 'no',
    });
    downloadSender.sendContent(job, reply.raw, content, range);
    return reply;
  });
}
