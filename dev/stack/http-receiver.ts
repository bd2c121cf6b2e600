import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Listens on loopback in place of a webhook, ntfy or a browser's push service. */
export async function startHttpReceiver() {
  const requests: ReceivedRequest[] = [];
  /** Other paths get 200. */
  const responsesByPath = new Map<string, number | 'none'>();
  const server = createServer((request, response) => {
    const { url: path = '', headers } = request;
    buffer(request).then(
      (body) => {
        requests.push({ path, headers, body });
        const status = responsesByPath.get(path) ?? 200;
        if (status !== 'none') response.writeHead(status, { location: '/redirected' }).end();
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    responsesByPath,
    listRequests: (path: string) => requests.filter((request) => request.path === path),
    stop: () => server.close().closeAllConnections(),
  };
}
