import type { NodeChanges } from '@sdc/contracts';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import { DAY_MS } from '../../infrastructure/durations';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { IdentityService } from '../identities/identities.service';
import type { NodeAccessService, NodeRequest } from '../nodes/node-access.service';
import type { NodeTransaction, NodeTransactionRunner } from '../nodes/node-transaction';
import type { OwnershipCleanup } from './ownership-cleanup';
import { OwnershipRepository, type Ownership } from './ownerships.repository';

export type { Ownership };

const RESTORE_PERIOD_MS = 30 * DAY_MS;

type EndHook = (nodeTransaction: NodeTransaction, ownerships: Ownership[]) => Promise<void>;

interface OwnershipDependencies extends Pick<Infrastructure, 'clock'> {
  identityService: IdentityService;
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipCleanup: OwnershipCleanup;
}

/** Methods that take a `NodeTransaction` require it to have locked the nodes. */
export class OwnershipService {
  private readonly endHooks: EndHook[] = [];

  constructor(private readonly dependencies: OwnershipDependencies) {}

  /** `hook` runs in every transaction that ends ownerships, before they end. */
  addEndHook(hook: EndHook): void {
    this.endHooks.push(hook);
  }

  /** Gives a node without an owner to `userId`, with any names and history kept after a reset. */
  async startOwnership(nodeTransaction: NodeTransaction, { userId, nodeId }: NodeRequest) {
    const repository = new OwnershipRepository(nodeTransaction.transaction);
    const currentTime = this.dependencies.clock.getDate();
    let ownerships = await repository.restoreOwnerships(
      nodeId,
      userId,
      currentTime,
      RESTORE_PERIOD_MS,
    );
    if (ownerships.length === 0) {
      ownerships = await repository.insertOwnerships([nodeId], userId, currentTime);
    }
    await this.recordOwner(nodeTransaction, [nodeId], userId);
    nodeTransaction.addActivityEntries(
      ownerships.map(({ ownershipId }) => ({
        ownershipId,
        actorUserId: userId,
        detail: { type: 'node.added' },
      })),
    );
  }

  /** Ends the ownerships for good. Their history and activity are deleted after the commit. */
  async removeOwnerships(nodeTransaction: NodeTransaction, ownerships: Ownership[]): Promise<void> {
    // The epoch precedes the clock of every server process, so none of them can restore these.
    await this.endOwnerships(nodeTransaction, ownerships, new Date(0));
    nodeTransaction.addCommitCallback(() => this.dependencies.ownershipCleanup.requestRun());
  }

  /** Ends the ownership of a node that was reset, and retains it for `startOwnership`. */
  async suspendOwnership(nodeTransaction: NodeTransaction, ownership: Ownership): Promise<void> {
    const retainedUntil = new Date(this.dependencies.clock.getTimeMs() + RESTORE_PERIOD_MS);
    await this.endOwnerships(nodeTransaction, [ownership], retainedUntil);
  }

  /** Replaces the ownerships with empty ones of `newUserId`, and returns those. */
  async transferOwnerships(
    nodeTransaction: NodeTransaction,
    ownerships: Ownership[],
    newUserId: string,
  ): Promise<Ownership[]> {
    await this.removeOwnerships(nodeTransaction, ownerships);
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    await this.recordOwner(nodeTransaction, nodeIds, newUserId);
    const createdAt = this.dependencies.clock.getDate();
    const repository = new OwnershipRepository(nodeTransaction.transaction);
    return repository.insertOwnerships(nodeIds, newUserId, createdAt);
  }

  async removeUserOwnerships(userId: string): Promise<void> {
    await this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const repository = new OwnershipRepository(nodeTransaction.transaction);
      const rows = await repository.listCurrentOwnerships(userId);
      const nodes = await nodeTransaction.lockNodes(rows.map(({ nodeId }) => nodeId));
      const ownerships = nodes.flatMap(({ nodeId, ownershipId, primaryUserId }) =>
        ownershipId !== null && primaryUserId === userId ? { nodeId, ownershipId } : [],
      );
      if (ownerships.length > 0) await this.removeOwnerships(nodeTransaction, ownerships);
    });
  }

  async updateLabels({ userId, nodeId }: NodeRequest, changes: NodeChanges): Promise<void> {
    const { nodeTransactionRunner, nodeAccessService } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const repository = new OwnershipRepository(nodeTransaction.transaction);
      let { room } = changes;
      if (typeof room === 'string') {
        await acquireAdvisoryLock(nodeTransaction.transaction, `rooms:${userId}`);
        room = findRoomSpelling(await repository.listCurrentOwnerships(userId), nodeId, room);
      }
      const accessRequest = { userId, nodeIds: [nodeId], action: 'manage' as const };
      await nodeAccessService.lockAccessibleNodes(nodeTransaction, accessRequest);

      const labels = await repository.getLabels(nodeId);
      const deviceNames = new Map(labels.deviceNames);
      for (const { name, displayName } of changes.devices ?? []) deviceNames.set(name, displayName);
      await repository.updateLabels(nodeId, {
        name: changes.name ?? labels.name,
        room: room === undefined ? labels.room : room,
        deviceNames: [...deviceNames],
      });
      nodeTransaction.markNodesChanged([nodeId]);
    });
  }

  private async recordOwner(nodeTransaction: NodeTransaction, nodeIds: string[], userId: string) {
    const { identityService } = this.dependencies;
    await identityService.recordOwner(nodeTransaction.transaction, { nodeIds, userId });
    nodeTransaction.markNodesChanged(nodeIds, [userId]);
  }

  private async endOwnerships(
    nodeTransaction: NodeTransaction,
    ownerships: Ownership[],
    retainedUntil: Date,
  ): Promise<void> {
    for (const hook of this.endHooks) await hook(nodeTransaction, ownerships);
    const repository = new OwnershipRepository(nodeTransaction.transaction);
    const userIds = await repository.endOwnerships(ownerships, retainedUntil);
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    nodeTransaction.markNodesChanged(nodeIds, userIds);
  }
}

/** Returns `room` as the owner's other nodes spell it, so that "kitchen" joins "Kitchen". */
function findRoomSpelling(
  ownedNodes: { nodeId: string; room: string | null }[],
  nodeId: string,
  room: string,
): string {
  const upperCaseRoom = room.toUpperCase();
  const otherNode = ownedNodes.find(
    (node) => node.nodeId !== nodeId && node.room?.toUpperCase() === upperCaseRoom,
  );
  return otherNode?.room ?? room;
}
