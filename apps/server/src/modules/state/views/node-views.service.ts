import type { Device, Node } from '@sdc/contracts';
import type { Actor } from '../../../platform/actor';
import type { Clock } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import { buildListResponse } from '../../../platform/json-chunks';
import type { NodeAccessService, NodeConfigService, NodeRequest } from '../../nodes';
import type { UnsavedDisconnections } from '../unsaved-disconnections';
import { buildNodeContent, buildNodeView } from './node-view';
import { NodeViewRepository } from './node-views.repository';

export interface NodeView {
  ownershipId: number;
  node: Node;
}

interface NodeLabel {
  name: string;
  deviceNames: string[];
}

interface NodeViewDependencies {
  database: Database;
  clock: Clock;
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  unsavedDisconnections: UnsavedDisconnections;
}

export class NodeViewService {
  private readonly repository: NodeViewRepository;

  constructor(private readonly dependencies: NodeViewDependencies) {
    this.repository = new NodeViewRepository(dependencies.database);
  }

  /** Returns the nodes that `actor` may read, oldest first, limited to `nodeIds` if given. */
  async loadNodeViews(actor: Actor, nodeIds?: string[]): Promise<NodeView[]> {
    const { clock, nodeAccessService, nodeConfigService, unsavedDisconnections } =
      this.dependencies;
    const rows = await this.repository.listUserNodes(actor.userId, nodeIds);
    const nodes = await nodeConfigService.attachConfigs(rows);
    return nodeAccessService.selectActorRows(actor, nodes, 'read').map((node) => ({
      ownershipId: node.ownershipId,
      node: buildNodeView(unsavedDisconnections.correctPresence(node), clock.getTimeMs()),
    }));
  }

  async listNodes(actor: Actor) {
    const { nodeAccessService, nodeConfigService } = this.dependencies;
    const batches = await nodeConfigService.splitIntoBatches(
      await nodeAccessService.listReadableNodeIds(actor),
    );
    return buildListResponse('nodes', batches, async (nodeIds) =>
      (await this.loadNodeViews(actor, nodeIds)).map(({ node }) => node),
    );
  }

  async getNode(request: NodeRequest): Promise<Node> {
    const { userId, nodeId } = request;
    const [view] = await this.loadNodeViews(request, [nodeId]);
    if (view) return view.node;
    throw new ServiceError('forbidden', `Node is not readable: userId=${userId}, nodeId=${nodeId}`);
  }

  /** Returns the display names of the owned nodes among `nodeIds`, with no access check. */
  async loadNodeLabels(nodeIds: string[], transaction?: Database): Promise<Map<string, NodeLabel>> {
    const nodes = await this.loadNodeContents(nodeIds, transaction);
    return new Map(
      nodes.map(({ nodeId, name, devices }) => [
        nodeId,
        { name, deviceNames: devices.map(({ displayName }) => displayName) },
      ]),
    );
  }

  /** Returns the presented devices of the owned nodes among `nodeIds`, with no access check. */
  async loadDevices(nodeIds: string[]): Promise<Device[]> {
    return (await this.loadNodeContents(nodeIds)).flatMap(({ devices }) => devices);
  }

  private async loadNodeContents(nodeIds: string[], database = this.dependencies.database) {
    const rows = await new NodeViewRepository(database).listOwnedNodes(nodeIds);
    const nodes = await this.dependencies.nodeConfigService.attachConfigs(rows, database);
    return nodes.map((node) => ({
      nodeId: node.nodeId,
      ...buildNodeContent(node, { canManage: false }),
    }));
  }
}
