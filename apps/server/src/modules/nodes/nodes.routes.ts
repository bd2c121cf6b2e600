import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { AssociationService } from './associations/associations.service';
import type { OwnershipService } from './ownerships/ownerships.service';
import type { ShareService } from './shares/shares.service';

export function registerAssociationRoutes(app: HttpApp, service: AssociationService): void {
  registerEndpoint(app, endpoints.createAssociation, ({ userId, body }) =>
    body.method === 'challenge'
      ? service.createChallenge(userId)
      : service.createSecretAssociation({ userId, nodeId: body.nodeId }, body),
  );
  registerEndpoint(app, endpoints.submitChallengeResponse, ({ userId, params, body }) =>
    service.submitChallengeResponse({ userId, nodeId: body.nodeId }, params.id, body),
  );
  registerEndpoint(app, endpoints.getAssociation, ({ userId, params }) =>
    service.getAssociation(params.id, userId),
  );
}

export function registerNodeRoutes(
  app: HttpApp,
  ownershipService: OwnershipService,
  shareService: ShareService,
): void {
  registerEndpoint(app, endpoints.removeNode, ({ userId, params }) =>
    ownershipService.removeNode({ userId, nodeId: params.nodeId }),
  );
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
