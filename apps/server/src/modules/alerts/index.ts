import { endpoints } from '@sdc/contracts';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { AssociationConflict, NodesModule } from '../nodes';
import type { NotificationsModule } from '../notifications';
import type { StateModule } from '../state';
import { clearFutureSendTimes } from './future-send-times';
import { NodeAlertService } from './node-alerts.service';
import { OfflineAlertRepository } from './offline-alerts.repository';
import { OfflineAlertService } from './offline-alerts.service';

export type { NodeAlertService };

const POLL_INTERVAL_MS = 10_000;

interface AlertsModuleDependencies {
  nodes: NodesModule;
  state: StateModule;
  notifications: NotificationsModule;
}

export type AlertsModule = ReturnType<typeof createAlertsModule>;

/** Notifications about firmware alerts, offline nodes and refused associations. */
export function createAlertsModule(
  { clock, clockGuard, database, eventBus, jobQueue, lifecycle }: Platform,
  { nodes, state, notifications }: AlertsModuleDependencies,
) {
  const { events, nodeAccessService, nodeTransactionRunner } = nodes;
  const { nodeViewService } = state;
  const { notificationService } = notifications;
  const nodeAlertService = new NodeAlertService({
    clock,
    database,
    eventBus,
    nodeAccessService,
    nodeTransactionRunner,
    nodeViewService,
    notificationService,
  });
  const offlineAlertService = new OfflineAlertService({
    clock,
    database,
    nodeAccessService,
    nodeTransactionRunner,
    nodeViewService,
    notificationService,
  });
  const enqueueConflictAlerts = jobQueue.defineJob<AssociationConflict>({
    type: 'conflict-alert',
    concurrency: 1,
    retryDelaysMs: [MINUTE_MS, HOUR_MS],
    runJob: (conflict) => nodeAlertService.sendConflictAlert(conflict),
  });

  events.associationRefused.addHandler((scope, conflict) =>
    enqueueConflictAlerts(scope, [conflict]),
  );
  events.ownershipsEnding.addHandler(async (scope, ownerships) => {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const ownershipIds = ownerships.map(({ ownershipId }) => ownershipId);
    await nodeAlertService.resetAlerts(scope, nodeIds);
    await new OfflineAlertRepository(scope.transaction).disableOwnershipAlerts(ownershipIds);
  });
  events.sharesRemoved.addHandler(({ transaction }, shares) =>
    new OfflineAlertRepository(transaction).disableAlerts(shares),
  );

  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.setOfflineAlert, ({ userId, params, body }) =>
      offlineAlertService.setOfflineAlert({ userId, ...params, ...body }),
    );
  });
  lifecycle.addPeriodicTask({
    name: 'offline alerts',
    intervalMs: POLL_INTERVAL_MS,
    runTask: () => offlineAlertService.sendDueAlerts(),
  });
  lifecycle.addPeriodicTask({
    name: 'alert summaries',
    intervalMs: POLL_INTERVAL_MS,
    runTask: () => nodeAlertService.sendSummaries(),
  });
  lifecycle.addRetentionTask('alert times', () =>
    clearFutureSendTimes(database, clockGuard.getLatestDate()),
  );
  return { nodeAlertService };
}
