import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { AssociationService } from './associations.service';

export function registerAssociationRoutes(app: HttpApp, service: AssociationService): void {
  registerEndpoint(app, endpoints.createAssociation, ({ userId, body }) =>
    body.method === 'challenge'
      ? service.createChallenge(userId)
      : service.createSecretAssociation({ userId, nodeId: body.nodeId }, body.secretKey),
  );
  registerEndpoint(app, endpoints.submitChallengeResponse, ({ userId, params, body }) => {
    const signature = Buffer.from(body.signature, 'hex');
    return service.submitChallengeResponse({ userId, nodeId: body.nodeId }, params.id, signature);
  });
  registerEndpoint(app, endpoints.getAssociation, ({ userId, params }) =>
    service.getAssociation(params.id, userId),
  );
}
