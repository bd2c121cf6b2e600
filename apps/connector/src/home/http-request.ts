import { request as requestHttp, type IncomingMessage, type RequestOptions } from 'node:http';
import { request as requestHttps } from 'node:https';
import { text as readText } from 'node:stream/consumers';

/** Replaces fetch(), which takes twice the CPU time, for a request with a text body. */
export async function sendHttpRequest(url: string, { body, ...options }: RequestInit) {
  const startRequest = url.startsWith('https:') ? requestHttps : requestHttp;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    startRequest(url, options as RequestOptions, resolve)
      .on('error', reject)
      .end(body);
  });
  return new Response((await readText(response)) || null, { status: response.statusCode });
}
