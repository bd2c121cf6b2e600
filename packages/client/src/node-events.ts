import type { Node, ServerEventOfType } from '@sdc/contracts';
import { applyReport } from './apply-report';
import { reuseUnchangedParts } from './structural-sharing';

export type NodeEvent = ServerEventOfType<'params.reported' | 'node.updated' | 'node.removed'>;

/** Ignores an event that is older than the stored node. */
export function applyNodeEvent(nodesById: Map<string, Node>, event: NodeEvent): void {
  switch (event.type) {
    case 'params.reported': {
      const node = nodesById.get(event.nodeId);
      if (node !== undefined && event.stateVersion > node.stateVersion) {
        nodesById.set(node.id, applyReport(node, event));
      }
      return;
    }
    case 'node.updated': {
      const node = nodesById.get(event.node.id);
      if (node === undefined || event.node.stateVersion >= node.stateVersion) {
        nodesById.set(event.node.id, reuseUnchangedParts(node, event.node));
      }
      return;
    }
    case 'node.removed':
      nodesById.delete(event.nodeId);
  }
}
