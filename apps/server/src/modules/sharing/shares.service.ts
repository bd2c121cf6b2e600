import type { NodeAction, Share, ShareTerms } from '@sdc/contracts';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { ServiceError } from '../../infrastructure/service-error';
import type { NodeAccessService, NodeRequest } from '../nodes/node-access.service';
import type { NodeTransaction, NodeTransactionRunner } from '../nodes/node-transaction';
import { normalizeShareTerms } from './share-terms';
import { ShareRepository, type ShareFilter, type ShareRow } from './shares.repository';

interface ShareAddress extends NodeRequest {
  secondaryUserId: string;
}

interface RemovalCause {
  type: 'share.left' | 'share.removed' | 'share.expired';
  actorUserId: string | null;
}

interface ShareDependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
}

async function deleteShares(
  nodeTransaction: NodeTransaction,
  shares: Pick<ShareRow, 'nodeId' | 'ownershipId' | 'userId' | 'email'>[],
  { type, actorUserId }: RemovalCause,
): Promise<void> {
  await new ShareRepository(nodeTransaction.transaction).deleteShares(shares);
  for (const { nodeId, ownershipId, userId, email } of shares) {
    const detail = type === 'share.left' ? { type } : { type, email };
    nodeTransaction.addActivityEntries([{ ownershipId, actorUserId, detail }]);
    nodeTransaction.markNodesChanged([nodeId], [userId]);
  }
}

/** Changes and ends the shares that accepted requests have created. */
export class ShareService {
  constructor(private readonly dependencies: ShareDependencies) {}

  updateShare(address: ShareAddress, changes: Partial<ShareTerms>): Promise<Share> {
    const { clock, nodeTransactionRunner } = this.dependencies;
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
        const detail = { type: 'share.updated' as const, email, terms };
        nodeTransaction.addActivityEntries([{ ownershipId, actorUserId: address.userId, detail }]);
      }
      return { userId, email, ...terms };
    });
  }

  /** The primary user removes any share; a secondary user can only leave. */
  removeShare(address: ShareAddress): Promise<void> {
    const isLeaving = address.secondaryUserId === address.userId;
    return this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const share = await this.lockShare(nodeTransaction, address, isLeaving ? 'leave' : 'manage');
      const type = isLeaving ? 'share.left' : 'share.removed';
      await deleteShares(nodeTransaction, [share], { type, actorUserId: address.userId });
    });
  }

  removeUserShares(userId: string): Promise<void> {
    return this.removeMatchingShares({ userId }, { type: 'share.left', actorUserId: userId });
  }

  /** Records the expiry in the activity. Access has already ended at `accessExpiresAt`. */
  removeExpiredShares(): Promise<void> {
    const expiredAt = this.dependencies.clock.getDate();
    return this.removeMatchingShares({ expiredAt }, { type: 'share.expired', actorUserId: null });
  }

  private async removeMatchingShares(filter: ShareFilter, cause: RemovalCause): Promise<void> {
    const { database, nodeTransactionRunner } = this.dependencies;
    const candidates = await new ShareRepository(database).listShares(filter);
    if (candidates.length === 0) return;
    const nodeIds = candidates.map(({ nodeId }) => nodeId);
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      await nodeTransaction.lockNodes(nodeIds);
      // Read again, because a share can change until its node is locked.
      const repository = new ShareRepository(nodeTransaction.transaction);
      const shares = await repository.listShares({ ...filter, nodeIds });
      await deleteShares(nodeTransaction, shares, cause);
    });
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
