import type { Infrastructure } from '../../infrastructure/infrastructure';
import { PeriodicTask } from '../../infrastructure/periodic-task';
import type { HistoryMaintenance } from '../history/history-maintenance';
import { OwnershipRepository } from './ownerships.repository';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export type OwnershipCleanup = PeriodicTask;

/**
 * Deletes the ended ownerships that cannot be restored, with all that belongs to them. This can be
 * millions of rows, so it is separate from the transaction that locks the node.
 */
export function createOwnershipCleanup(
  { database, clock, logger }: Pick<Infrastructure, 'database' | 'clock' | 'logger'>,
  historyMaintenance: HistoryMaintenance,
): OwnershipCleanup {
  const repository = new OwnershipRepository(database);
  return new PeriodicTask({
    name: 'ownership cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    clock,
    logger,
    async runTask() {
      for (const ownershipId of await repository.listUnrestorableIds(new Date(clock.getTimeMs()))) {
        await historyMaintenance.deleteOwnershipSamples(ownershipId);
        await repository.deleteOwnership(ownershipId);
      }
    },
  });
}
