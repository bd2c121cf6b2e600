import { hasTokenScope, type Endpoint } from '@sdc/contracts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Actor } from '../actor';
import { ServiceError } from '../errors';

/** A signed-in user. */
export interface Principal {
  userId: string;
  sessionId: string;
  apiToken?: never;
}

export type TokenCaller = Required<Actor>;

/** The actor of a request or a WebSocket. */
export type Caller = Principal | TokenCaller;

export type AccessTokenAuthenticator = (accessToken: string) => Promise<Caller>;

declare module 'fastify' {
  interface FastifyInstance {
    authenticateAccessToken: AccessTokenAuthenticator;
    /** Added by the accounts module. Not cached, so that a revoked role ends at once. */
    hasAdminRole: (userId: string) => Promise<boolean>;
  }
  interface FastifyRequest {
    principal: Caller | null;
  }
}

export function registerAuthentication(
  app: FastifyInstance,
  authenticateAccessToken: AccessTokenAuthenticator,
): void {
  app.decorate('authenticateAccessToken', authenticateAccessToken);
  app.decorateRequest('principal', null);
}

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ServiceError('unauthenticated', 'Authorization header has no Bearer token');
  }
  return token;
}

/** Applies `isAdminOnly`, and refuses an API token unless `endpoint` is open to one of its scopes. */
export async function authenticateRequest(request: FastifyRequest, endpoint: Endpoint) {
  request.principal = await request.server.authenticateAccessToken(readBearerToken(request));
  const scopes = request.principal.apiToken?.scopes;
  const { method, path, tokenScope, isAdminOnly } = endpoint;
  if (isAdminOnly && !(await request.server.hasAdminRole(request.principal.userId))) {
    const detail = `Route requires an administrator: method=${method}, path=${path}`;
    throw new ServiceError('forbidden', detail);
  }
  if (scopes === undefined || hasTokenScope(scopes, tokenScope)) return;
  throw new ServiceError(
    'forbidden',
    tokenScope === undefined
      ? `Route is closed to API tokens: method=${method}, path=${path}`
      : `API token lacks a scope: requiredScope=${tokenScope}, scopes=${scopes.join()}`,
  );
}
