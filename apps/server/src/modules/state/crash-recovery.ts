import type { Platform } from '../../platform/platform';
import { PeriodicTask } from '../../platform/tasks/periodic-task';
import type { PresenceService } from './presence.service';
import type { WriteSettlement } from './writes/write-settlement';

const RECOVERY_INTERVAL_MS = 5000;

interface RecoveryDependencies extends Pick<Platform, 'clock' | 'logger' | 'processLock'> {
  presenceService: PresenceService;
  writeSettlement: WriteSettlement;
}

/** Corrects the presence and the pending writes that a dead process or a database outage left. */
export function createCrashRecovery(dependencies: RecoveryDependencies): PeriodicTask {
  const { clock, logger, processLock, presenceService, writeSettlement } = dependencies;

  async function recoverProcesses(): Promise<void> {
    if (await processLock.isLockHeld()) {
      await presenceService.markNodesOfDeadProcessesOffline();
      await writeSettlement.rejectAbandonedWrites();
    } else {
      // A database outage releases every lock, so the other processes get one interval to return.
      presenceService.invalidateOwnPresence();
      await processLock.acquireLock();
    }
  }

  return new PeriodicTask({
    name: 'crash recovery',
    intervalMs: RECOVERY_INTERVAL_MS,
    clock,
    logger,
    runTask: () => recoverProcesses().finally(() => presenceService.repairOwnPresence()),
  });
}
