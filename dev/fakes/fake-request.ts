import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@sdc/contracts';

/** Runs `handleRequest` as an asynchronous server call, which fails while offline. */
export type RequestRunner = <Result>(
  handleRequest: () => Result | Promise<Result>,
) => Promise<Result>;

export function createApiError(code: ApiError['code'], userMessage?: string): ApiError {
  const status = code === 'server_unreachable' ? null : HTTP_STATUS_BY_ERROR_CODE[code];
  return new ApiError(status, { code, message: userMessage, detail: `Fake refusal: code=${code}` });
}

/** The response to every request that only a server or a node can answer. */
export function rejectServerRequest(): Promise<never> {
  return Promise.reject(
    createApiError('route_not_found', 'This needs a server. The demo has none.'),
  );
}
