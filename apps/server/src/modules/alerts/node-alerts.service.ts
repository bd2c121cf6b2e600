import type { Clock } from '../../infrastructure/clock';
import { HOUR_MS, MINUTE_MS } from '../../infrastructure/durations';
import type { NodeAccessService } from '../nodes/node-access.service';
import type { NodeTransactionRunner } from '../nodes/node-transaction';
import type { NodeViewService } from '../nodes/node-views.service';
import type {
  NotificationContent,
  NotificationService,
} from '../notifications/notifications.service';
import {
  buildConflictNotification,
  buildFirmwareNotification,
  type NamedNode,
} from './alert-notifications';
import { AlertThrottle } from './alert-throttle';

/** One repeated text uses at most 3 of the 5 alerts, so it cannot suppress a different alert. */
const FIRMWARE_ALERT_LIMITS = {
  windowMs: 15 * MINUTE_MS,
  maxAlertCount: 5,
  repeatIntervalMs: 5 * MINUTE_MS,
};
const CONFLICT_ALERT_LIMITS = { windowMs: HOUR_MS, maxAlertCount: 1, repeatIntervalMs: HOUR_MS };

interface NodeAlertDependencies {
  clock: Clock;
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
}

/** Turns firmware alerts and association conflicts into notifications. */
export class NodeAlertService {
  private readonly firmwareThrottle: AlertThrottle;
  private readonly conflictThrottle: AlertThrottle;

  constructor(private readonly dependencies: NodeAlertDependencies) {
    this.firmwareThrottle = new AlertThrottle(FIRMWARE_ALERT_LIMITS, dependencies.clock);
    this.conflictThrottle = new AlertThrottle(CONFLICT_ALERT_LIMITS, dependencies.clock);
  }

  sendFirmwareAlert({ nodeId, text }: { nodeId: string; text: string }): Promise<void> {
    return this.firmwareThrottle.throttleAlert(nodeId, text, async () => {
      const userIds = await this.dependencies.nodeAccessService.listReaderIds(nodeId);
      return this.notifyUsers(userIds, nodeId, (node) => buildFirmwareNotification(node, text));
    });
  }

  sendConflictAlert(conflict: { nodeId: string; primaryUserId: string }): Promise<void> {
    const { nodeId, primaryUserId } = conflict;
    return this.conflictThrottle.throttleAlert(nodeId, 'conflict', () =>
      this.notifyUsers([primaryUserId], nodeId, buildConflictNotification),
    );
  }

  /** The alerts that a former owner received must not suppress those of the next owner. */
  resetAlertLimits(nodeId: string): void {
    this.firmwareThrottle.resetLimits(nodeId);
    this.conflictThrottle.resetLimits(nodeId);
  }

  /** Returns false if the node has no owner. */
  private async notifyUsers(
    userIds: string[],
    nodeId: string,
    buildContent: (node: NamedNode) => NotificationContent,
  ): Promise<boolean> {
    const { nodeTransactionRunner, nodeViewService, notificationService } = this.dependencies;
    const label = (await nodeViewService.loadNodeLabels([nodeId])).get(nodeId);
    if (label === undefined) return false;
    const content = buildContent({ id: nodeId, name: label.name });
    await nodeTransactionRunner.runTransaction((nodeTransaction) =>
      notificationService.notifyUsers(nodeTransaction, userIds, content),
    );
    return true;
  }
}
