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
  registerEndpoint(app, endpoints.listNodes, ({ actor }) => nodeViewService.listNodes(actor));
  registerEndpoint(app, endpoints.getNode, ({ actor, params: { nodeId } }) =>
    nodeViewService.getNode({ ...actor, nodeId }),
  );
  registerEndpoint(app, endpoints.updateNode, async ({ actor, params: { nodeId }, body }) => {
    await nodeLabelService.updateLabels({ ...actor, nodeId }, body);
    return nodeViewService.getNode({ ...actor, nodeId });
  });
  registerEndpoint(app, endpoints.createWrite, ({ actor, params: { nodeId }, body }) =>
    writeService.createWrite({ ...actor, nodeId }, body),
  );
  registerEndpoint(app, endpoints.createWriteGroup, async ({ actor, body }) => ({
    results: await writeService.createWriteGroup(actor, body.writes),
  }));
  registerEndpoint(app, endpoints.getWrite, ({ actor, params: { nodeId, id } }) =>
    writeService.getWrite({ ...actor, nodeId }, id),
  );
}
