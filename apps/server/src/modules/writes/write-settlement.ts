import { PARAM_WRITE_TIMEOUT_MS } from '@sdc/contracts';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ParamActivityRecorder } from '../activity/param-activity-recorder';
import type { ProcessLock } from '../presence/process-lock';
import { writesSettledChannel, type RequestedWrite } from './write-channels';
import { WriteRepository } from './writes.repository';

interface SettlementDependencies extends Infrastructure {
  processLock: ProcessLock;
  paramActivityRecorder: ParamActivityRecorder;
}

/** Stores and announces the final status of writes. The first status that is stored wins. */
export class WriteSettlement {
  private readonly repository: WriteRepository;

  constructor(private readonly dependencies: SettlementDependencies) {
    this.repository = new WriteRepository(dependencies.database, dependencies.pool);
  }

  async applyWrite(requestedWrite: RequestedWrite): Promise<void> {
    const settledWrites = await this.repository.settleWrites([requestedWrite.write.id], 'applied');
    if (settledWrites.length > 0) this.announceAppliedWrites([requestedWrite]);
  }

  /** For writes whose status `applied` has been committed. */
  announceAppliedWrites(writes: RequestedWrite[]): void {
    const { eventBus, paramActivityRecorder } = this.dependencies;
    eventBus.publishMessage(
      writesSettledChannel,
      writes.map(({ ownershipId, write }) => ({
        ownershipId,
        write: { ...write, status: 'applied' as const },
      })),
    );
    for (const { ownershipId, write, confirmation, activityValue } of writes) {
      const { userId: actorUserId, deviceName, param, value } = write;
      const { paramKey } = confirmation;
      paramActivityRecorder.recordChange(ownershipId, {
        paramKey,
        actorUserId,
        deviceName,
        param,
        value: activityValue ?? value,
      });
    }
  }

  async rejectWrites(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const settledWrites = await this.repository.settleWrites(ids, 'rejected');
    if (settledWrites.length === 0) return;
    this.dependencies.eventBus.publishMessage(writesSettledChannel, settledWrites);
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
}
