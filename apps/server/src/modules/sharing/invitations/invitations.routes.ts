import { endpoints } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { getClientAddress } from '../../../platform/http/client-address';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { Platform } from '../../../platform/platform';
import type { InvitationAcceptanceService } from './invitation-acceptance.service';
import type { InvitationService } from './invitations.service';
import type { InvitedAccountService } from './invited-accounts.service';

const PUBLIC_REQUEST_LIMIT = { name: 'invitation-requests', limit: 120, windowMs: MINUTE_MS };

interface InvitationRouteOptions extends Pick<Platform, 'createRateLimiter'> {
  acceptanceService: InvitationAcceptanceService;
  invitationService: InvitationService;
  invitedAccountService: InvitedAccountService;
}

export function registerInvitationRoutes(app: HttpApp, options: InvitationRouteOptions): void {
  const { acceptanceService, invitationService, invitedAccountService } = options;
  const rateLimiter = options.createRateLimiter(PUBLIC_REQUEST_LIMIT);

  registerEndpoint(app, endpoints.createInvitation, ({ userId, body }) =>
    invitationService.createInvitation(userId, body),
  );
  registerEndpoint(app, endpoints.listInvitations, async ({ userId }) => ({
    invitations: await invitationService.listInvitations({ inviterId: userId }),
  }));
  registerEndpoint(app, endpoints.getInvitation, ({ userId, params }) =>
    invitationService.getInvitation({ inviterId: userId, id: params.id }),
  );
  registerEndpoint(app, endpoints.cancelInvitation, ({ userId, params }) =>
    invitationService.cancelInvitation({ inviterId: userId, id: params.id }),
  );
  registerEndpoint(app, endpoints.previewInvitation, async ({ body, request }) => {
    await rateLimiter.consumeQuota(getClientAddress(request));
    return invitationService.previewInvitation(body.token);
  });
  registerEndpoint(app, endpoints.createInvitedAccount, async ({ body, request }) => {
    await rateLimiter.consumeQuota(getClientAddress(request));
    await invitedAccountService.createAccount(body);
  });
  registerEndpoint(app, endpoints.acceptInvitation, ({ userId, body }) =>
    acceptanceService.acceptInvitation(userId, body.token),
  );
}
