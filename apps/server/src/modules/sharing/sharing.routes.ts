import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { ShareDecisionService } from './share-decisions.service';
import type { ShareRequestService } from './share-requests.service';
import type { ShareService } from './shares.service';

interface SharingServices {
  shareRequestService: ShareRequestService;
  shareDecisionService: ShareDecisionService;
  shareService: ShareService;
}

export function registerSharingRoutes(app: HttpApp, services: SharingServices): void {
  const { shareRequestService, shareDecisionService, shareService } = services;
  registerEndpoint(app, endpoints.createShareRequest, ({ userId, body }) =>
    shareRequestService.createShareRequest(userId, body),
  );
  registerEndpoint(app, endpoints.listShareRequests, ({ userId }) =>
    shareRequestService.listPendingRequests(userId),
  );
  for (const decision of ['accept', 'decline', 'cancel'] as const) {
    registerEndpoint(app, endpoints[`${decision}ShareRequest`], ({ userId, params }) =>
      shareDecisionService.decideRequest({ userId, requestId: params.id, decision }),
    );
  }
  registerEndpoint(app, endpoints.updateShare, ({ userId, params, body }) =>
    shareService.updateShare(
      { userId, nodeId: params.nodeId, secondaryUserId: params.userId },
      body,
    ),
  );
  registerEndpoint(app, endpoints.removeShare, ({ userId, params }) =>
    shareService.removeShare({ userId, nodeId: params.nodeId, secondaryUserId: params.userId }),
  );
}
