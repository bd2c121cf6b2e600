import { PARAM_TYPES, type Node, type NodeChanges } from '@sdc/contracts';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { ServiceError } from '../../infrastructure/service-error';
import type { OwnershipService } from '../ownerships/ownerships.service';
import type { WriteService } from '../writes/writes.service';
import type { NodeAccessService, NodeRequest } from './node-access.service';
import type { NodeConfig } from './node-config';
import type { NodeConfigService } from './node-configs.service';
import type { NodeTransactionRunner } from './node-transaction';
import type { NodeViewService } from './node-views.service';
import { NodeRepository } from './nodes.repository';

export interface NodeSummary {
  nodeId: string;
  name: string;
  primaryEmail: string | null;
  online: boolean;
}

interface NodeDependencies extends Pick<Infrastructure, 'database' | 'logger'> {
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  nodeViewService: NodeViewService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipService: OwnershipService;
  writeService: WriteService;
}

/** Returns the writes that copy the new display names to the devices' own name params. */
function buildNameWrites(config: NodeConfig, { devices = [] }: NodeChanges) {
  const displayNames = new Map(devices.map(({ name, displayName }) => [name, displayName]));
  return [...displayNames].flatMap(([deviceName, value]) => {
    const device = config.devices.get(deviceName);
    if (device === undefined || device.isService) {
      throw new ServiceError('invalid_request', `Unknown device: name=${deviceName}`, {
        userMessage: 'This device no longer exists',
      });
    }
    return [...device.params.values()]
      .filter(({ definition }) => definition.type === PARAM_TYPES.name)
      .map(({ definition }) => ({ deviceName, param: definition.name, value }));
  });
}

export class NodeService {
  constructor(private readonly dependencies: NodeDependencies) {}

  async listNodes(userId: string): Promise<Node[]> {
    const views = await this.dependencies.nodeViewService.loadNodeViews(userId);
    return views.map(({ node }) => node);
  }

  async getNode({ userId, nodeId }: NodeRequest): Promise<Node> {
    const [view] = await this.dependencies.nodeViewService.loadNodeViews(userId, [nodeId]);
    if (view) return view.node;
    throw new ServiceError('forbidden', `Node is not readable: userId=${userId}, nodeId=${nodeId}`);
  }

  async updateNode(request: NodeRequest, changes: NodeChanges): Promise<Node> {
    const { nodeAccessService, nodeConfigService, ownershipService, writeService, logger } =
      this.dependencies;
    const grant = await nodeAccessService.requireAccess({ ...request, action: 'manage' });
    const nameWrites = buildNameWrites(await nodeConfigService.loadConfig(grant), changes);
    await ownershipService.updateLabels(request, changes);
    for (const nameWrite of nameWrites) {
      // The stored name takes precedence, so an offline node or a read-only param is no failure.
      await writeService.sendWrite(grant, nameWrite).catch((error: unknown) => {
        logger.debug({ err: error, nodeId: grant.nodeId }, 'Name param was not written');
      });
    }
    return this.getNode(request);
  }

  async removeNode({ userId, nodeId }: NodeRequest): Promise<void> {
    const { nodeTransactionRunner, nodeAccessService, ownershipService } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const grants = await nodeAccessService.lockAccessibleNodes(nodeTransaction, {
        userId,
        nodeIds: [nodeId],
        action: 'manage',
      });
      await ownershipService.removeOwnerships(nodeTransaction, grants);
    });
  }

  /** Removes a node from its owner for the operator. Returns false if it has no owner. */
  releaseNode(nodeId: string): Promise<boolean> {
    const { nodeTransactionRunner, ownershipService } = this.dependencies;
    return nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const [node] = await nodeTransaction.lockNodes([nodeId]);
      const ownershipId = node?.ownershipId ?? null;
      if (ownershipId === null) return false;
      await ownershipService.removeOwnerships(nodeTransaction, [{ nodeId, ownershipId }]);
      return true;
    });
  }

  async listNodeSummaries(): Promise<NodeSummary[]> {
    const { database, nodeViewService } = this.dependencies;
    const rows = await new NodeRepository(database).listAllNodes();
    const labels = await nodeViewService.loadNodeLabels(rows.map(({ nodeId }) => nodeId));
    return rows.map(({ nodeId, primaryEmail, isOnline }) => ({
      nodeId,
      name: labels.get(nodeId)?.name ?? '',
      primaryEmail,
      online: isOnline === true,
    }));
  }
}
