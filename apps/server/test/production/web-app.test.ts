import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { startTestServer } from '../support/test-server';

const CONTENT_HASH = '0123456789abcdef'.repeat(2);
const SCRIPT_PATH = `/_expo/static/js/web/index-${CONTENT_HASH}.js`;
const IMAGE_PATH = `/assets/__node_modules/@scope/icon.${CONTENT_HASH}@2x.png`;

async function startWebServer(files) {
  const directory = await createTemporaryDirectory();
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  const server = await startTestServer({ settings: { WEB_APP_DIRECTORY: directory } });
  onTestFinished(server.stop);
  return async (path, init?) => {
    const response = await server.sendRequest(path, init);
    return {
      status: response.status,
      body: await response.text(),
      ...Object.fromEntries(response.headers),
    };
  };
}

it('serves hashed assets precompressed and immutable, and revalidates the page', async () => {
  const getResponse = await startWebServer({
    'index.html': 'page',
    [SCRIPT_PATH]: 'script',
    [`${SCRIPT_PATH}.gz`]: gzipSync('script'),
    [IMAGE_PATH]: 'image',
  });
  const immutable = { 'cache-control': 'public, max-age=31536000, immutable' };
  expect(await getResponse(SCRIPT_PATH)).toMatchObject({
    body: 'script',
    'content-encoding': 'gzip',
    ...immutable,
  });
  expect(await getResponse(IMAGE_PATH)).toMatchObject({ body: 'image', ...immutable });

  const page = await getResponse('/');
  expect(page).toMatchObject({ body: 'page', 'cache-control': 'no-cache' });
  const headers = { 'if-none-match': page.etag, 'cache-control': 'max-age=0' };
  expect(await getResponse('/', { headers })).toMatchObject({ status: 304 });
});

it('answers deep links with the page, but not API paths or missing files', async () => {
  const getResponse = await startWebServer({ 'index.html': 'page' });
  const navigation = { headers: { accept: 'text/html' } };
  const page = { status: 200, body: 'page', 'content-security-policy': expect.any(String) };
  expect(await getResponse('/settings?tab=a.b')).toMatchObject(page);
  expect(await getResponse('/nodes/a/devices/Temp.1', navigation)).toMatchObject(page);

  expect(await getResponse('/missing.js')).toMatchObject({ status: 404 });
  expect(await getResponse('/api/missing', navigation)).toMatchObject({ status: 404 });
  expect(await getResponse('/metrics', navigation)).toMatchObject({ status: 404 });
  expect(await getResponse('/settings', { method: 'POST' })).toMatchObject({ status: 404 });
});

it('serves the API when the web app has not been built', async () => {
  const getResponse = await startWebServer({});
  expect(await getResponse('/')).toMatchObject({ status: 404 });
  expect(await getResponse('/api/health')).toMatchObject({ status: 200 });
});
