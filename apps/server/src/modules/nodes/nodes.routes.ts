import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { NodeService } from './nodes.service';

export function registerNodeRoutes(app: HttpApp, nodeService: NodeService): void {
  registerEndpoint(app, endpoints.listNodes, async ({ userId }) => ({
    nodes: await nodeService.listNodes(userId),
  }));
  registerEndpoint(app, endpoints.getNode, ({ userId, params }) =>
    nodeService.getNode({ userId, nodeId: params.nodeId }),
  );
  registerEndpoint(app, endpoints.updateNode, ({ userId, params, body }) =>
    nodeService.updateNode({ userId, nodeId: params.nodeId }, body),
  );
  registerEndpoint(app, endpoints.removeNode, ({ userId, params }) =>
    nodeService.removeNode({ userId, nodeId: params.nodeId }),
  );
}
