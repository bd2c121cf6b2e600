import { HOUR_MS } from '../../platform/clock';
import type { TransactionScope } from '../../platform/database/transaction';
import type { Platform } from '../../platform/platform';
import type { NodesModule } from '../nodes';
import { reportsCommittedChannel, type CommittedReport } from '../state';
import type { SceneImportService } from './scene-import.service';

/** An ordinary report, which has only device params, fails the first comparison. */
function mayHoldScenes({ unrestrictedValues, values }: CommittedReport): boolean {
  return (
    unrestrictedValues !== undefined &&
    Object.values(values).some((deviceValues) =>
      Object.values(deviceValues).some((value) => Array.isArray(value) && value.length > 0),
    )
  );
}

/** Imports as soon as a node has an owner, a config and a list of scenes, in whichever order. */
export function addImportTriggers(
  { eventBus, lifecycle }: Platform,
  { events }: NodesModule,
  importService: SceneImportService,
): void {
  const pendingNodeIds = new Set<string>();
  const importTask = lifecycle.addPeriodicTask({
    name: 'scene import',
    intervalMs: HOUR_MS,
    runTask() {
      const nodeIds = [...pendingNodeIds];
      pendingNodeIds.clear();
      return importService.importScenes(nodeIds);
    },
  });
  // Covers an upgraded database, and the requests that a crash or a database outage has lost.
  const scanTask = lifecycle.addPeriodicTask({
    name: 'scene scan',
    intervalMs: HOUR_MS,
    runTask: () => importService.importAllScenes(),
  });
  lifecycle.addComponent({ start: () => scanTask.waitUntilIdle(), stop: () => undefined });

  function requestImport(nodeId: string): void {
    pendingNodeIds.add(nodeId);
    importTask.requestRun();
  }

  function requestImportAfterCommit(scope: TransactionScope, nodeId: string): Promise<void> {
    scope.addCommitCallback(() => requestImport(nodeId));
    return Promise.resolve();
  }

  eventBus.addListener(reportsCommittedChannel, (reports) => {
    for (const report of reports) if (mayHoldScenes(report)) requestImport(report.nodeId);
  });
  events.configReplaced.addHandler(requestImportAfterCommit);
  events.ownershipStarted.addHandler((scope, { nodeId }) =>
    requestImportAfterCommit(scope, nodeId),
  );
}
