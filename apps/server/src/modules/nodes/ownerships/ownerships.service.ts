import type { NodeChanges, SetupSettings } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import { acquireAdvisoryLock } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import type { PeriodicTask } from '../../../platform/tasks/periodic-task';
import type { IdentityService } from '../../identities';
import type { NodeAccessService, NodeRequest } from '../access/node-access.service';
import type { NodeEvents, OwnershipEndReason } from '../node-events';
import type { NodeTransaction, NodeTransactionRunner } from '../node-transaction';
import { applyLabelChanges, createRoomResolver } from './label-changes';
import { OwnershipRepository, type Ownership } from './ownerships.repository';

const RESTORE_PERIOD_MS = 30 * DAY_MS;

interface OwnershipDependencies extends Pick<Platform, 'clock' | 'clockGuard'> {
  events: NodeEvents;
  identityService: IdentityService;
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipCleanup: PeriodicTask;
}

/** Methods that take a `NodeTransaction` require it to have locked the nodes. */
export class OwnershipService {
  constructor(private readonly dependencies: OwnershipDependencies) {}

  /** Gives a node without an owner to `userId`, with any names and history kept after a reset. */
  async startOwnership(nodeTransaction: NodeTransaction, { userId, nodeId }: NodeRequest) {
    const { clock, clockGuard, events } = this.dependencies;
    const repository = new OwnershipRepository(nodeTransaction.transaction);
    const restoredOwnership = await repository.restoreOwnership(
      nodeId,
      userId,
      clockGuard.getEarliestDate(),
    );
    const ownerships = restoredOwnership
      ? [restoredOwnership]
      : await repository.insertOwnerships([nodeId], userId, clock.getDate());
    await this.recordOwner(nodeTransaction, [nodeId], userId);
    const resetAt = restoredOwnership
      ? new Date(restoredOwnership.retainedUntil.getTime() - RESTORE_PERIOD_MS)
      : null;
    for (const { ownershipId } of ownerships) {
      const ownership = { nodeId, ownershipId, userId, resetAt };
      await events.ownershipStarted.runHandlers(nodeTransaction, ownership);
    }
    await events.nodesAcquired.runHandlers(nodeTransaction, ownerships, userId);
  }

  /**
   * An ownership that a reset ends is retained for `startOwnership`. Of any other, the history and
   * activity are deleted after the commit.
   */
  async endOwnerships(
    nodeTransaction: NodeTransaction,
    ownerships: Ownership[],
    reason: OwnershipEndReason,
    nextUserId?: string,
  ): Promise<void> {
    const { clockGuard, events, ownershipCleanup } = this.dependencies;
    await events.ownershipsEnding.runHandlers(nodeTransaction, ownerships, reason, nextUserId);
    // The epoch precedes the clock of every server process, so none of them can restore these.
    const retainedUntil = new Date(
      reason === 'reset' ? clockGuard.getLatestDate().getTime() + RESTORE_PERIOD_MS : 0,
    );
    const userIds = await new OwnershipRepository(nodeTransaction.transaction).endOwnerships(
      ownerships.map(({ ownershipId }) => ownershipId),
      retainedUntil,
    );
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    await nodeTransaction.nodeStates.updateOwnershipIds(nodeIds);
    nodeTransaction.markNodesChanged(nodeIds, userIds);
    if (reason !== 'transfer') {
      await events.nodesReleased.runHandlers(nodeTransaction, nodeIds);
    }
    if (reason !== 'reset') nodeTransaction.addCommitCallback(() => ownershipCleanup.requestRun());
  }

  /** Replaces the ownerships with ones of `newUserId` that keep only the device labels, and returns those. */
  async transferOwnerships(
    nodeTransaction: NodeTransaction,
    ownerships: Ownership[],
    newUserId: string,
  ): Promise<Ownership[]> {
    const { clock, events } = this.dependencies;
    await this.endOwnerships(nodeTransaction, ownerships, 'transfer', newUserId);
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const createdAt = clock.getDate();
    const repository = new OwnershipRepository(nodeTransaction.transaction);
    const newOwnerships = await repository.insertOwnerships(nodeIds, newUserId, createdAt);
    await repository.copyDeviceLabels(ownerships.map(({ ownershipId }) => ownershipId));
    await this.recordOwner(nodeTransaction, nodeIds, newUserId);
    await events.nodesAcquired.runHandlers(nodeTransaction, newOwnerships, newUserId);
    return newOwnerships;
  }

