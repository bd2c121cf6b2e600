import { MAX_WRITE_GROUP_SIZE, PARAM_WRITE_TIMEOUT_MS, type ParamWrite } from '@sdc/contracts';
import { runTransaction } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import { BatchQueue } from '../../../platform/tasks/batch-queue';
import { computeParamKey, type NodeTransactionRunner } from '../../nodes';
import { ReportRepository } from '../reports/reports.repository';
import type { StateEvents } from '../state-events';
import { writesSettledChannel, type RequestedWrite } from './write-channels';
import { WriteRepository } from './writes.repository';

type WriteReference = Pick<ParamWrite, 'id' | 'nodeId'>;

interface SettlementDependencies extends Pick<
  Platform,
  'clock' | 'database' | 'eventBus' | 'pool' | 'processLock'
> {
  events: StateEvents;
  nodeTransactionRunner: NodeTransactionRunner;
}

/** Stores and announces the final status of writes. The first status that is stored wins. */
export class WriteSettlement {
  private readonly repository: WriteRepository;
  /** The writes of a group settle together, and must not each take a connection. */
  private readonly queues = {
    applied: new BatchQueue<RequestedWrite>(MAX_WRITE_GROUP_SIZE, (writes) =>
      this.applyWrites(writes),
    ),
    rejected: new BatchQueue<RequestedWrite>(MAX_WRITE_GROUP_SIZE, (writes) =>
      this.rejectWrites(writes.map(({ write }) => write)),
    ),
  };
  private readonly deliveryQueue = new BatchQueue<WriteReference>(MAX_WRITE_GROUP_SIZE, (writes) =>
    this.saveDeliveries(writes),
  );

  constructor(private readonly dependencies: SettlementDependencies) {
    this.repository = new WriteRepository(dependencies.database, dependencies.pool);
  }

  settleWrite(write: RequestedWrite, status: 'applied' | 'rejected'): Promise<void> {
    return this.queues[status].processItem(write);
  }

  /** For a write that the node has acknowledged, but not yet reported. */
  async recordDelivery(requestedWrite: RequestedWrite): Promise<void> {
    await this.deliveryQueue.processItem(requestedWrite.write);
    await this.dependencies.events.writesDelivered.runHandlers([requestedWrite]);
  }

  /** For writes whose status `applied` has been committed. */
  announceAppliedWrites(writes: RequestedWrite[]): void {
    void this.dependencies.events.writesDelivered.runHandlers(writes);
    this.dependencies.eventBus.publishMessage(
      writesSettledChannel,
      writes.map(({ ownershipId, write }) => ({
        ownershipId,
        write: { ...write, status: 'applied' as const, isDelivered: true },
      })),
    );
  }

  /** Rejects the writes whose process has died, never received them or could not settle them. */
  async rejectAbandonedWrites(): Promise<void> {
    const { clock, processLock } = this.dependencies;
    const pendingWrites = await this.repository.listPendingWrites();
    const processIds = new Set(pendingWrites.map(({ processId }) => processId));
    const deadProcessIds = await processLock.selectDeadProcessIds([...processIds]);
    const abandonedWrites = pendingWrites.filter(
      ({ processId, createdAt }) =>
        deadProcessIds.includes(processId) ||
        clock.getTimeMs() - createdAt.getTime() >= PARAM_WRITE_TIMEOUT_MS,
    );
    await this.rejectWrites(abandonedWrites);
  }

  private async applyWrites(writes: RequestedWrite[]): Promise<void> {
    const { database, events, pool } = this.dependencies;
    await runTransaction(database, async (scope) => {
      const ids = writes.map(({ write }) => write.id);
      const rows = await new WriteRepository(scope.transaction, pool).settleWrites(ids, 'applied');
      const appliedIds = new Set(rows.map(({ write }) => write.id));
      const appliedWrites = writes.filter(({ write }) => appliedIds.has(write.id));
      scope.addCommitCallback(() => this.announceAppliedWrites(appliedWrites));
      const ownedWrites = appliedWrites.flatMap(({ ownershipId, ...write }) =>
        ownershipId === null ? [] : { ...write, ownershipId },
      );
      await events.writesAppliedOnDelivery.runHandlers(scope, ownedWrites);
    });
  }

  private async saveDeliveries(writes: WriteReference[]): Promise<void> {
    const { nodeTransactionRunner, pool } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (scope) => {
      // The commit of a report updates the same rows, in another order.
      await scope.lockNodes(writes.map(({ nodeId }) => nodeId));
      const ids = writes.map(({ id }) => id);
      await new WriteRepository(scope.transaction, pool).markWritesDelivered(ids);
    });
  }

  /** Many sketches apply a write without reporting it, so a delivered one may have had its effect. */
  private async rejectWrites(writes: WriteReference[]): Promise<void> {
    const { eventBus, nodeTransactionRunner, pool } = this.dependencies;
    if (writes.length === 0) return;
    await nodeTransactionRunner.runTransaction(async (scope) => {
      const { transaction } = scope;
      await scope.lockNodes(writes.map(({ nodeId }) => nodeId));
      const ids = writes.map(({ id }) => id);
      const rows = await new WriteRepository(transaction, pool).settleWrites(ids, 'rejected');
      if (rows.length === 0) return;
      const params = rows.flatMap(({ write: { isDelivered, nodeId, deviceName, param } }) =>
        isDelivered ? { nodeId, paramKey: computeParamKey(deviceName, param) } : [],
      );
      scope.markNodesChanged(await new ReportRepository(transaction).markValuesUnconfirmed(params));
      scope.addCommitCallback(() => eventBus.publishMessage(writesSettledChannel, rows));
    });
  }
}
