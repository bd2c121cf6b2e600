import type { ShareTerms } from '@sdc/contracts';
import { acquireAdvisoryLock, type TransactionScope } from '../../../platform/database/transaction';
import { DomainEvent } from '../../../platform/events/domain-event';
import type { NodeChangeScope, NodesModule, NodeTransaction, Ownership } from '../../nodes';
import type { MemberUser } from './member-directory';
import { MemberRepository } from './members.repository';

interface Grant {
  user: MemberUser;
  terms: ShareTerms;
  /** The owner, or the user who accepts an invitation. */
  actorUserId: string;
}

type MembershipDependencies = Pick<
  NodesModule,
  'nodeAccessService' | 'nodeTransactionRunner' | 'shareService'
>;

function lockOwner({ transaction }: TransactionScope, ownerId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `members:${ownerId}`);
}

/** Keeps the shares of members consistent with the nodes that their owner acquires and loses. */
export class MembershipService {
  /** Follows the shares that were added without a share request. */
  readonly grantEvent = new DomainEvent<[TransactionScope, Ownership[], Grant]>();

  constructor(private readonly dependencies: MembershipDependencies) {}

  /** Runs `changeAccess` while `ownerId` can neither acquire nor lose a node. */
  async runOwnerTransaction<Result>(
    ownerId: string,
    changeAccess: (nodeTransaction: NodeTransaction, ownerships: Ownership[]) => Promise<Result>,
  ): Promise<Result> {
    const { nodeTransactionRunner } = this.dependencies;
    const outcome = await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const repository = new MemberRepository(nodeTransaction.transaction);
      const nodeIds = (await repository.listOwnerships(ownerId)).map(({ nodeId }) => nodeId);
      await nodeTransaction.lockNodes(nodeIds);
      await lockOwner(nodeTransaction, ownerId);
      const lockedIds = new Set(nodeIds);
      const ownerships = await repository.listOwnerships(ownerId);
      // Locking a node that was acquired meanwhile would violate the lock order, so start again.
      if (ownerships.some(({ nodeId }) => !lockedIds.has(nodeId))) return null;
      return { result: await changeAccess(nodeTransaction, ownerships) };
    });
    return outcome ? outcome.result : this.runOwnerTransaction(ownerId, changeAccess);
  }

  async grantAccess(scope: NodeChangeScope, ownerships: Ownership[], grant: Grant): Promise<void> {
    if (ownerships.length === 0) return;
    const { user, terms } = grant;
    await this.dependencies.shareService.addShares(scope, ownerships, { userId: user.id, terms });
    await this.grantEvent.runHandlers(scope, ownerships, grant);
  }

  async shareAcquiredNodes(scope: NodeChangeScope, ownerships: Ownership[], ownerId: string) {
    await lockOwner(scope, ownerId);
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const rows = await new MemberRepository(scope.transaction).lockMemberships(ownerId, nodeIds);
    for (const user of this.dependencies.nodeAccessService.selectPermittedRows(rows, 'read')) {
      const excludedIds = new Set(user.excludedNodeIds);
      const includedOwnerships = ownerships.filter(({ nodeId }) => !excludedIds.has(nodeId));
      const grant = { user, terms: user.access, actorUserId: ownerId };
      await this.grantAccess(scope, includedOwnerships, grant);
    }
  }

  /** Otherwise a reset and a new setup would turn a member's view of a lock into control. */
  async excludeRestrictedNodes({ transaction }: TransactionScope, ownerships: Ownership[]) {
    const repository = new MemberRepository(transaction);
    const ownershipIds = ownerships.map(({ ownershipId }) => ownershipId);
    await repository.insertExclusions(await repository.listRestrictedShares(ownershipIds));
  }
}
