import type { Endpoint, EndpointInput, EndpointResult } from './api/endpoint';
import { endpoints, type EndpointName, type Endpoints } from './api/endpoints';
import { errorResponseSchema, type ErrorCode, type ErrorResponse } from './api/errors';

type ErrorFields = Omit<ErrorResponse, 'message'> & { message?: string };

/** A request that the server refused, or that did not reach it (`server_unreachable`). */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | 'server_unreachable';
  /** The server's text for users. Undefined if the error did not come from the server. */
  readonly userMessage: string | undefined;
  /** Null if there was no HTTP response. */
  readonly status: number | null;

  constructor(status: number | null, response: ErrorFields, options?: ErrorOptions) {
    super(response.detail, options);
    this.status = status;
    this.code = response.code as ApiError['code'];
    this.userMessage = response.message;
  }
}

type EndpointMethod<Target extends Endpoint> = keyof EndpointInput<Target> extends never
  ? () => EndpointResult<Target>
  : (input: EndpointInput<Target>) => EndpointResult<Target>;

export type ApiClient = { [Name in EndpointName]: EndpointMethod<Endpoints[Name]> };

export interface ApiRequest {
  endpoint: Endpoint;
  /** Path and query, relative to the server's URL. */
  path: string;
  init: {
    method: string;
    headers: Record<string, string>;
    body?: string | Uint8Array<ArrayBuffer>;
  };
}

interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** URL parsers resolve `.` and `..` even if they are percent-encoded, so these are refused. */
function encodePathSegment(name: string, value = ''): string {
  if (!/^\.{0,2}$/.test(value)) return encodeURIComponent(value);
  throw new ApiError(null, {
    code: 'invalid_request',
    detail: `Path parameter is not a valid segment: name=${name}, value=${JSON.stringify(value)}`,
  });
}

export function buildApiRequest(endpoint: Endpoint, input: RequestInput = {}): ApiRequest {
  const { params = {}, query = {}, body } = input;
  const pathname = endpoint.path.replace(/:(\w+)/g, (_placeholder, name: string) =>
    encodePathSegment(name, params[name]),
  );
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.append(name, String(value));
  }
  const search = searchParams.toString();
  const { method, contentType = 'application/json' } = endpoint;
  const content = endpoint.contentType ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body);
  return {
    endpoint,
    path: search === '' ? pathname : `${pathname}?${search}`,
    init:
      body === undefined
        ? { method, headers: {} }
        : { method, headers: { 'content-type': contentType }, body: content },
  };
}

/** Sends a request; the caller supplies the server's URL, the access token and the timeout. */
export type RequestSender = (request: ApiRequest) => Promise<Response>;

/** Sends `request` and reads a successful response with `readBody`. Throws only `ApiError`. */
export async function executeApiRequest<Result>(
  sendRequest: RequestSender,
  request: ApiRequest,
  readBody: (response: Response) => Promise<Result>,
): Promise<Result> {
  let status: number | null = null;
  try {
    const response = await sendRequest(request);
    status = response.status;
    if (status === request.endpoint.successStatus) return await readBody(response);
    throw new ApiError(status, errorResponseSchema.parse(await response.json()));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // A response outside the contract comes from a proxy or a captive portal, not from the server.
    const { method, path } = request.endpoint;
    throw new ApiError(
      status,
      {
        code: 'server_unreachable',
        detail: `No valid response: method=${method}, path=${path}, status=${String(status)}`,
      },
      { cause: error },
    );
  }
}

/** Creates one typed method per endpoint. */
export function createApiClient(sendRequest: RequestSender): ApiClient {
  const methods = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    async (input?: RequestInput) =>
      executeApiRequest(sendRequest, buildApiRequest(endpoint, input), async (response) => {
        const text = await response.text();
        return endpoint.response === undefined ? undefined : (JSON.parse(text) as unknown);
      }),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
