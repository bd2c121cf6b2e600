import { PeriodicTask } from '../concurrency/periodic-task';
import type { Infrastructure } from '../infrastructure/infrastructure';
import { registerAlertRoutes } from '../modules/alerts/alerts.routes';
import { NodeAlertService } from '../modules/alerts/node-alerts.service';
import { OfflineAlertService } from '../modules/alerts/offline-alerts.service';
import { ExpoPushNotifier } from '../modules/notifications/expo-push-notifier';
import { registerNotificationRoutes } from '../modules/notifications/notifications.routes';
import { NotificationService } from '../modules/notifications/notifications.service';
import type { Notifier } from '../modules/notifications/notifier';
import { PushService } from '../modules/notifications/push.service';
import { ShareDecisionService } from '../modules/sharing/share-decisions.service';
import { ShareRequestCleanupService } from '../modules/sharing/share-request-cleanup.service';
import { ShareRequestPublisher } from '../modules/sharing/share-request-publisher';
import { ShareRequestService } from '../modules/sharing/share-requests.service';
import { ShareService } from '../modules/sharing/shares.service';
import { registerSharingRoutes } from '../modules/sharing/sharing.routes';
import { EventRouter } from '../realtime/event-router';
import { registerEventRoutes } from '../realtime/events.routes';
import type { AccountLayer } from './account-layer';
import type { Layer } from './layer';
import type { NodeLayer } from './node-layer';

const POLL_INTERVAL_MS = 10_000;

interface SharingLayerOptions {
  accountLayer: AccountLayer;
  nodeLayer: NodeLayer;
  notifier?: Notifier;
}

function createServices(infrastructure: Infrastructure, options: SharingLayerOptions) {
  const { config, logger } = infrastructure;
  const notifier =
    options.notifier ?? new ExpoPushNotifier({ accessToken: config.expoAccessToken, logger });
  const lowerLayers = { ...infrastructure, ...options.accountLayer, ...options.nodeLayer };
  const pushService = new PushService({ ...lowerLayers, notifier });
  const notificationService = new NotificationService({ ...lowerLayers, pushService });
  const shareRequestPublisher = new ShareRequestPublisher({ ...lowerLayers, notificationService });
  const dependencies = { ...lowerLayers, pushService, notificationService, shareRequestPublisher };
  return {
    ...dependencies,
    shareRequestService: new ShareRequestService(dependencies),
    shareDecisionService: new ShareDecisionService(dependencies),
    requestCleanupService: new ShareRequestCleanupService(dependencies),
    shareService: new ShareService(dependencies),
    nodeAlertService: new NodeAlertService(dependencies),
    offlineAlertService: new OfflineAlertService(dependencies),
    eventRouter: new EventRouter(infrastructure.eventBus),
  };
}

function addHooks(services: ReturnType<typeof createServices>, nodeLayer: NodeLayer): void {
  const { nodeAlertService, requestCleanupService, shareService, userService } = services;
  nodeLayer.addAlertHook((alert) => nodeAlertService.sendFirmwareAlert(alert));
  nodeLayer.associationService.addConflictHook((conflict) =>
    nodeAlertService.sendConflictAlert(conflict),
  );
  nodeLayer.ownershipService.addEndHook(async (nodeTransaction, ownerships) => {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    await requestCleanupService.removeNodes(nodeTransaction, nodeIds);
    await nodeAlertService.resetAlerts(nodeTransaction, nodeIds);
  });
  userService.addDeletionHook(async (userId) => {
    await requestCleanupService.cancelIncomingRequests(userId);
    await shareService.removeUserShares(userId);
  });
}

export function createSharingLayer(
  infrastructure: Infrastructure,
  options: SharingLayerOptions,
): Layer {
  const { clock, logger } = infrastructure;
  const services = createServices(infrastructure, options);
  const { notificationService, offlineAlertService, pushService, requestCleanupService } = services;
  addHooks(services, options.nodeLayer);
  const periodicTasks = [
    { name: 'share expiry', runTask: () => services.shareService.removeExpiredShares() },
    { name: 'share request expiry', runTask: () => requestCleanupService.closeExpiredRequests() },
    { name: 'offline alerts', runTask: () => offlineAlertService.sendDueAlerts() },
    { name: 'alert summaries', runTask: () => services.nodeAlertService.sendSummaries() },
  ].map((task) => new PeriodicTask({ ...task, intervalMs: POLL_INTERVAL_MS, clock, logger }));

  return {
    async registerRoutes(app) {
      registerSharingRoutes(app, services);
      registerNotificationRoutes(app, notificationService);
      registerAlertRoutes(app, offlineAlertService);
      await registerEventRoutes(app, services);
    },
    retentionTasks: [
      {
        name: 'share requests',
        deleteExpiredRows: (now) => requestCleanupService.deleteOldRequests(now),
      },
      {
        name: 'notifications',
        deleteExpiredRows: (now) => notificationService.deleteExpiredNotifications(now),
      },
      { name: 'push tickets', deleteExpiredRows: (now) => pushService.processReceipts(now) },
    ],
    start() {
      for (const task of periodicTasks) task.start();
    },
    async stop() {
      await Promise.all(periodicTasks.map((task) => task.stop()));
    },
  };
}
