import { ConnectionRegistry } from '../bridge/connection-registry';
import { DeviceBridge } from '../bridge/device-bridge';
import type { AlertHook } from '../bridge/message-processor';
import { parseConfig } from '../bridge/payloads/config-payload';
import type { Infrastructure } from '../infrastructure/infrastructure';
import { ActivityLog } from '../modules/activity/activity-log';
import { registerActivityRoutes } from '../modules/activity/activity.routes';
import { ActivityService } from '../modules/activity/activity.service';
import { ParamActivityRecorder } from '../modules/activity/param-activity-recorder';
import { registerAssociationRoutes } from '../modules/associations/associations.routes';
import { AssociationService } from '../modules/associations/associations.service';
import {
  createAggregationTask,
  deleteExpiredHistory,
} from '../modules/history/history-maintenance';
import { registerHistoryRoutes } from '../modules/history/history.routes';
import { HistoryService } from '../modules/history/history.service';
import { SampleRecorder } from '../modules/history/sample-recorder';
import { NodeAccessService } from '../modules/nodes/node-access.service';
import { NodeConfigService } from '../modules/nodes/node-configs.service';
import { NodeTransactionRunner } from '../modules/nodes/node-transaction';
import { NodeViewService } from '../modules/nodes/node-views.service';
import { registerNodeRoutes } from '../modules/nodes/nodes.routes';
import { NodeService } from '../modules/nodes/nodes.service';
import { createOwnershipCleanup } from '../modules/ownerships/ownership-cleanup';
import { OwnershipService } from '../modules/ownerships/ownerships.service';
import { createCrashRecovery } from '../modules/presence/crash-recovery';
import { PresenceService } from '../modules/presence/presence.service';
import { ProcessLock } from '../modules/presence/process-lock';
import { ReportService } from '../modules/reports/reports.service';
import { WriteDispatcher } from '../modules/writes/write-dispatcher';
import { WriteSettlement } from '../modules/writes/write-settlement';
import { registerWriteRoutes } from '../modules/writes/writes.routes';
import { WriteService } from '../modules/writes/writes.service';
import type { TlsConnectionHandler } from '../tls/tls-acceptor';
import type { AccountLayer } from './account-layer';
import type { IdentityLayer } from './identity-layer';
import type { Layer } from './layer';

export interface NodeLayer extends Layer {
  nodeService: NodeService;
  nodeAccessService: NodeAccessService;
  nodeViewService: NodeViewService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipService: OwnershipService;
  associationService: AssociationService;
  /** The node's alert is acknowledged after `hook` has resolved. The node may have no owner. */
  addAlertHook(hook: AlertHook): void;
  handleNodeConnection: TlsConnectionHandler;
}

/** The services that work on stored nodes, whichever process holds their connections. */
function createStoredNodeServices(
  infrastructure: Infrastructure,
  { identityService }: IdentityLayer,
) {
  const activityLog = new ActivityLog(infrastructure);
  const nodeAccessService = new NodeAccessService(infrastructure);
  const nodeTransactionRunner = new NodeTransactionRunner({ ...infrastructure, activityLog });
  const ownershipCleanup = createOwnershipCleanup(infrastructure);
  const base = {
    ...infrastructure,
    identityService,
    activityLog,
    nodeAccessService,
    nodeTransactionRunner,
    ownershipCleanup,
  };
  const nodeConfigService = new NodeConfigService({ ...base, parseConfig });
  const ownershipService = new OwnershipService(base);
  return {
    ...base,
    nodeConfigService,
    ownershipService,
    nodeViewService: new NodeViewService({ ...base, nodeConfigService }),
    associationService: new AssociationService({ ...base, ownershipService }),
    writeService: new WriteService({ ...base, nodeConfigService, ownershipService }),
    historyService: new HistoryService({ ...base, nodeConfigService }),
    activityService: new ActivityService(base),
  };
}

/** The path from the connections of this process to the database and back. */
function createDataPath(services: ReturnType<typeof createStoredNodeServices>) {
  const alertHooks: AlertHook[] = [];
  const connectionRegistry = new ConnectionRegistry();
  const processLock = new ProcessLock(services);
  const sampleRecorder = new SampleRecorder(services);
  const paramActivityRecorder = new ParamActivityRecorder(services);
  const base = { ...services, processLock, sampleRecorder, paramActivityRecorder };
  const presenceService = new PresenceService(base);
  const writeSettlement = new WriteSettlement(base);
  const writeDispatcher = new WriteDispatcher({
    ...base,
    writeSettlement,
    writeTransport: connectionRegistry,
  });
  const reportService = new ReportService({ ...base, writeDispatcher, writeSettlement });
  const crashRecovery = createCrashRecovery({ ...base, presenceService, writeSettlement });
  const bridge = new DeviceBridge({
    ...base,
    presenceService,
    reportService,
    connectionRegistry,
    alertHooks,
  });

  return {
    alertHooks,
    bridge,
    async start() {
      await processLock.acquireLock();
      crashRecovery.start();
      await crashRecovery.waitUntilIdle();
      writeDispatcher.start();
      bridge.start();
    },
    /** Each step ends the input of the following ones. */
    async stop() {
      await bridge.stop();
      await Promise.all([
        crashRecovery.stop(),
        writeDispatcher.stop(),
        reportService.waitUntilIdle(),
        sampleRecorder.waitUntilIdle(),
        presenceService.waitUntilIdle(),
      ]);
      await paramActivityRecorder.stop();
      await processLock.releaseLock();
    },
  };
}

export function createNodeLayer(
  infrastructure: Infrastructure,
  { accountLayer, identityLayer }: { accountLayer: AccountLayer; identityLayer: IdentityLayer },
): NodeLayer {
  const { database, config } = infrastructure;
  const services = createStoredNodeServices(infrastructure, identityLayer);
  const { ownershipService, associationService, writeService, activityService } = services;
  const nodeService = new NodeService(services);
  const dataPath = createDataPath(services);
  const periodicTasks = [services.ownershipCleanup, createAggregationTask(infrastructure)];
  accountLayer.userService.addDeletionHook((userId) =>
    ownershipService.removeUserOwnerships(userId),
  );

  return {
    nodeService,
    ownershipService,
    associationService,
    nodeAccessService: services.nodeAccessService,
    nodeViewService: services.nodeViewService,
    nodeTransactionRunner: services.nodeTransactionRunner,
    addAlertHook: (hook) => dataPath.alertHooks.push(hook),
    handleNodeConnection: (tlsSocket, tcpSocket) =>
      dataPath.bridge.handleConnection(tlsSocket, tcpSocket),
    registerRoutes(app) {
      registerNodeRoutes(app, nodeService);
      registerAssociationRoutes(app, associationService);
      registerWriteRoutes(app, writeService);
      registerHistoryRoutes(app, services.historyService);
      registerActivityRoutes(app, activityService);
    },
    retentionTasks: [
      { name: 'writes', deleteExpiredRows: (now) => writeService.deleteExpiredWrites(now) },
      { name: 'activity', deleteExpiredRows: (now) => activityService.deleteExpiredEntries(now) },
      {
        name: 'associations',
        deleteExpiredRows: (now) => associationService.deleteExpiredAssociations(now),
      },
      {
        name: 'history',
        deleteExpiredRows: (now) => deleteExpiredHistory(database, config.history, now.getTime()),
      },
    ],
    async start() {
      await dataPath.start();
      for (const task of periodicTasks) task.start();
    },
    async stop() {
      await Promise.all([dataPath.stop(), ...periodicTasks.map((task) => task.stop())]);
    },
  };
}
