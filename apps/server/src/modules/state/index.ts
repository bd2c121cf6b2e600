import type { Platform } from '../../platform/platform';
import { listParamKeys, type NodesModule } from '../nodes';
import { createCrashRecovery } from './crash-recovery';
import { addValueDeletionHandlers } from './former-owner-data';
import { NodeLabelService } from './node-labels.service';
import { PresenceService } from './presence.service';
import { ReportCommitter } from './reports/report-commit';
import { createReportGapDetector, type ReportGapDetector } from './reports/report-gaps';
import { ReportRepository } from './reports/reports.repository';
import { ReportService } from './reports/reports.service';
import { createStateEvents, type StateEvents } from './state-events';
import { registerStateRoutes } from './state.routes';
import { UnsavedDisconnections } from './unsaved-disconnections';
import { NodeViewService } from './views/node-views.service';
import { WriteDispatcher } from './writes/write-dispatcher';
import { WriteSettlement } from './writes/write-settlement';
import { WriteService } from './writes/writes.service';

export { nodeReleasedChannel } from './former-owner-data';
export { eraseReportedValue, type Erasure } from './reports/erasures';
export type { PendingReport, ReportCommitPart } from './reports/report-commit';
export type { ParamChange } from './reports/reported-changes';
export type { ReportedParam, ReportedState } from './reports/reported-state';
export type { Report } from './reports/reports.service';
export {
  nodesConnectedChannel,
  reportsCommittedChannel,
  type CommittedReport,
} from './state-events';
export type { NodeView } from './views/node-views.service';
export {
  writesRequestedChannel,
  writesSettledChannel,
  type RequestedWrite,
  type SettledWrite,
} from './writes/write-channels';
export type { WriteDelivery } from './writes/write-dispatcher';
export {
  buildConfirmation,
  normalizeDeviceAssignment,
  type WriteContext,
} from './writes/write-target';
export { buildWriteInsertSql, serializeWriteRows } from './writes/writes.repository';
export type {
  NodeLabelService,
  NodeViewService,
  PresenceService,
  ReportGapDetector,
  ReportService,
  WriteDispatcher,
  WriteService,
};

export type StateModule = ReturnType<typeof createStateModule>;

/** The path from the connections of this process to the database and back. */
function createConnectionServices(
  platform: Platform,
  { nodeConfigService, nodeTransactionRunner }: NodesModule,
  events: StateEvents,
  unsavedDisconnections: UnsavedDisconnections,
) {
  const { clock, database, eventBus, lifecycle, logger, metrics, pool, processLock } = platform;
  const reportGapDetector = createReportGapDetector({ clock, database, lifecycle, logger });
  const presenceService = new PresenceService({
    clock,
    database,
    eventBus,
    events,
    logger,
    nodeTransactionRunner,
    processLock,
    reportGapDetector,
    unsavedDisconnections,
  });
  const writeSettlement = new WriteSettlement({
    clock,
    database,
    eventBus,
    events,
    nodeTransactionRunner,
    pool,
    processLock,
  });
  const writeDispatcher = new WriteDispatcher({
    clock,
    eventBus,
    logger,
    processLock,
    writeSettlement,
  });
  const reportCommitter = new ReportCommitter(platform.reportPool);
  const reportService = new ReportService({
    clock,
    database,
    eventBus,
    logger,
    metrics,
    nodeConfigService,
    reportCommitter,
    writeDispatcher,
    writeSettlement,
  });
  const crashRecovery = createCrashRecovery({
    clock,
    logger,
    presenceService,
    processLock,
    writeSettlement,
  });

  lifecycle.addComponent({
    async start() {
      crashRecovery.start();
      await crashRecovery.waitUntilIdle();
    },
    async stop() {
      await Promise.all([crashRecovery.stop(), presenceService.stop()]);
    },
  });
  return { presenceService, reportCommitter, reportGapDetector, reportService, writeDispatcher };
}

/** Reports, writes, presence and node views. */
export function createStateModule(platform: Platform, { nodes }: { nodes: NodesModule }) {
  const { clock, createRateLimiter, database, eventBus, genericPlanPool, lifecycle, logger } =
    platform;
  const { nodeAccessService, nodeConfigService, ownershipService } = nodes;
  const events = createStateEvents();
  const unsavedDisconnections = new UnsavedDisconnections(platform);
  const nodeViewService = new NodeViewService({
    clock,
    database,
    nodeAccessService,
    nodeConfigService,
    unsavedDisconnections,
  });
  const writeService = new WriteService({
    clock,
    createRateLimiter,
    database,
    eventBus,
    genericPlanPool,
    nodeAccessService,
    nodeConfigService,
    ownershipService,
  });
  const nodeLabelService = new NodeLabelService({
    logger,
    nodeAccessService,
    nodeConfigService,
    ownershipService,
    writeService,
  });

  addValueDeletionHandlers(nodes, eventBus);
  nodes.events.configReplaced.addHandler(({ transaction }, nodeId, config) =>
    new ReportRepository(transaction).deleteUndeclaredValues(nodeId, listParamKeys(config)),
  );
  lifecycle.addRoutes((app) =>
    registerStateRoutes(app, { nodeLabelService, nodeViewService, writeService }),
  );
  lifecycle.addRetentionTask('writes', (time) => writeService.deleteExpiredWrites(time));
  return {
    events,
    nodeLabelService,
    nodeViewService,
    writeService,
    ...createConnectionServices(platform, nodes, events, unsavedDisconnections),
  };
}
