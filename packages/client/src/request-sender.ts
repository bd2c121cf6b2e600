import { createApiClient, type ApiClient, type RequestSender } from '@sdc/contracts';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  serverUrl: string;
  accessToken?: string;
  /** Covers the response body too. */
  timeoutMs?: number;
}

export function createRequestSender(options: RequestOptions): RequestSender {
  const { fetch, serverUrl, accessToken, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  return ({ path, init }) =>
    fetch(serverUrl + path, {
      ...init,
      headers:
        accessToken === undefined
          ? init.headers
          : { ...init.headers, authorization: `Bearer ${accessToken}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
}

export function createServerClient(options: RequestOptions): ApiClient {
  return createApiClient(createRequestSender(options));
}