  async removeNode({ userId, nodeId }: NodeRequest): Promise<void> {
    const { nodeTransactionRunner, nodeAccessService } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const accessRequest = { userId, nodeIds: [nodeId], action: 'manage' as const };
      const grants = await nodeAccessService.lockAccessibleNodes(nodeTransaction, accessRequest);
      await this.endOwnerships(nodeTransaction, grants, 'removal');
    });
  }

  /** Removes a node from its owner for the operator. Returns false if it has no owner. */
  async releaseNode(nodeTransaction: NodeTransaction, nodeId: string): Promise<boolean> {
    const [node] = await nodeTransaction.lockNodes([nodeId]);
    const ownershipId = node?.ownershipId ?? null;
    if (ownershipId === null) return false;
    await this.endOwnerships(nodeTransaction, [{ nodeId, ownershipId }], 'removal');
    return true;
  }

  async removeUserOwnerships(userId: string): Promise<void> {
    await this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const repository = new OwnershipRepository(nodeTransaction.transaction);
      const rows = await repository.listOwnedNodes(userId);
      const nodes = await nodeTransaction.lockNodes(rows.map(({ id }) => id));
      const ownerships = nodes.flatMap(({ nodeId, ownershipId, primaryUserId }) =>
        ownershipId !== null && primaryUserId === userId ? { nodeId, ownershipId } : [],
      );
      if (ownerships.length > 0) await this.endOwnerships(nodeTransaction, ownerships, 'removal');
    });
  }

  async updateLabels({ userId, nodeId }: NodeRequest, changes: NodeChanges): Promise<void> {
    const { nodeTransactionRunner, nodeAccessService } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const repository = new OwnershipRepository(nodeTransaction.transaction);
      const hasRoom = [changes, ...(changes.devices ?? [])].some(
        ({ room }) => typeof room === 'string',
      );
      if (hasRoom) await acquireAdvisoryLock(nodeTransaction.transaction, `rooms:${userId}`);
      const resolveRoom = createRoomResolver(
        nodeId,
        hasRoom ? await repository.listOwnedNodes(userId) : [],
      );
      const accessRequest = { userId, nodeIds: [nodeId], action: 'manage' as const };
      await nodeAccessService.lockAccessibleNodes(nodeTransaction, accessRequest);

      const labels = await repository.getLabels(nodeId);
      await repository.updateLabels(nodeId, applyLabelChanges(labels, changes, resolveRoom));
      nodeTransaction.markNodesChanged([nodeId]);
    });
  }

  async applySetupSettings(
    nodeTransaction: NodeTransaction,
    { userId, nodeId }: NodeRequest,
    settings: SetupSettings,
  ): Promise<void> {
    const repository = new OwnershipRepository(nodeTransaction.transaction);
    const labels = await repository.getLabels(nodeId);
    const room =
      settings.room === undefined
        ? labels.room
        : createRoomResolver(nodeId, await repository.listOwnedNodes(userId))(settings.room);
    await repository.updateLabels(nodeId, { ...labels, name: settings.name ?? labels.name, room });
    nodeTransaction.markNodesChanged([nodeId]);
    await this.dependencies.events.setupSettingsAccepted.runHandlers(
      nodeTransaction,
      nodeId,
      settings,
    );
  }

  private async recordOwner(nodeTransaction: NodeTransaction, nodeIds: string[], userId: string) {
    const { identityService } = this.dependencies;
    await identityService.recordOwner(nodeTransaction.transaction, { nodeIds, userId });
    await nodeTransaction.nodeStates.updateOwnershipIds(nodeIds);
    nodeTransaction.markNodesChanged(nodeIds, [userId]);
  }
}
