import {
  createRequestSender,
  openWebSocketEventStream,
  REQUEST_TIMEOUT_MS,
  type AccessTokenProvider,
} from '@sdc/client';
import {
  buildApiRequest,
  createApiClient,
  endpoints,
  EVENTS_PATH,
  executeApiRequest,
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiClient,
  type RequestSender,
} from '@sdc/contracts';
import type { AppPlatform } from '../platform/app-platform';
import type { UserSession } from '../session/session-scope';
import { acceptRepeatedDeletions } from './lost-responses';
import type { ServerGateway } from './server-gateway';
import { createUploadFetch } from './upload-fetch';

const FILE_TIMEOUT_MS = 120_000;

interface HttpGateway extends ServerGateway {
  api: ApiClient;
  /** Returns a client for large request bodies. */
  createUploadApi: (onProgress: (sentRatio: number) => void) => ApiClient;
}

export type HttpSession = UserSession<HttpGateway>;

export function createHttpGateway(
  { fetch: platformFetch, createWebSocket }: AppPlatform,
  serverUrl: string,
  tokenProvider: AccessTokenProvider,
): HttpGateway {
  function createAuthenticatedSender(timeoutMs: number, fetch = platformFetch): RequestSender {
    return async (request) => {
      const sendWithToken = (accessToken: string) =>
        createRequestSender({ fetch, serverUrl, accessToken, timeoutMs })(request);
      const accessToken = await tokenProvider.getAccessToken();
      const response = await sendWithToken(accessToken);
      if (response.status !== HTTP_STATUS_BY_ERROR_CODE.unauthenticated) return response;
      // The server refused the request before running it, so repeating it is safe for a write too.
      tokenProvider.invalidateAccessToken(accessToken);
      return sendWithToken(await tokenProvider.getAccessToken());
    };
  }

  const createSocket = () => createWebSocket(serverUrl.replace(/^http/, 'ws') + EVENTS_PATH);

  return {
    api: createApiClient(acceptRepeatedDeletions(createAuthenticatedSender(REQUEST_TIMEOUT_MS))),
    createUploadApi: (onProgress) =>
      createApiClient(createAuthenticatedSender(FILE_TIMEOUT_MS, createUploadFetch(onProgress))),
    getHistoryCsv: (nodeId, query) =>
      executeApiRequest(
        createAuthenticatedSender(FILE_TIMEOUT_MS),
        buildApiRequest(endpoints.getHistory, {
          params: { nodeId },
          query: { ...query, format: 'csv' },
        }),
        (response) => response.text(),
      ),
    openEventStream: (listener) =>
      openWebSocketEventStream({ createSocket, tokenProvider }, listener),
  };
}
