import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const DNS_TOKEN = 'token-of-the-dns-provider';

/** Receives null for a removed record. */
type RecordListener = (recordName: string, value: string | null) => unknown;

/** Serves on loopback until the current test ends, and returns the origin. */
export async function startHttpServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Stands in for the TXT record API of DuckDNS, with an account that has home.duckdns.org. */
function startDuckDnsServer(handleRecord: RecordListener) {
  return startHttpServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const { domains, token, txt, clear } = Object.fromEntries(searchParams);
    const isOwnDomain = /^home(\.duckdns\.org)?$/.test(domains);
    if (pathname !== '/update' || !isOwnDomain || token !== DNS_TOKEN || txt === undefined) {
      return void response.end('KO');
    }
    for (const host of ['home.duckdns.org', 'mqtt.home.duckdns.org']) {
      await handleRecord(`_acme-challenge.${host}`, clear === 'true' ? null : txt);
    }
    response.end('OK');
  });
}

/** Stands in for version 4 of Cloudflare's API, with an account that has the zone example.test. */
function startCloudflareServer(handleRecord: RecordListener) {
  const zone = { id: randomBytes(16).toString('hex'), name: 'example.test' };
  const recordsPath = `/client/v4/zones/${zone.id}/dns_records`;
  const records = new Set<{ id: string; name: string; content: string }>();

  return startHttpServer(async (request, response) => {
    const sendResult = (result) =>
      void response.end(JSON.stringify({ success: true, errors: [], messages: [], result }));
    const sendError = (status, code, message) =>
      void response
        .writeHead(status)
        .end(JSON.stringify({ success: false, errors: [{ code, message }], result: null }));
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const route = `${request.method} ${pathname}`;
    if (request.headers.authorization !== `Bearer ${DNS_TOKEN}`)
      return sendError(403, 9109, 'Invalid access token');
    if (route === 'GET /client/v4/zones')
      return sendResult(searchParams.get('name') === zone.name ? [zone] : []);
    if (route === `GET ${recordsPath}`) {
      return sendResult([...records].filter(({ name }) => name === searchParams.get('name.exact')));
    }
    if (route === `POST ${recordsPath}`) {
      const { type, name, content, ttl } = await json(request);
      if (type !== 'TXT' || !(ttl === 1 || ttl >= 60))
        return sendError(400, 1004, 'DNS Validation Error');
      if ([...records].some((record) => record.name === name && record.content === content)) {
        return sendError(400, 81058, 'An identical record already exists.');
      }
      const record = { id: randomBytes(16).toString('hex'), name, content };
      records.add(record);
      await handleRecord(name, JSON.parse(content));
      return sendResult(record);
    }
    const record = [...records].find(({ id }) => route === `DELETE ${recordsPath}/${id}`);
    if (!record) return sendError(404, 81044, 'Record does not exist.');
    records.delete(record);
    await handleRecord(record.name, null);
    sendResult({ id: record.id });
  });
}

export const DNS_PROVIDERS = [
  { provider: 'duckdns', host: 'home.duckdns.org', startProvider: startDuckDnsServer },
  { provider: 'cloudflare', host: 'home.example.test', startProvider: startCloudflareServer },
] as const;
