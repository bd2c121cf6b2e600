import type { Database } from '../../database/database';
import type { EventBus } from '../../realtime/event-bus';
import type { ActivityLog, NewActivityEntry } from '../activity/activity-log';
import { nodesChangedChannel } from './node-channels';
import { NodeStateRepository, type LockedNode } from './node-states.repository';

export type { LockedNode };

interface NodeTransactionDependencies {
  database: Database;
  eventBus: EventBus;
  activityLog: ActivityLog;
}

/** A database transaction that changes nodes. Its events are published only if it commits. */
export interface NodeTransaction {
  transaction: Database;
  /** Makes a claimed node that has never connected available to `lockNodes`. */
  createNodeState(nodeId: string, createdAt: Date): Promise<void>;
  /**
   * Must precede every other lock of the transaction. The reports of these nodes wait until the
   * transaction ends.
   */
  lockNodes(nodeIds: string[]): Promise<LockedNode[]>;
  /** `nodeIds` must be locked. `userIds` are the users whose access began, changed or ended. */
  markNodesChanged(nodeIds: string[], userIds?: string[]): void;
  addActivityEntries(entries: NewActivityEntry[]): void;
  addCommitCallback(callback: () => void): void;
}

export class NodeTransactionRunner {
  constructor(private readonly dependencies: NodeTransactionDependencies) {}

  async runTransaction<Result>(
    changeNodes: (nodeTransaction: NodeTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { database, eventBus, activityLog } = this.dependencies;
    const changedNodeIds = new Set<string>();
    const affectedUserIds = new Set<string>();
    const activityEntries: NewActivityEntry[] = [];
    const commitCallbacks: (() => void)[] = [];

    const outcome = await database.transaction().execute(async (transaction) => {
      const repository = new NodeStateRepository(transaction);
      const result = await changeNodes({
        transaction,
        createNodeState: (nodeId, createdAt) => repository.createState(nodeId, createdAt),
        lockNodes: (nodeIds) => repository.lockStates(nodeIds),
        markNodesChanged(nodeIds, userIds = []) {
          for (const nodeId of nodeIds) changedNodeIds.add(nodeId);
          for (const userId of userIds) affectedUserIds.add(userId);
        },
        addActivityEntries: (entries) => activityEntries.push(...entries),
        addCommitCallback: (callback) => commitCallbacks.push(callback),
      });
      if (changedNodeIds.size > 0) await repository.incrementStateVersions([...changedNodeIds]);
      return { result, activity: await activityLog.saveEntries(transaction, activityEntries) };
    });

    if (changedNodeIds.size > 0) {
      const message = { nodeIds: [...changedNodeIds], userIds: [...affectedUserIds] };
      eventBus.publishMessage(nodesChangedChannel, message);
    }
    activityLog.publishEntries(outcome.activity);
    for (const callback of commitCallbacks) callback();
    return outcome.result;
  }
}
