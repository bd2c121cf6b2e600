import { endpoints } from '@sdc/contracts';
import { MINUTE_MS } from '../../platform/clock';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { NodesModule } from '../nodes';
import type { StateModule } from '../state';
import { aggregateSamples, deleteExpiredHistory } from './history-maintenance';
import { HistoryStorageRepository } from './history-storage.repository';
import { HistoryService } from './history.service';
import { OfflineIntervalRepository } from './offline-intervals.repository';
import { SampleRecorder } from './sample-recorder';

export type { TimeSeries } from './sample-recorder';
export type { SampleRecorder };

export type HistoryModule = ReturnType<typeof createHistoryModule>;

/** Samples, their aggregates, and the periods without samples. */
export function createHistoryModule(
  { clock, config, database, lifecycle }: Platform,
  { nodes, state }: { nodes: NodesModule; state: StateModule },
) {
  const { nodeAccessService, nodeConfigService } = nodes;
  const sampleRecorder = new SampleRecorder({ clock, database });
  const historyService = new HistoryService({
    clock,
    config,
    database,
    nodeAccessService,
    nodeConfigService,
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
  });
  lifecycle.addComponent({ stop: () => sampleRecorder.waitUntilIdle() });
  lifecycle.addPeriodicTask({
    name: 'history aggregation',
    intervalMs: MINUTE_MS,
    runTask: () => aggregateSamples(database, clock.getTimeMs()),
  });
  lifecycle.addRetentionTask('history', (time) =>
    deleteExpiredHistory(database, config.history, time.getTime()),
  );
  return { sampleRecorder };
}
