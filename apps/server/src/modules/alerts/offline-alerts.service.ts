import { OFFLINE_ALERT_DELAY_MS } from '@sdc/contracts';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { NodeAccessService, NodeRequest, NodeTransactionRunner, Ownership } from '../nodes';
import type { NotificationService } from '../notifications';
import type { NodeViewService } from '../state';
import { buildOfflineNotification } from './alert-notifications';
import { OfflineAlertRepository, type DueAlertFilter } from './offline-alerts.repository';

/** Limits the alerts about a node that repeatedly loses its connection. */
const MIN_ALERT_INTERVAL_MS = HOUR_MS;
/** Nodes that were offline only because the server was stopped reconnect within this time. */
const STARTUP_GRACE_PERIOD_MS = MINUTE_MS;

interface OfflineAlertDependencies extends Pick<Platform, 'database' | 'clock'> {
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
}

/** The state of an alert is in the database, so it survives a restart and is sent only once. */
export class OfflineAlertService {
  private readonly repository: OfflineAlertRepository;
  private readonly startTimeMs: number;

  constructor(private readonly dependencies: OfflineAlertDependencies) {
    this.repository = new OfflineAlertRepository(dependencies.database);
    this.startTimeMs = dependencies.clock.getTimeMs();
  }

  async setOfflineAlert(request: NodeRequest & { isEnabled: boolean }): Promise<void> {
    const { nodeAccessService, nodeTransactionRunner } = this.dependencies;
    const { userId, nodeId, isEnabled } = request;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const accessRequest = { userId, nodeIds: [nodeId], action: 'read' as const };
      const grants = await nodeAccessService.lockAccessibleNodes(nodeTransaction, accessRequest);
      const repository = new OfflineAlertRepository(nodeTransaction.transaction);
      for (const { ownershipId } of grants) {
        if (isEnabled) await repository.enableAlert({ ownershipId, userId });
        else await repository.disableAlerts([{ ownershipId, userId }]);
      }
      nodeTransaction.markNodesChanged([nodeId]);
    });
  }

  async sendDueAlerts(): Promise<void> {
    const { clock, nodeAccessService } = this.dependencies;
    const currentTimeMs = clock.getTimeMs();
    if (currentTimeMs - this.startTimeMs < STARTUP_GRACE_PERIOD_MS) return;

    const filter = {
      offlineBefore: new Date(currentTimeMs - OFFLINE_ALERT_DELAY_MS),
      lastSentBefore: new Date(currentTimeMs - MIN_ALERT_INTERVAL_MS),
    };
    const rows = await this.repository.listDueAlerts(filter);
    const alerts = nodeAccessService.selectPermittedRows(rows, 'read');
    for (const userId of new Set(alerts.map((alert) => alert.userId))) {
      const userAlerts = alerts.filter((alert) => alert.userId === userId);
      await this.sendUserAlert(userId, userAlerts, filter);
    }
  }

  /** Nodes that went offline together, as in a power cut, share one notification. */
  private async sendUserAlert(userId: string, ownerships: Ownership[], filter: DueAlertFilter) {
    const { clock, nodeTransactionRunner, nodeViewService, notificationService } =
      this.dependencies;
    const labels = await nodeViewService.loadNodeLabels(ownerships.map(({ nodeId }) => nodeId));
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const claimedIds = await new OfflineAlertRepository(nodeTransaction.transaction).claimAlerts(
        { userId, ownershipIds: ownerships.map(({ ownershipId }) => ownershipId) },
        filter,
        clock.getDate(),
      );
      const nodes = ownerships.flatMap(({ nodeId, ownershipId }) => {
        const label = labels.get(nodeId);
        return label && claimedIds.has(ownershipId) ? { id: nodeId, name: label.name } : [];
      });
      if (nodes.length === 0) return;
      const content = buildOfflineNotification(nodes);
      await notificationService.notifyUsers(nodeTransaction, [userId], content);
    });
  }
}
