import type { NodeAction, Share, ShareTerms } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { parseEndTime } from '../../../platform/end-time';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { NodeAccessService, NodeRequest } from '../access/node-access.service';
import type { NodeChangeScope, NodeEvents, ShareReference, ShareRemoval } from '../node-events';
import type { NodeTransaction, NodeTransactionRunner } from '../node-transaction';
import type { Ownership } from '../ownerships/ownerships.repository';
import { ShareRepository, type ShareFilter } from './shares.repository';

interface ShareAddress extends NodeRequest {
  secondaryUserId: string;
}

/** The transaction must have locked `nodeIds`. */
type LockedShareFilter = ShareFilter & { nodeIds: string[] };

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
    nodeTransaction: NodeChangeScope,
    ownerships: Ownership[],
    { userId, terms }: { userId: string; terms: ShareTerms },
  ): Promise<void> {
    const shares = ownerships.map(({ ownershipId }) => ({ ownershipId, terms }));
    await new ShareRepository(nodeTransaction.transaction).saveShares(userId, shares);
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
    return this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const { nodeId, userId, email, access } = await this.lockShare(
        nodeTransaction,
        address,
        'manage',
      );
      const terms = this.mergeTerms(access, changes);
      await this.updateLockedShares(
        nodeTransaction,
        { userId, nodeIds: [nodeId] },
        terms,
        address.userId,
      );
      return { userId, email, ...terms };
    });
  }

  async updateLockedShares(
    nodeTransaction: NodeTransaction,
    filter: LockedShareFilter & { userId: string },
    changes: Partial<ShareTerms>,
    actorUserId: string,
  ): Promise<void> {
    const { events, nodeAccessService } = this.dependencies;
    const repository = new ShareRepository(nodeTransaction.transaction);
    const shares = nodeAccessService.selectPermittedRows(
      await repository.listShares(filter),
      'read',
    );
    const updates = shares.flatMap(({ access: previousTerms, ...share }) => {
      const terms = this.mergeTerms(previousTerms, changes);
      const hasChanged =
        terms.accessLevel !== previousTerms.accessLevel ||
        terms.accessExpiresAt !== previousTerms.accessExpiresAt;
      return hasChanged ? { ...share, previousTerms, terms } : [];
    });
    if (updates.length === 0) return;
    await repository.saveShares(filter.userId, updates);
    const nodeIds = updates.map(({ nodeId }) => nodeId);
    nodeTransaction.markNodesChanged(nodeIds, [filter.userId]);
    await events.sharesUpdated.runHandlers(nodeTransaction, updates, actorUserId);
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

  async removeLockedShares(
    nodeTransaction: NodeTransaction,
    filter: LockedShareFilter,
    removal: ShareRemoval,
  ): Promise<void> {
    const shares = await new ShareRepository(nodeTransaction.transaction).listShares(filter);
    if (shares.length > 0) await this.deleteShares(nodeTransaction, shares, removal);
  }

  removeUserShares(userId: string): Promise<void> {
    return this.removeMatchingShares({ userId }, { reason: 'left', actorUserId: userId });
  }

  /** Announces the expiry. Access has already ended at `accessExpiresAt`. */
  removeExpiredShares(expiredAt: Date): Promise<void> {
    return this.removeMatchingShares({ expiredAt }, { reason: 'expired', actorUserId: null });
  }

  private mergeTerms(terms: ShareTerms, changes: Partial<ShareTerms>): ShareTerms {
    return normalizeShareTerms({ ...terms, ...changes }, this.dependencies.clock.getTimeMs());
  }

  private async removeMatchingShares(filter: ShareFilter, removal: ShareRemoval): Promise<void> {
    const { database, nodeTransactionRunner } = this.dependencies;
    const candidates = await new ShareRepository(database).listShares(filter);
    if (candidates.length === 0) return;
    const nodeIds = candidates.map(({ nodeId }) => nodeId);
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      await nodeTransaction.lockNodes(nodeIds);
      // Read again, because a share can change until its node is locked.
      await this.removeLockedShares(nodeTransaction, { ...filter, nodeIds }, removal);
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
