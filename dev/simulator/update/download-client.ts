import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';

/** Resolves to the body from `startOffset`. Rejects if TCP, TLS or the HTTP status fails. */
export type DownloadOpener = (
  url: string,
  options: { startOffset: number; signal: AbortSignal },
) => Promise<AsyncIterable<Buffer>>;

/** Only `origin` is reachable, so a simulated board never contacts another server. */
export function createDownloadOpener(origin: string, caCertificatePem: string): DownloadOpener {
  return async (url, { startOffset, signal }) => {
    if (new URL(url).origin !== origin) throw new Error(`URL is not on origin=${origin}`);
    const request = get(url, {
      agent: false,
      ca: caCertificatePem,
      maxVersion: 'TLSv1.2',
      headers: {
        'user-agent': 'ESP32 HTTP Client/1.0',
        ...(startOffset > 0 && { range: `bytes=${startOffset}-` }),
      },
      signal,
    });
    // A later error also ends the body.
    request.on('error', () => undefined);
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    const { statusCode = 0 } = response;
    // As in ESP-IDF before 5.5.4, a 200 for a range is appended to the partial image.
    if (statusCode < 300) return response;
    request.destroy();
    throw new Error(`Download was refused: statusCode=${statusCode}`);
  };
}
