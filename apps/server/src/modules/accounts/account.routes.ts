import { endpoints } from '@sdc/contracts';
import { getClientAddress } from '../../platform/http/client-address';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { SessionService } from './sessions/sessions.service';
import type { AccountService } from './account.service';

export function registerAccountRoutes(
  app: HttpApp,
  accountService: AccountService,
  sessionService: SessionService,
): void {
  registerEndpoint(app, endpoints.getAccount, ({ userId, sessionId }) =>
    accountService.getAccount({ userId, sessionId }),
  );

  registerEndpoint(app, endpoints.updateAccount, ({ userId, sessionId, body }) =>
    accountService.updateAccount({ userId, sessionId }, body),
  );

  registerEndpoint(app, endpoints.changePassword, ({ userId, sessionId, body, request }) =>
    accountService.changePassword({
      userId,
      sessionId,
      password: body.currentPassword,
      newPassword: body.newPassword,
      ipAddress: getClientAddress(request),
    }),
  );

  registerEndpoint(app, endpoints.deleteAccount, ({ userId, body, request }) =>
    accountService.deleteAccount({
      userId,
      password: body.password,
      ipAddress: getClientAddress(request),
    }),
  );

  registerEndpoint(app, endpoints.listSessions, async ({ userId, sessionId }) => ({
    sessions: await sessionService.listSessions({ userId, sessionId }),
  }));

  registerEndpoint(app, endpoints.revokeSession, ({ userId, params }) =>
    sessionService.revokeSession({ userId, sessionId: params.id }),
  );

  registerEndpoint(app, endpoints.setPushToken, ({ sessionId, body }) =>
    sessionService.setPushToken(sessionId, body.pushToken),
  );
}
