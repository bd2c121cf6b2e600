import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ServiceError } from '../errors';

/** The authenticated caller. */
export interface Principal {
  userId: string;
  sessionId: string;
}

export type AccessTokenAuthenticator = (accessToken: string) => Promise<Principal>;

declare module 'fastify' {
  interface FastifyInstance {
    authenticateAccessToken: AccessTokenAuthenticator;
  }
  interface FastifyRequest {
    principal: Principal | null;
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

export async function authenticateRequest(request: FastifyRequest): Promise<void> {
  request.principal = await request.server.authenticateAccessToken(readBearerToken(request));
}
