import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { FleetService } from './fleet.service';

export function registerFleetRoutes(app: HttpApp, fleetService: FleetService): void {
  registerEndpoint(app, endpoints.listFleetNodes, ({ query }) => fleetService.listNodes(query));

  registerEndpoint(app, endpoints.getFleetSummary, () => fleetService.getSummary());

  registerEndpoint(app, endpoints.getFleetNode, ({ params }) =>
    fleetService.getNode(params.nodeId),
  );

  registerEndpoint(app, endpoints.releaseFleetNode, ({ userId, params }) =>
    fleetService.releaseNode(userId, params.nodeId),
  );

  registerEndpoint(app, endpoints.revokeFleetNode, ({ userId, params }) =>
    fleetService.revokeNode(userId, params.nodeId),
  );
}
