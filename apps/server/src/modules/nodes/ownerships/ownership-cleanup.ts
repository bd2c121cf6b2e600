import { HOUR_MS } from '../../../platform/clock';
import { runTransaction } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import type { PeriodicTaskDefinition } from '../../../platform/tasks/periodic-task';
import type { NodeEvents } from '../node-events';
import { OwnershipRepository } from './ownerships.repository';

interface CleanupDependencies extends Pick<Platform, 'clockGuard' | 'database'> {
  events: NodeEvents;
}

/**
 * Deletes the ended ownerships that cannot be restored, with all that belongs to them. This can be
 * millions of rows, so it is separate from the transaction that locks the node.
 */
export function defineOwnershipCleanup(dependencies: CleanupDependencies): PeriodicTaskDefinition {
  const { clockGuard, database, events } = dependencies;

  async function runTask(stopSignal: AbortSignal): Promise<void> {
    const currentTime = clockGuard.getEarliestDate();
    for (const id of await new OwnershipRepository(database).listUnrestorableIds(currentTime)) {
      if (stopSignal.aborted) return;
      await runTransaction(database, async (scope) => {
        const isDeleted = await new OwnershipRepository(scope.transaction).deleteEndedOwnership(id);
        if (isDeleted) await events.ownershipDeleted.runHandlers(scope, id);
      });
    }
  }
  return { name: 'ownership cleanup', intervalMs: HOUR_MS, runTask };
}
