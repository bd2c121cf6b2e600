import { runTransaction } from '../../platform/database/transaction';
import type { Platform } from '../../platform/platform';
import { nodesChangedChannel, type NodeChangeScope, type NodeEvents } from './node-events';
import { NodeStateRepository, type LockedNode } from './node-states.repository';

/** A database transaction that changes nodes. It announces them only if it commits. */
export interface NodeTransaction extends NodeChangeScope {
  /** The only writer of `node_states`. */
  nodeStates: NodeStateRepository;
  /**
   * Must precede every other lock of the transaction. The reports of these nodes wait until the
   * transaction ends.
   */
  lockNodes(nodeIds: string[]): Promise<LockedNode[]>;
}

export class NodeTransactionRunner {
  constructor(
    private readonly dependencies: Pick<Platform, 'database' | 'eventBus'> & { events: NodeEvents },
  ) {}

  runTransaction<Result>(
    changeNodes: (nodeTransaction: NodeTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { database, eventBus, events } = this.dependencies;
    const changedNodeIds = new Set<string>();
    const affectedUserIds = new Set<string>();

    return runTransaction(database, async ({ transaction, addCommitCallback }) => {
      // Added first, because subscribers check the later events against the changed access.
      addCommitCallback(() => {
        if (changedNodeIds.size === 0) return;
        const message = { nodeIds: [...changedNodeIds], userIds: [...affectedUserIds] };
        eventBus.publishMessage(nodesChangedChannel, message);
      });
      const nodeStates = new NodeStateRepository(transaction);
      const result = await changeNodes({
        transaction,
        addCommitCallback,
        nodeStates,
        lockNodes: (nodeIds) => nodeStates.lockStates(nodeIds),
        markNodesChanged(nodeIds, userIds = []) {
          for (const nodeId of nodeIds) changedNodeIds.add(nodeId);
          for (const userId of userIds) affectedUserIds.add(userId);
        },
      });
      if (changedNodeIds.size > 0) {
        await nodeStates.incrementStateVersions([...changedNodeIds]);
        await events.nodesChanged.runHandlers({ transaction, addCommitCallback }, [
          ...changedNodeIds,
        ]);
      }
      return result;
    });
  }
}
