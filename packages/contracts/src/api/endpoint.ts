import type { z } from 'zod';
import type { ApiTokenScope } from '../rules/token-scopes';

/** One HTTP route. Server validation, the OpenAPI document and the API client derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** A route without this flag requires an access token. */
  isPublic?: true;
  /** Refuses every user who is not an administrator, and their API tokens. */
  isAdminOnly?: true;
  /** Opens the route to API tokens with this scope. Any other route needs a session. */
  tokenScope?: ApiTokenScope;
  params?: z.ZodType;
  query?: z.ZodType;
  /** Makes `body` a file instead of JSON. */
  contentType?: 'application/octet-stream';
  body?: z.ZodType;
  successStatus: 200 | 201 | 202 | 204;
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client supplies it. */
export type EndpointInput<Target extends Endpoint> = {
  [Part in keyof Target & RequestPart]: z.input<Target[Part]>;
};

/** The request after validation and normalization. */
export type ParsedEndpointInput<Target extends Endpoint> = {
  [Part in keyof Target & RequestPart]: z.output<Target[Part]>;
};

export type EndpointResult<Target extends Endpoint> = Target extends { response: z.ZodType }
  ? Promise<z.output<Target['response']>>
  : Promise<void>;

export type EndpointTable = Record<string, Endpoint>;
