import { HOUR_MS, MINUTE_MS } from '../../infrastructure/durations';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { defineChannel } from '../../realtime/event-bus';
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
import { formatSummary, mergeSummaries, type AlertSummary } from './alert-summary';
import { AlertThrottle } from './alert-throttle';

/** One repeated text uses at most 3 of the 5 alerts, so it cannot delay a different alert. */
const FIRMWARE_ALERT_LIMITS = {
  windowMs: 15 * MINUTE_MS,
  maxAlertCount: 5,
  repeatIntervalMs: 5 * MINUTE_MS,
};
const SUMMARY_LIMITS = { windowMs: 5 * MINUTE_MS, maxAlertCount: 1, repeatIntervalMs: 0 };
const CONFLICT_ALERT_LIMITS = { windowMs: HOUR_MS, maxAlertCount: 1, repeatIntervalMs: HOUR_MS };

const alertResetChannel = defineChannel<string[]>('alert-reset');

interface NodeAlertDependencies extends Pick<Infrastructure, 'clock' | 'eventBus'> {
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
}

/** Turns firmware alerts and association conflicts into notifications. */
export class NodeAlertService {
  private readonly firmwareThrottle: AlertThrottle;
  private readonly summaryThrottle: AlertThrottle;
  private readonly conflictThrottle: AlertThrottle;
  private readonly summariesByNodeId = new Map<string, AlertSummary>();

  constructor(private readonly dependencies: NodeAlertDependencies) {
    const { clock, eventBus } = dependencies;
    this.firmwareThrottle = new AlertThrottle(FIRMWARE_ALERT_LIMITS, clock);
    this.summaryThrottle = new AlertThrottle(SUMMARY_LIMITS, clock);
    this.conflictThrottle = new AlertThrottle(CONFLICT_ALERT_LIMITS, clock);
    eventBus.addListener(alertResetChannel, (nodeIds) => {
      for (const nodeId of nodeIds) this.deleteNodeState(nodeId);
    });
  }

  /** An alert past the limit is deferred until `sendSummaries`. */
  async sendFirmwareAlert({ nodeId, text }: { nodeId: string; text: string }): Promise<void> {
    const outcome = await this.firmwareThrottle.throttleAlert(nodeId, text, () =>
      this.notifyReaders(nodeId, text),
    );
    if (outcome !== 'overLimit') return;
    const summary = { texts: [text], omittedCount: 0 };
    this.summariesByNodeId.set(nodeId, mergeSummaries(summary, this.summariesByNodeId.get(nodeId)));
  }

  async sendSummaries(): Promise<void> {
    for (const nodeId of [...this.summariesByNodeId.keys()]) {
      await this.summaryThrottle.throttleAlert(nodeId, 'summary', () => this.sendSummary(nodeId));
    }
  }

  /** Ignores the limit, because the deferred alerts are only in memory. */
  async flushSummaries(): Promise<void> {
    for (const nodeId of [...this.summariesByNodeId.keys()]) await this.sendSummary(nodeId);
  }

  async sendConflictAlert(conflict: { nodeId: string; primaryUserId: string }): Promise<void> {
    const { nodeId, primaryUserId } = conflict;
    await this.conflictThrottle.throttleAlert(nodeId, 'conflict', () =>
      this.notifyUsers([primaryUserId], nodeId, buildConflictNotification),
    );
  }

  /**
   * The alerts of a former owner must neither reach the next owner nor delay that owner's alerts.
   * They are in the process that holds the node's connection, which may be another one.
   */
  resetAlerts(nodeIds: string[]): void {
    this.dependencies.eventBus.publishMessage(alertResetChannel, nodeIds);
  }

  private deleteNodeState(nodeId: string): void {
    this.summariesByNodeId.delete(nodeId);
    for (const throttle of [this.firmwareThrottle, this.summaryThrottle, this.conflictThrottle]) {
      throttle.resetLimits(nodeId);
    }
  }

  private async sendSummary(nodeId: string): Promise<boolean> {
    const summary = this.summariesByNodeId.get(nodeId);
    if (summary === undefined) return false;
    this.summariesByNodeId.delete(nodeId);
    try {
      return await this.notifyReaders(nodeId, formatSummary(summary));
    } catch (error) {
      const newer = this.summariesByNodeId.get(nodeId);
      this.summariesByNodeId.set(nodeId, newer ? mergeSummaries(newer, summary) : summary);
      throw error;
    }
  }

  private async notifyReaders(nodeId: string, text: string): Promise<boolean> {
    const userIds = await this.dependencies.nodeAccessService.listReaderIds(nodeId);
    return this.notifyUsers(userIds, nodeId, (node) => buildFirmwareNotification(node, text));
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
