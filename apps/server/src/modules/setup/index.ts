import type { TransactionScope } from '../../platform/database/transaction';
import type { Platform } from '../../platform/platform';
import { SetupProgressRepository, type NodesModule } from '../nodes';
import type { StateModule } from '../state';
import { PendingSettingsRepository } from './pending-settings.repository';
import { PendingSettingsService } from './pending-settings.service';

/** Finishes a set-up when the node connects, with the settings from its association. */
export function createSetupModule(
  { clock, database, eventBus, jobQueue }: Platform,
  { nodes, state }: { nodes: NodesModule; state: StateModule },
): void {
  const { nodeLabelService, nodeViewService, writeService } = state;
  const service = new PendingSettingsService({
    clock,
    database,
    eventBus,
    nodeLabelService,
    nodeViewService,
    writeService,
  });
  const enqueueJobs = jobQueue.defineJob<{ nodeId: string }>({
    type: 'pending-settings',
    concurrency: 16,
    retryDelaysMs: [2_000, 15_000, 60_000],
    runJob: ({ nodeId }, stopSignal) => service.applySettings(nodeId, stopSignal),
  });

  async function enqueuePendingSettings(scope: TransactionScope, nodeIds: string[]) {
    if (nodeIds.length === 0) return;
    const rows = await new PendingSettingsRepository(scope.transaction).listSettings(nodeIds);
    await enqueueJobs(
      scope,
      rows.map(({ nodeId }) => ({ nodeId })),
    );
  }

  nodes.events.setupSettingsAccepted.addHandler(async (scope, nodeId, settings) => {
    await new PendingSettingsRepository(scope.transaction).saveSettings(nodeId, settings);
    await enqueueJobs(scope, [{ nodeId }]);
  });
  nodes.events.ownershipsEnding.addHandler(({ transaction }, ownerships) =>
    new PendingSettingsRepository(transaction).deleteSettings(
      ownerships.map(({ ownershipId }) => ownershipId),
    ),
  );
  nodes.events.configReplaced.addHandler((scope, nodeId) =>
    enqueuePendingSettings(scope, [nodeId]),
  );
  state.events.nodesConnected.addHandler(({ transaction }, nodeIds) =>
    new SetupProgressRepository(transaction).recordConnections(nodeIds, clock.getDate()),
  );
  state.events.presenceChanged.addHandler((scope, transitions) =>
    enqueuePendingSettings(
      scope,
      transitions.flatMap(({ nodeId, isOnline }) => (isOnline ? nodeId : [])),
    ),
  );
}
