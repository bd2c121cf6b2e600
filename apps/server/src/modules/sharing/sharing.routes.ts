import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { ShareDecisionService } from './share-decisions.service';
import type { ShareRequestService } from './share-requests.service';

interface SharingServices {
  shareRequestService: ShareRequestService;
  shareDecisionService: ShareDecisionService;
}

export function registerSharingRoutes(app: HttpApp, services: SharingServices): void {
  const { shareRequestService, shareDecisionService } = services;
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
}
