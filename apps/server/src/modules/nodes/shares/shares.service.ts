import type { NodeAction, Share, ShareTerms } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { parseEndTime } from '../../../platform/end-time';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { NodeAccessService, NodeRequest } from '../access/node-access.service';
import type { NodeEvents, ShareReference, ShareRemoval } from '../node-events';
import type { NodeTransaction, NodeTransactionRunner } from '../node-transaction';
import type { Ownership } from '../ownerships/ownerships.repository';
import { ShareRepository, type ShareFilter } from './shares.repository';

interface ShareAddress extends NodeRequest {
  secondaryUserId: string;
}

interface ShareDependencies extends Pick<Platform, 'database' | 'clock'> {
  events: NodeEvents;
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
}

/** Converts the end time to UTC. Throws `invalid_request` unless it is in the future. */
export function normalizeShareTerms(terms: ShareTerms, currentTimeMs: number): ShareTerms {
  const endTime = parseEndTime('accessExpiresAt', terms.accessExpiresAt, currentTimeMs);
  return { accessLevel: terms.accessLevel, accessExpiresAt: endTime?.toISOString() ?? null };
}

/** Starts, changes and ends the access of secondary users. */
export class ShareService {
  constructor(private readonly dependencies: ShareDependencies) {}

  /** `nodeTransaction` must have locked the nodes of `ownerships`. */
  async addShares(
    nodeTransaction: NodeTransaction,
    ownerships: Ownership[],
    { userId, terms }: { userId: string; terms: ShareTerms },
  ): Promise<void> {
    const ownershipIds = ownerships.map(({ ownershipId }) => ownershipId);
    await new ShareRepository(nodeTransaction.transaction).saveShares(ownershipIds, userId, terms);
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    nodeTransaction.markNodesChanged(nodeIds, [userId]);
  }

  async listSharedNodeIds(transaction: Database, userId: string): Promise<string[]> {
    const rows = await new ShareRepository(transaction).listShares({ userId });
    const shares = this.dependencies.nodeAccessService.selectPermittedRows(rows, 'read');
    return shares.map(({ nodeId }) => nodeId);
  }

  listNodeShares(transaction: Database, nodeIds: string[]): Promise<ShareReference[]> {
    return new ShareRepository(transaction).listShares({ nodeIds });
  }

  updateShare(address: ShareAddress, changes: Partial<ShareTerms>): Promise<Share> {
    const { clock, events, nodeTransactionRunner } = this.dependencies;
    return nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const share = await this.lockShare(nodeTransaction, address, 'manage');
      const { nodeId, ownershipId, userId, email } = share;
      const terms = normalizeShareTerms({ ...share.access, ...changes }, clock.getTimeMs());
      const hasChanged =
        terms.accessLevel !== share.access.accessLevel ||
        terms.accessExpiresAt !== share.access.accessExpiresAt;
      if (hasChanged) {
        const repository = new ShareRepository(nodeTransaction.transaction);
        await repository.saveShares([ownershipId], userId, terms);
        nodeTransaction.markNodesChanged([nodeId], [userId]);
        const update = { previousTerms: share.access, terms, actorUserId: address.userId };
        await events.shareUpdated.runHandlers(nodeTransaction, share, update);
      }
      return { userId, email, ...terms };
    });
  }

  /** The primary user removes any share; a secondary user can only leave. */
  removeShare(address: ShareAddress): Promise<void> {
    const isLeaving = address.secondaryUserId === address.userId;
    return this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const share = await this.lockShare(nodeTransaction, address, isLeaving ? 'leave' : 'manage');
      const reason = isLeaving ? 'left' : 'removed';
      await this.deleteShares(nodeTransaction, [share], { reason, actorUserId: address.userId });
    });
  }

  removeUserShares(userId: string): Promise<void> {
    return this.removeMatchingShares({ userId }, { reason: 'left', actorUserId: userId });
  }

  /** Announces the expiry. Access has already ended at `accessExpiresAt`. */
  removeExpiredShares(expiredAt: Date): Promise<void> {
    return this.removeMatchingShares({ expiredAt }, { reason: 'expired', actorUserId: null });
  }

  private async removeMatchingShares(filter: ShareFilter, removal: ShareRemoval): Promise<void> {
    const { database, nodeTransactionRunner } = this.dependencies;
    const candidates = await new ShareRepository(database).listShares(filter);
    if (candidates.length === 0) return;
    const nodeIds = candidates.map(({ nodeId }) => nodeId);
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      await nodeTransaction.lockNodes(nodeIds);
      // Read again, because a share can change until its node is locked.
      const repository = new ShareRepository(nodeTransaction.transaction);
      const shares = await repository.listShares({ ...filter, nodeIds });
      await this.deleteShares(nodeTransaction, shares, removal);
    });
  }

  private async deleteShares(
    nodeTransaction: NodeTransaction,
    shares: ShareReference[],
    removal: ShareRemoval,
  ): Promise<void> {
    await new ShareRepository(nodeTransaction.transaction).deleteShares(shares);
    for (const { nodeId, userId } of shares) nodeTransaction.markNodesChanged([nodeId], [userId]);
    await this.dependencies.events.sharesRemoved.runHandlers(nodeTransaction, shares, removal);
  }

  private async lockShare(
    nodeTransaction: NodeTransaction,
    { userId, nodeId, secondaryUserId }: ShareAddress,
    action: NodeAction,
  ) {
    const { nodeAccessService } = this.dependencies;
    const nodeIds = [nodeId];
    await nodeAccessService.lockAccessibleNodes(nodeTransaction, { userId, nodeIds, action });
    const repository = new ShareRepository(nodeTransaction.transaction);
    const rows = await repository.listShares({ userId: secondaryUserId, nodeIds });
    const [share] = nodeAccessService.selectPermittedRows(rows, 'read');
    if (share !== undefined) return share;
    throw new ServiceError(
      'forbidden',
      `Share does not exist: nodeId=${nodeId}, userId=${secondaryUserId}`,
      { userMessage: 'This person no longer has access' },
    );
  }
}
