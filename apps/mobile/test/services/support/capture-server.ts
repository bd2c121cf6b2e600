import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/** Jest's Expo preset replaces `fetch` with a native module that has no network access. */
export async function fetchOverNodeHttp(url, { method, headers, body }) {
  const payload =
    body === undefined ? undefined : Buffer.from(await new Response(body).arrayBuffer());
  const [response] = await once(
    request(url, { method, headers, agent: false }).end(payload),
    'response',
  );
  return new Response(await text(response), { status: response.statusCode });
}

/** Accepts PostHog's HTTP API on loopback and records everything that it receives. */
export async function startCaptureServer() {
  const capture = { isReachable: true, events: [], rawRequests: [] };
  const server = createServer(async (incomingRequest, response) => {
    const { url, headers, method } = incomingRequest;
    const bytes = await buffer(incomingRequest);
    if (!capture.isReachable) {
      response.destroy();
      if (method === 'POST') server.emit('refusal');
      return;
    }
    const body = String(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    capture.rawRequests.push(JSON.stringify({ url, headers }) + body);
    capture.events.push(...(JSON.parse(body || '{}').batch ?? []));
    response.end('{}');
    server.emit('capture');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(capture, {
    url: `http://127.0.0.1:${server.address().port}`,
    waitForRefusal: () => once(server, 'refusal'),
    async waitForEvents(eventCount) {
      while (capture.events.length < eventCount) await once(server, 'capture');
    },
    closeServer: () => once(server.close(), 'close'),
  });
}
