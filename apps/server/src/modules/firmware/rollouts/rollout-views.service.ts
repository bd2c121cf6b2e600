import type { NodeCompatibility, Rollout } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { NodeConfigService } from '../../nodes';
import type { NodeViewService } from '../../state';
import { buildImageView, ImageRepository } from '../images/images.repository';
import { requireStoredImage } from '../images/images.service';
import { describeProgress } from '../updates/node-update';
import { findIncompatibility, type TargetNode } from '../updates/target-nodes';
import { describeReason } from '../updates/update-reasons';
import type { UpdateStore } from '../updates/update-store';
import { RolloutRepository, type RolloutRow } from './rollouts.repository';

interface ViewDependencies extends Pick<Platform, 'clock' | 'database'> {
  nodeConfigService: NodeConfigService;
  nodeViewService: NodeViewService;
  updateStore: UpdateStore;
}

export async function requireRollout(database: Database, rolloutId: string): Promise<RolloutRow> {
  const [rollout] = await new RolloutRepository(database).listRollouts([rolloutId]);
  if (rollout) return rollout;
  throw new ServiceError('forbidden', `Rollout does not exist: rolloutId=${rolloutId}`);
}

export function requireNode(nodes: Map<string, TargetNode>, nodeId: string): TargetNode {
  const node = nodes.get(nodeId);
  if (node) return node;
  throw new ServiceError('forbidden', `Node does not exist: nodeId=${nodeId}`, {
    userMessage: `There is no node with the ID ${nodeId}`,
  });
}

/** What administrators see of rollouts. */
export class RolloutViewService {
  constructor(private readonly dependencies: ViewDependencies) {}

  async listRollouts(): Promise<Rollout[]> {
    const rollouts: Rollout[] = [];
    for (const row of await new RolloutRepository(
      this.dependencies.database,
    ).listRecentRollouts()) {
      rollouts.push(await this.buildView(row));
    }
    return rollouts;
  }

  async getRollout(rolloutId: string): Promise<Rollout> {
    const { database, nodeConfigService, nodeViewService } = this.dependencies;
    const rollout = await this.buildView(await requireRollout(database, rolloutId));
    const names = new Map<string, string>();
    for (const nodeIds of await nodeConfigService.splitIntoBatches(rollout.nodeIds)) {
      const labels = await nodeViewService.loadNodeLabels(nodeIds);
      for (const [nodeId, { name }] of labels) names.set(nodeId, name);
    }
    const nodes = rollout.nodes.map((node) => ({ ...node, name: names.get(node.nodeId) }));
    return { ...rollout, nodes };
  }

  async checkCompatibility(imageId: string, nodeIds: string[]): Promise<NodeCompatibility[]> {
    const { clock, database, updateStore } = this.dependencies;
    const image = await requireStoredImage(database, imageId);
    const nodes = await updateStore.loadNodes(database, nodeIds);
    const successes = await updateStore.loadUpdates(database, (repository) =>
      repository.listNodeUpdates(nodeIds, ['succeeded']),
    );
    const installedImageIds = new Map(successes.map((update) => [update.nodeId, update.image.id]));
    return nodeIds.map((nodeId) => {
      const reason = findIncompatibility(requireNode(nodes, nodeId), image, clock.getTimeMs());
      const installedImageId = installedImageIds.get(nodeId) ?? null;
      return { nodeId, isCompatible: reason === null, ...describeReason(reason), installedImageId };
    });
  }

  private async buildView(row: RolloutRow): Promise<Rollout> {
    const { clock, database, updateStore } = this.dependencies;
    const { sequenceNumber, idempotencyKey, creatorId, ...fields } = row;
    const [image] = await new ImageRepository(database).listImages([row.imageId]);
    if (image === undefined) throw new Error(`Rollout has no image: rolloutId=${row.id}`);
    const updates = await updateStore.loadUpdates(database, (repository) =>
      repository.listRolloutUpdates(row.id),
    );
    return {
      ...fields,
      image: buildImageView(image),
      createdAt: row.createdAt.toISOString(),
      canariesPassedAt: row.canariesPassedAt?.toISOString() ?? null,
      nodeIds: updates.map(({ nodeId }) => nodeId),
      nodes: updates.map((update) => ({
        ...describeProgress(update, clock.getTimeMs()),
        isCanary: update.isCanary,
        fwVersion: update.node.config.fwVersion,
        online: update.node.isOnline,
        onlineChangedAt: update.node.onlineChangedAt?.toISOString() ?? null,
      })),
    };
  }
}
