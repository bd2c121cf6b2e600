import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { ApiTokenService } from './api-tokens.service';

export function registerApiTokenRoutes(app: HttpApp, service: ApiTokenService): void {
  registerEndpoint(app, endpoints.listApiTokens, async ({ userId }) => ({
    tokens: await service.listTokens(userId),
  }));
  registerEndpoint(app, endpoints.createApiToken, ({ userId, sessionId, body }) =>
    service.createToken({ userId, sessionId }, body),
  );
  registerEndpoint(app, endpoints.getApiToken, ({ userId, params: { id } }) =>
    service.getToken({ userId, id }),
  );
  registerEndpoint(app, endpoints.revokeApiToken, ({ userId, params: { id } }) =>
    service.revokeToken({ userId, id }),
  );
}
