// Adds service-worker.js to the exported web app in the directory that the argument names.
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

const APP_FILE_PATTERN = /(\.(css|html|ico|js|png|wasm|woff2)|^manifest\.json)$/;

const [webAppDirectory = 'dist'] = process.argv.slice(2);

async function buildPrecacheEntry(path: string) {
  const content = await readFile(join(webAppDirectory, path));
  const revision = createHash('sha256').update(content).digest('base64url');
  // Without a revision, Workbox takes a file with a hashed name from the browser's HTTP cache.
  return {
    url: `/${path.replaceAll(sep, '/')}`,
    revision: /[0-9a-f]{32}/.test(path) ? null : revision,
  };
}

const paths = (await readdir(webAppDirectory, { recursive: true }))
  .filter((path) => APP_FILE_PATTERN.test(path) && path !== 'service-worker.js')
  .sort();
await build({
  entryPoints: [join(import.meta.dirname, 'service-worker.ts')],
  outdir: webAppDirectory,
  bundle: true,
  minify: true,
  define: { PRECACHE_ENTRIES: JSON.stringify(await Promise.all(paths.map(buildPrecacheEntry))) },
});
