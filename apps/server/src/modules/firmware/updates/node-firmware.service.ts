import {
  getFirmwareName,
  type FirmwareUpdate,
  type FirmwareUpdateChanges,
  type NodeFirmware,
} from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import type { TransactionScope } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { NodeAccessService, NodeRequest } from '../../nodes';
import { RolloutRepository } from '../rollouts/rollouts.repository';
import {
  canRetryUpdate,
  describeProgress,
  isApproved,
  RETRY_CHANGE,
  type NodeUpdate,
  type UpdateChange,
} from './node-update';
import type { UpdateStore } from './update-store';
import { UpdateRepository } from './updates.repository';

interface NodeFirmwareDependencies extends Pick<Platform, 'clock' | 'database'> {
  nodeAccessService: NodeAccessService;
  updateStore: UpdateStore;
  runScheduler: () => Promise<void>;
}

/** Only an administrator may continue a stopped rollout. */
function canOwnerRetry(update: NodeUpdate): boolean {
  return canRetryUpdate(update) && update.rollout.status !== 'stopped';
}

function buildUpdateView(update: NodeUpdate, currentTimeMs: number): FirmwareUpdate {
  const { releaseNotes, requiresApproval, timeWindow } = update.rollout;
  return {
    ...describeProgress(update, currentTimeMs),
    id: String(update.id),
    canRetry: canOwnerRetry(update),
    firmwareName: getFirmwareName(update.image),
    releaseNotes,
    requiresApproval,
    isApproved: isApproved(update),
    isDismissed: update.isDismissed,
    timeWindow,
  };
}

/** `updates` are those of one node, and the one that changed last is last. */
function findCurrentUpdate(updates: NodeUpdate[]): NodeUpdate | undefined {
  const findUpdate = (status: NodeUpdate['status']) =>
    updates.findLast((update) => update.status === status);
  return findUpdate('updating') ?? findUpdate('waiting') ?? updates.at(-1);
}

/** A node's updates as its primary user sees and controls them. */
export class NodeFirmwareService {
  constructor(private readonly dependencies: NodeFirmwareDependencies) {}

  async listUpdates(userId: string): Promise<FirmwareUpdate[]> {
    const { clock, database } = this.dependencies;
    const nodeIds = await new UpdateRepository(database).listOwnedNodeIds(userId);
    const updatesByNodeId = new Map<string, NodeUpdate[]>(nodeIds.map((nodeId) => [nodeId, []]));
    for (const update of await this.listVisibleUpdates(database, nodeIds)) {
      updatesByNodeId.get(update.nodeId)?.push(update);
    }
    return [...updatesByNodeId.values()]
      .flatMap((updates) => findCurrentUpdate(updates) ?? [])
      .map((update) => buildUpdateView(update, clock.getTimeMs()));
  }

  async getNodeFirmware(request: NodeRequest): Promise<NodeFirmware> {
    const { clock, database, nodeAccessService } = this.dependencies;
    await nodeAccessService.requireAccess({ ...request, action: 'manage' });
    const updates = await this.listVisibleUpdates(database, [request.nodeId]);
    const update = findCurrentUpdate(updates);
    const lastSuccess = updates.findLast(({ status }) => status === 'succeeded');
    return {
      update: update ? buildUpdateView(update, clock.getTimeMs()) : null,
      lastUpdatedAt: lastSuccess?.changedAt.toISOString() ?? null,
    };
  }

  changeUpdate(request: NodeRequest, updateId: string, changes: FirmwareUpdateChanges) {
    return this.applyChange(request, updateId, (update) => {
      const { status, node, changedAt } = update;
      const change = { isDismissed: changes.isDismissed ?? update.isDismissed, changedAt };
      if ((changes.isApproved ?? isApproved(update)) === isApproved(update)) return change;
      if (status !== 'waiting') {
        const detail = `Update is not waiting: updateId=${updateId}, status=${status}`;
        throw new ServiceError('update_in_progress', detail);
      }
      return {
        approvedOwnershipId: changes.isApproved ? node.ownershipId : null,
        isDismissed: changes.isDismissed ?? false,
      };
    });
  }

  retryUpdate(request: NodeRequest, updateId: string): Promise<NodeFirmware> {
    return this.applyChange(request, updateId, async (update, { transaction }) => {
      const { status, reason, rolloutId } = update;
      // A repeated request finds the update waiting or running.
      if (status !== 'failed') return null;
      if (!canOwnerRetry(update)) {
        const detail = `Update cannot be retried: updateId=${updateId}, reason=${String(reason)}`;
        throw new ServiceError('forbidden', detail, {
          userMessage: 'This update is no longer available. Ask the person who runs the server.',
        });
      }
      await new RolloutRepository(transaction).updateRollout(rolloutId, { status: 'running' });
      return RETRY_CHANGE;
    });
  }

  /** Omits the updates that ended without an offer. The one that changed last is last. */
  private async listVisibleUpdates(database: Database, nodeIds: string[]): Promise<NodeUpdate[]> {
    const updates = await this.dependencies.updateStore.loadUpdates(database, (repository) =>
      repository.listNodeUpdates(nodeIds, ['waiting', 'updating', 'succeeded', 'failed']),
    );
    return updates
      .filter(({ status, job }) => status === 'waiting' || job !== null)
      .sort((first, second) => first.changedAt.getTime() - second.changedAt.getTime());
  }

  private async applyChange(
    request: NodeRequest,
    updateId: string,
    buildChange: (
      update: NodeUpdate,
      scope: TransactionScope,
    ) => UpdateChange | Promise<UpdateChange | null>,
  ): Promise<NodeFirmware> {
    const { nodeAccessService, runScheduler, updateStore } = this.dependencies;
    const { ownershipId } = await nodeAccessService.requireAccess({ ...request, action: 'manage' });
    await updateStore.runTransaction(async (scope) => {
      const updates = await this.listVisibleUpdates(scope.transaction, [request.nodeId]);
      const update = updates.find(({ id }) => String(id) === updateId);
      if (update?.node.ownershipId !== ownershipId) {
        throw new ServiceError('forbidden', `Update does not exist: updateId=${updateId}`, {
          userMessage: 'This update is no longer available',
        });
      }
      const change = await buildChange(update, scope);
      if (change) await updateStore.changeUpdates(scope, [[update, change]]);
    });
    await runScheduler();
    return this.getNodeFirmware(request);
  }
}
