import type { ParamValues } from '@sdc/contracts';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import type { TransactionScope } from '../../platform/database/transaction';
import { DomainEvent } from '../../platform/events/domain-event';
import { defineChannel } from '../../platform/events/event-bus';
import type { Platform } from '../../platform/platform';
import type {
  AssociationConflict,
  NodeAccessService,
  NodeTransaction,
  NodeTransactionRunner,
} from '../nodes';
import type { NotificationContent, NotificationService } from '../notifications';
import type { NodeViewService } from '../state';
import {
  buildConflictNotification,
  buildFirmwareNotification,
  type NamedNode,
} from './alert-notifications';
import { AlertSummaryRepository } from './alert-summaries.repository';
import { extendSummary, formatSummary } from './alert-summary';
import { describeAlertValues, truncateAlertText } from './alert-text';
import { AlertThrottle } from './alert-throttle';

/** One repeated text uses at most 3 of the 5 alerts, so it cannot delay a different alert. */
const FIRMWARE_ALERT_LIMITS = {
  windowMs: 15 * MINUTE_MS,
  maxAlertCount: 5,
  repeatIntervalMs: 5 * MINUTE_MS,
};
const SUMMARY_INTERVAL_MS = 5 * MINUTE_MS;
const CONFLICT_ALERT_LIMITS = { windowMs: HOUR_MS, maxAlertCount: 1, repeatIntervalMs: HOUR_MS };

const alertResetChannel = defineChannel<string[]>('alert-reset');

/** Runs in the transaction that stores the notification. Null sends none. */
type ContentBuilder = (
  node: NamedNode,
  nodeTransaction: NodeTransaction,
) => NotificationContent | Promise<NotificationContent | null>;

interface FirmwareAlert {
  nodeId: string;
  content: string | ParamValues;
  /** Identifies the message. It is stored, since another process may get the retransmission. */
  fingerprint: number;
  isRetransmission: boolean;
}

interface NodeAlertDependencies extends Pick<Platform, 'clock' | 'database' | 'eventBus'> {
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
}

/** Turns firmware alerts and association conflicts into notifications. */
export class NodeAlertService {
  /** Published for each firmware alert, also one that is not sent at once. */
  readonly alertEvent = new DomainEvent<[TransactionScope, { nodeId: string; text: string }]>();
  private readonly firmwareThrottle: AlertThrottle;
  private readonly conflictThrottle: AlertThrottle;

  constructor(private readonly dependencies: NodeAlertDependencies) {
    const { clock, eventBus } = dependencies;
    this.firmwareThrottle = new AlertThrottle(FIRMWARE_ALERT_LIMITS, clock);
    this.conflictThrottle = new AlertThrottle(CONFLICT_ALERT_LIMITS, clock);
    eventBus.addListener(alertResetChannel, (nodeIds) => {
      for (const nodeId of nodeIds) {
        this.firmwareThrottle.resetLimits(nodeId);
        this.conflictThrottle.resetLimits(nodeId);
      }
    });
  }

  /** An alert past the limit is stored for `sendSummaries`. */
  async sendFirmwareAlert(alert: FirmwareAlert): Promise<void> {
    const { nodeId, content, fingerprint, isRetransmission } = alert;
    const { database, nodeViewService } = this.dependencies;
    const repository = new AlertSummaryRepository(database);
    if (isRetransmission && (await repository.hasFingerprint(nodeId, fingerprint))) return;
    const text = truncateAlertText(
      typeof content === 'string'
        ? content
        : describeAlertValues(content, await nodeViewService.loadDevices([nodeId])),
    );
    // A node without an owner has no devices to describe.
    if (text === '') return;
    await this.firmwareThrottle.throttleAlert(nodeId, text, {
      sendAlert: () =>
        this.notifyReaders(nodeId, async (node, nodeTransaction) => {
          await nodeTransaction.lockNodes([nodeId]);
          await this.recordAlert(nodeTransaction, alert, text);
          return buildFirmwareNotification(node, text);
        }),
      deferAlert: () => this.deferAlert(alert, text),
    });
  }

  async sendSummaries(): Promise<void> {
    const { clock, database } = this.dependencies;
    const lastSentBefore = new Date(clock.getTimeMs() - SUMMARY_INTERVAL_MS);
    const rows = await new AlertSummaryRepository(database).listDueSummaries(lastSentBefore);
    for (const { nodeId } of rows) {
      await this.notifyReaders(nodeId, async (node, nodeTransaction) => {
        await nodeTransaction.lockNodes([nodeId]);
        const repository = new AlertSummaryRepository(nodeTransaction.transaction);
        // Read again, because an alert or another process can change it until the node is locked.
        const [row] = await repository.listDueSummaries(lastSentBefore, nodeId);
        if (row === undefined) return null;
        await repository.markSummarySent(nodeId, clock.getDate());
        return buildFirmwareNotification(node, formatSummary(row.summary));
      });
    }
  }

  async sendConflictAlert({ nodeId, primaryUserId }: AssociationConflict): Promise<void> {
    // The node can have another owner by the time that this job runs.
    const readerIds = await this.dependencies.nodeAccessService.listReaderIds(nodeId);
    if (!readerIds.includes(primaryUserId)) return;
    await this.conflictThrottle.throttleAlert(nodeId, 'conflict', {
      sendAlert: () => this.notifyUsers([primaryUserId], nodeId, buildConflictNotification),
    });
  }

  /**
   * The alerts of a former owner must neither reach the next owner nor delay that owner's alerts.
   * The limits are in the process that holds the node's connection, which may be another one.
   */
  async resetAlerts(scope: TransactionScope, nodeIds: string[]): Promise<void> {
    await new AlertSummaryRepository(scope.transaction).deleteSummaries(nodeIds);
    scope.addCommitCallback(() =>
      this.dependencies.eventBus.publishMessage(alertResetChannel, nodeIds),
    );
  }

  private deferAlert(alert: FirmwareAlert, text: string): Promise<void> {
    const { nodeId } = alert;
    return this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const [node] = await nodeTransaction.lockNodes([nodeId]);
      if (!node?.primaryUserId) return;
      const repository = new AlertSummaryRepository(nodeTransaction.transaction);
      const summary = await repository.findSummary(nodeId);
      await repository.saveSummary(nodeId, extendSummary(summary, text));
      await this.recordAlert(nodeTransaction, alert, text);
    });
  }

  /** The event commits with the fingerprint, so a retransmission does not repeat it. */
  private async recordAlert(scope: TransactionScope, alert: FirmwareAlert, text: string) {
    const { nodeId, fingerprint } = alert;
    await new AlertSummaryRepository(scope.transaction).recordFingerprint(nodeId, fingerprint);
    await this.alertEvent.runHandlers(scope, { nodeId, text });
  }

  private async notifyReaders(nodeId: string, buildContent: ContentBuilder): Promise<boolean> {
    const userIds = await this.dependencies.nodeAccessService.listReaderIds(nodeId);
    return this.notifyUsers(userIds, nodeId, buildContent);
  }

  /** Returns false if the node has no owner. */
  private async notifyUsers(
    userIds: string[],
    nodeId: string,
    buildContent: ContentBuilder,
  ): Promise<boolean> {
    const { nodeTransactionRunner, nodeViewService, notificationService } = this.dependencies;
    const label = (await nodeViewService.loadNodeLabels([nodeId])).get(nodeId);
    if (label === undefined) return false;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const content = await buildContent({ id: nodeId, name: label.name }, nodeTransaction);
      if (content) await notificationService.notifyUsers(nodeTransaction, userIds, content);
    });
    return true;
  }
}
