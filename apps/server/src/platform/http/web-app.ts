import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const INDEX_FILE_NAME = 'index.html';
/** Expo puts the hash of its content in the name of every bundle and asset. */
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
const API_PATH_PATTERN = /^\/(api|auth|metrics)(\/|$)/;

function setCacheHeaders(reply: FastifyReply, path: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(basename(path));
  reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A missing script or image must get 404, but a device name in a page's path may have a dot. */
function isPageRequest({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?', 1);
  if (!['GET', 'HEAD'].includes(method) || API_PATH_PATTERN.test(path)) return false;
  return !path.includes('.') || (headers.accept ?? '').includes('text/html');
}

/** Serves the exported web app, whose router handles every page path that names no file. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  if (!existsSync(join(directory, INDEX_FILE_NAME))) {
    app.log.warn({ directory }, 'Web app not found; run `npm run build`');
    return;
  }
  await app.register(fastifyStatic, {
    root: resolve(directory),
    wildcard: false,
    globIgnore: ['**/*.{br,gz}'],
    preCompressed: true,
    setHeaders: setCacheHeaders,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.is404 && isPageRequest(request)) reply.sendFile(INDEX_FILE_NAME);
    else done();
  });
}
