import { MAX_WRITE_GROUP_SIZE, PARAM_WRITE_TIMEOUT_MS } from '@sdc/contracts';
import { runTransaction } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import { BatchQueue } from '../../../platform/tasks/batch-queue';
import type { StateEvents } from '../state-events';
import { writesSettledChannel, type RequestedWrite } from './write-channels';
import { WriteRepository } from './writes.repository';

interface SettlementDependencies extends Pick<
  Platform,
  'clock' | 'database' | 'eventBus' | 'pool' | 'processLock'
> {
  events: StateEvents;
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
      this.rejectWrites(writes.map(({ write }) => write.id)),
    ),
  };

  constructor(private readonly dependencies: SettlementDependencies) {
    this.repository = new WriteRepository(dependencies.database, dependencies.pool);
  }

  settleWrite(write: RequestedWrite, status: 'applied' | 'rejected'): Promise<void> {
    return this.queues[status].processItem(write);
  }

  /** For writes whose status `applied` has been committed. */
  announceAppliedWrites(writes: RequestedWrite[]): void {
    this.dependencies.eventBus.publishMessage(
      writesSettledChannel,
      writes.map(({ ownershipId, write }) => ({
        ownershipId,
        write: { ...write, status: 'applied' as const },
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
    await this.rejectWrites(abandonedWrites.map(({ id }) => id));
  }

  private async applyWrites(writes: RequestedWrite[]): Promise<void> {
    const { database, events, pool } = this.dependencies;
    await runTransaction(database, async (scope) => {
      const ids = writes.map(({ write }) => write.id);
      const rows = await new WriteRepository(scope.transaction, pool).settleWrites(ids, 'applied');
      const appliedIds = new Set(rows.map(({ write }) => write.id));
      const appliedWrites = writes.filter(({ write }) => appliedIds.has(write.id));
      scope.addCommitCallback(() => this.announceAppliedWrites(appliedWrites));
      await events.writesAppliedOnDelivery.runHandlers(scope, appliedWrites);
    });
  }

  private async rejectWrites(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const settledWrites = await this.repository.settleWrites(ids, 'rejected');
    if (settledWrites.length === 0) return;
    this.dependencies.eventBus.publishMessage(writesSettledChannel, settledWrites);
  }
}
