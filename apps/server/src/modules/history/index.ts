import { endpoints } from '@sdc/contracts';
import { MINUTE_MS } from '../../platform/clock';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { NodesModule } from '../nodes';
import type { NotificationsModule } from '../notifications';
import type { StateModule } from '../state';
import { DroppedSampleCounter } from './dropped-sample-counter';
import { aggregateSamples, deleteExpiredHistory, packHistory } from './history-maintenance';
import { HistoryStorageRepository } from './history-storage.repository';
import { HistoryService } from './history.service';
import { OfflineIntervalRepository } from './offline-intervals.repository';
import { notifyOwnerOfQuota } from './quota-notification';
import { SampleQuota } from './sample-quota';
import { SampleRecorder } from './sample-recorder';

export type { TimeSeries } from './sample-recorder';
export type { SampleRecorder };

const SUMMARY_SAVE_INTERVAL_MS = 2000;
const PACKING_INTERVAL_MS = 15 * MINUTE_MS;

interface HistoryModuleDependencies {
  nodes: NodesModule;
  state: StateModule;
  notifications: NotificationsModule;
}

export type HistoryModule = ReturnType<typeof createHistoryModule>;

/** Samples, their aggregates, and the periods without samples. */
export function createHistoryModule(
  { clock, clockGuard, config, database, lifecycle, logger, metrics }: Platform,
  { nodes, state, notifications: { notificationService } }: HistoryModuleDependencies,
) {
  const { nodeAccessService, nodeConfigService } = nodes;
  const { nodeViewService } = state;
  const sampleQuota = new SampleQuota(database, (nodeId) =>
    notifyOwnerOfQuota({ database, nodeViewService, notificationService }, nodeId),
  );
  const droppedSampleCounter = new DroppedSampleCounter({ clock, logger, metrics });
  const sampleRecorder = new SampleRecorder({ clock, database, droppedSampleCounter, sampleQuota });
  const historyService = new HistoryService({
    clock,
    config,
    database,
    nodeAccessService,
    nodeConfigService,
    nodeViewService,
  });

  state.reportCommitter.addPart(sampleRecorder);
  state.events.presenceChanged.addHandler(({ transaction }, transitions) =>
    new OfflineIntervalRepository(transaction).insertEndedIntervals(transitions),
  );
  nodes.events.ownershipStarted.addHandler(({ transaction }, ownership) =>
    new OfflineIntervalRepository(transaction).insertResetInterval(ownership, clock.getDate()),
  );
  nodes.events.ownershipDeleted.addHandler(({ transaction }, ownershipId) =>
    new HistoryStorageRepository(transaction).deleteOwnershipSamples(ownershipId),
  );

  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.getHistory, async ({ actor, params, query, reply }) => {
      const request = { ...actor, nodeId: params.nodeId };
      if (query.format === 'json') return historyService.getHistory(request, query);

      const csvStream = await historyService.exportCsv(request, query);
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', 'attachment; filename="history.csv"');
      return csvStream;
    });
    registerEndpoint(app, endpoints.getUsage, ({ actor, params, query }) =>
      historyService.getUsage({ ...actor, nodeId: params.nodeId }, query),
    );
  });
  lifecycle.addComponent({ stop: () => sampleRecorder.waitUntilIdle() });
  lifecycle.addComponent({
    start: () => sampleQuota.loadAllowances(clock.getTimeMs()),
    stop: () =>
      sampleQuota.saveSummaries().catch((error: unknown) => {
        logger.warn({ err: error }, 'Summaries of omitted samples were not saved');
      }),
  });
  lifecycle.addPeriodicTask({
    name: 'omitted samples',
    intervalMs: SUMMARY_SAVE_INTERVAL_MS,
    runTask: () => sampleQuota.saveSummaries(),
  });
  lifecycle.addPeriodicTask({
    name: 'history aggregation',
    intervalMs: MINUTE_MS,
    runTask: () => aggregateSamples(database, clockGuard.getEarliestDate().getTime()),
  });
  lifecycle.addPeriodicTask({
    name: 'history packing',
    intervalMs: PACKING_INTERVAL_MS,
    runTask: (stopSignal) =>
      packHistory(database, clockGuard.getEarliestDate().getTime(), stopSignal),
  });
  lifecycle.addRetentionTask('history', (time) =>
    deleteExpiredHistory(database, config.history, time.getTime()),
  );
  return { sampleRecorder };
}
