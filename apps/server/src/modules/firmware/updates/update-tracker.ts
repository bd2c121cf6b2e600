import type { Database } from '../../../platform/database/database';
import { BatchQueue } from '../../../platform/tasks/batch-queue';
import { isStarted, type NodeUpdate, type UpdateChange } from './node-update';
import type { UpdateSignal } from './update-signals';
import type { UpdateStore } from './update-store';
import { applySignal, isAffectedBySignal } from './update-transitions';
import { UpdateRepository } from './updates.repository';

const MAX_BATCH_SIZE = 100;

interface NodeSignal {
  nodeId: string;
  signal: UpdateSignal;
}

interface TrackerDependencies {
  database: Database;
  updateStore: UpdateStore;
  /** Called when other updates may have become able to start. */
  requestScheduling: () => void;
}

/** Applies what nodes do to their updates, in batches and in order of arrival. */
export class UpdateTracker {
  private readonly queue = new BatchQueue<NodeSignal>(MAX_BATCH_SIZE, (signals) =>
    this.processSignals(signals),
  );

  constructor(private readonly dependencies: TrackerDependencies) {}

  /** Resolves after the commit. */
  recordSignal(nodeId: string, signal: UpdateSignal): Promise<void> {
    return this.queue.processItem({ nodeId, signal });
  }

  stop(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async processSignals(signals: NodeSignal[]): Promise<void> {
    const { database, requestScheduling } = this.dependencies;
    const repository = new UpdateRepository(database);
    const subscriberIds = signals.flatMap(({ nodeId, signal }) =>
      signal.type === 'subscription' ? nodeId : [],
    );
    if (subscriberIds.length > 0) {
      await repository.recordSubscriptions(subscriberIds);
      requestScheduling();
    }
    // Every node signals when it connects, and most have no update, so they take no lock.
    const rows = await repository.listLatestStartedUpdates(signals.map(({ nodeId }) => nodeId));
    const relevantSignals = signals.filter(({ nodeId, signal }) =>
      rows.some((row) => row.nodeId === nodeId && isAffectedBySignal(row, signal)),
    );
    if (relevantSignals.length > 0) await this.applySignals(relevantSignals);
  }

  private applySignals(signals: NodeSignal[]): Promise<void> {
    const { requestScheduling, updateStore } = this.dependencies;
    return updateStore.runTransaction(async (scope) => {
      const updates = await updateStore.loadUpdates(scope.transaction, (repository) =>
        repository.listLatestStartedUpdates(signals.map(({ nodeId }) => nodeId)),
      );
      const changes = new Map<NodeUpdate, UpdateChange>();
      for (const { nodeId, signal } of signals) {
        const update = updates.find((candidate) => candidate.nodeId === nodeId);
        if (update === undefined) continue;
        const current = { ...update, ...changes.get(update) };
        const change = isStarted(current) ? applySignal(current, signal) : null;
        if (change) changes.set(update, { ...changes.get(update), ...change });
      }
      await updateStore.changeUpdates(scope, [...changes]);
      const hasFreedCapacity = [...changes.values()].some(
        ({ status, job }) => status !== undefined || job?.stage !== 'downloading',
      );
      if (hasFreedCapacity) scope.addCommitCallback(requestScheduling);
    });
  }
}
