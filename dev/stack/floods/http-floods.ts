import { request } from 'node:http';
import { connect } from 'node:net';
import { connect as connectTls } from 'node:tls';

export interface FloodRequest {
  url: string;
  accessToken?: string;
  /** Sent as X-Forwarded-For, for a server with `TRUST_PROXY`. */
  clientAddress?: string;
  /** Makes the request a POST. */
  body?: object;
  /** Reads only the headers, and leaves the connection open. */
  isUnread?: boolean;
}

/** Starts `count` attempts at once, and returns how often each outcome occurred. */
export async function countOutcomes(
  count: number,
  runAttempt: (index: number) => Promise<string | number>,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  const attempts = Array.from({ length: count }, (_value, index) => runAttempt(index));
  for (const outcome of await Promise.all(attempts)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Uses a connection of its own, which `signal` closes. Resolves to the status or to `closed`. */
export function sendFloodRequest(floodRequest: FloodRequest, signal: AbortSignal) {
  const { url, accessToken, clientAddress, body, isUnread } = floodRequest;
  const headers = {
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(clientAddress && { 'x-forwarded-for': clientAddress }),
    ...(body && { 'content-type': 'application/json' }),
  };
  return new Promise<number | 'closed'>((resolve) => {
    request(url, { method: body ? 'POST' : 'GET', headers, signal, agent: false }, (response) => {
      const { statusCode = 'closed' } = response;
      if (isUnread) resolve(statusCode);
      else response.resume().on('close', () => resolve(response.complete ? statusCode : 'closed'));
    })
      .on('error', () => resolve('closed'))
      .end(body && JSON.stringify(body));
  });
}

/**
 * Writes `count` GET requests to one connection, the last of which asks to close it. Resolves to
 * the number of responses once the server or `signal` has closed the connection.
 */
export function sendPipelinedRequests(
  { url, count, caCertificatePem }: { url: string; count: number; caCertificatePem?: string },
  signal: AbortSignal,
): Promise<number> {
  const { protocol, hostname: host, port, pathname } = new URL(url);
  const address = { host, port: Number(port), signal };
  const socket =
    protocol === 'https:' ? connectTls({ ...address, ca: caCertificatePem }) : connect(address);
  const head = `GET ${pathname} HTTP/1.1\r\nHost: ${host}\r\n`;
  socket.write(`${`${head}\r\n`.repeat(count - 1)}${head}Connection: close\r\n\r\n`);

  let receivedText = '';
  socket.setEncoding('latin1').on('data', (text: string) => (receivedText += text));
  return new Promise((resolve) => {
    socket.on('error', () => undefined);
    socket.on('close', () => resolve(receivedText.split('HTTP/1.1 ').length - 1));
  });
}
