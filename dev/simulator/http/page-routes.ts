import { build } from 'esbuild';
import type { FastifyPluginCallback } from 'fastify';
import { fileURLToPath } from 'node:url';
import { SIMULATOR_PATH } from './simulator-contract';

const PAGE_HTML = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Board simulator</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="${SIMULATOR_PATH}/main.css" />
  <script type="module" src="${SIMULATOR_PATH}/main.js"></script>
  <body></body>
</html>`;

const CONTENT_TYPE_BY_FILE_NAME = { 'main.js': 'text/javascript', 'main.css': 'text/css' };

function bundlePage() {
  return build({
    entryPoints: [fileURLToPath(new URL('../page/main.tsx', import.meta.url))],
    bundle: true,
    minify: true,
    format: 'esm',
    loader: { '.ttf': 'dataurl' },
    outdir: 'page',
    write: false,
  });
}

/** Bundles the page in memory at its first request, which most test runs never make. */
export const registerPageRoutes: FastifyPluginCallback = (app, _options, done) => {
  let bundle: ReturnType<typeof bundlePage> | undefined;

  app.get('/', (_request, reply) => reply.type('text/html').send(PAGE_HTML));
  for (const [fileName, contentType] of Object.entries(CONTENT_TYPE_BY_FILE_NAME)) {
    app.get(`/${fileName}`, async (_request, reply) => {
      const { outputFiles } = await (bundle ??= bundlePage());
      return reply
        .type(contentType)
        .send(outputFiles.find(({ path }) => path.endsWith(fileName))?.text);
    });
  }
  done();
};
