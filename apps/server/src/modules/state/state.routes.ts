import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { NodeLabelService } from './node-labels.service';
import type { NodeViewService } from './views/node-views.service';
import type { WriteService } from './writes/writes.service';

interface StateServices {
  nodeLabelService: NodeLabelService;
  nodeViewService: NodeViewService;
  writeService: WriteService;
}

export function registerStateRoutes(app: HttpApp, services: StateServices): void {
  const { nodeLabelService, nodeViewService, writeService } = services;
  registerEndpoint(app, endpoints.listNodes, async ({ userId }) => ({
    nodes: (await nodeViewService.loadNodeViews(userId)).map(({ node }) => node),
  }));
  registerEndpoint(app, endpoints.getNode, ({ userId, params: { nodeId } }) =>
    nodeViewService.getNode({ userId, nodeId }),
  );
  registerEndpoint(app, endpoints.updateNode, async ({ userId, params: { nodeId }, body }) => {
    await nodeLabelService.updateLabels({ userId, nodeId }, body);
    return nodeViewService.getNode({ userId, nodeId });
  });
  registerEndpoint(app, endpoints.createWrite, ({ userId, params: { nodeId }, body }) =>
    writeService.createWrite({ userId, nodeId }, body),
  );
  registerEndpoint(app, endpoints.createWriteGroup, async ({ userId, body }) => ({
    results: await writeService.createWriteGroup({ userId }, body.writes),
  }));
  registerEndpoint(app, endpoints.getWrite, ({ userId, params: { nodeId, id } }) =>
    writeService.getWrite({ userId, nodeId }, id),
  );
}
