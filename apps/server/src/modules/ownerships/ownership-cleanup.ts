import { PeriodicTask } from '../../concurrency/periodic-task';
import { HOUR_MS } from '../../infrastructure/durations';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { deleteOwnershipSamples } from '../history/history-maintenance';
import { OwnershipRepository } from './ownerships.repository';

export type OwnershipCleanup = PeriodicTask;

/**
 * Deletes the ended ownerships that cannot be restored, with all that belongs to them. This can be
 * millions of rows, so it is separate from the transaction that locks the node.
 */
export function createOwnershipCleanup({ database, clock, logger }: Infrastructure) {
  async function runTask(stopSignal: AbortSignal): Promise<void> {
    const currentTime = clock.getDate();
    for (const id of await new OwnershipRepository(database).listUnrestorableIds(currentTime)) {
      if (stopSignal.aborted) return;
      await database.transaction().execute(async (transaction) => {
        const isDeleted = await new OwnershipRepository(transaction).deleteEndedOwnership(id);
        if (isDeleted) await deleteOwnershipSamples(transaction, id);
      });
    }
  }
  return new PeriodicTask({
    name: 'ownership cleanup',
    intervalMs: HOUR_MS,
    clock,
    logger,
    runTask,
  });
}
