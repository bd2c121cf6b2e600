import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { ServerEventOfType } from '@sdc/contracts';
import type { NodeAccessService, NodeConfigService } from '../modules/nodes';
import type { NotificationService, UserEvent } from '../modules/notifications';
import type { PreferenceService } from '../modules/preferences';
import type { SceneService } from '../modules/scenes';
import type { ShareRequestService } from '../modules/sharing';
import type { NodeView, NodeViewService } from '../modules/state';
import type { Actor } from '../platform/actor';
import type { Clock } from '../platform/clock';
import { generateJsonChunks } from '../platform/json-chunks';
import type { BulkScheduler } from '../platform/tasks/bulk-scheduler';
import type { EventRouter, RoutedMessage, Subscriber } from './event-router';
import type { EventSocket } from './event-socket';
import { NodeEventFilter } from './node-event-filter';
import { NodeWatcher } from './node-watcher';
import { SceneFeed } from './scene-feed';

export const MAX_QUEUED_MESSAGE_COUNT = 100_000;
/** A client that does not read its snapshot keeps the later reports in the queue. */
export const MAX_QUEUED_REPORT_LENGTH = 16 * 1024 * 1024;

export interface SubscriptionDependencies {
  bulkScheduler: BulkScheduler;
  clock: Clock;
  eventRouter: EventRouter;
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  nodeViewService: NodeViewService;
  sceneService: SceneService;
  shareRequestService: ShareRequestService;
  notificationService: NotificationService;
  preferenceService: PreferenceService;
}

type SnapshotFields = Omit<ServerEventOfType<'snapshot'>, 'nodes'>;

interface SubscriptionClient {
  actor: Actor;
  socket: EventSocket;
  /** Called when the client has missed a change and needs a new snapshot. */
  handleFailure(error: unknown): void;
}

/**
 * Sends one client a snapshot and then every change that its actor may see.
 *
 * Reports pass through without a query. Any other change of a node reloads the user's view of it,
 * and later messages wait in a queue, so that none is checked against outdated access.
 */
export class EventSubscription implements Subscriber {
  private readonly nodeFilter: NodeEventFilter;
  private readonly nodeWatcher: NodeWatcher;
  private readonly sceneFeed: SceneFeed;
  private readonly stopController = new AbortController();
  private queuedMessages: RoutedMessage[] = [];
  private queuedReportLength = 0;
  private snapshotNotificationIds = new Set<string>();
  private isLoading = false;

  constructor(
    private readonly client: SubscriptionClient,
    private readonly dependencies: SubscriptionDependencies,
  ) {
    const { clock, eventRouter } = dependencies;
    this.nodeFilter = new NodeEventFilter(client.actor.userId, client.socket, clock);
    this.nodeWatcher = new NodeWatcher(this, eventRouter, clock);
    this.sceneFeed = new SceneFeed(client.actor, dependencies, (event) => {
      if (!this.stopController.signal.aborted) client.socket.sendEvent(event);
    });
  }

  start(): void {
    this.dependencies.eventRouter.userIndex.addSubscriber(this.client.actor.userId, this);
    void this.runLoad(() => this.sendSnapshot());
  }

  stop(): void {
    this.stopController.abort();
    this.dependencies.eventRouter.userIndex.removeSubscriber(this.client.actor.userId, this);
    this.nodeWatcher.unwatchAllNodes();
    this.queuedMessages = [];
  }

  receiveMessage(message: RoutedMessage): void {
    if (this.isLoading) {
      this.queueMessage(message);
      return;
    }
    switch (message.type) {
      case 'report':
        if (this.nodeFilter.hasVersionGap(message.report)) {
          this.receiveMessage({ type: 'nodesChanged', nodeIds: [message.report.nodeId] });
          this.queueMessage(message);
        } else {
          this.nodeFilter.sendReport(message);
        }
        break;
      case 'nodesChanged':
        this.queueMessage(message);
        void this.runLoad(() => this.reloadChangedNodes());
        break;
      case 'scenesChanged':
        this.sceneFeed.sendChanges().catch((error: unknown) => this.reportFailure(error));
        break;
      case 'write':
        this.nodeFilter.sendWrite(message);
        break;
      case 'activity':
        this.nodeFilter.sendActivity(message);
        break;
      case 'userEvent':
        this.sendUserEvent(message.event);
    }
  }

  private queueMessage(message: RoutedMessage): void {
    const messageCount = this.queuedMessages.push(message);
    if (message.type === 'report') this.queuedReportLength += message.serializedEvent.length;
    const { queuedReportLength: reportLength } = this;
    if (messageCount <= MAX_QUEUED_MESSAGE_COUNT && reportLength <= MAX_QUEUED_REPORT_LENGTH)
      return;
    const detail = `Message queue is full: messageCount=${messageCount}, reportLength=${reportLength}`;
    this.client.handleFailure(new Error(detail));
  }

  private async runLoad(loadState: () => Promise<void>): Promise<void> {
    this.isLoading = true;
    try {
      await loadState();
      this.isLoading = false;
      this.queuedReportLength = 0;
      for (const message of this.queuedMessages.splice(0)) this.receiveMessage(message);
    } catch (error) {
      this.reportFailure(error);
    }
  }

  private reportFailure(error: unknown): void {
    if (!this.stopController.signal.aborted) this.client.handleFailure(error);
  }

  private async prepareSnapshot() {
    this.stopController.signal.throwIfAborted();
    const { nodeAccessService, nodeConfigService, shareRequestService, notificationService } =
      this.dependencies;
    const { actor } = this.client;
    const { userId, apiToken } = actor;
    const [nodeIds, scenes, shareRequests, notifications, preferences] = await Promise.all([
      nodeAccessService.listReadableNodeIds(actor),
      this.sceneFeed.loadSnapshot(),
      apiToken ? { incoming: [], outgoing: [] } : shareRequestService.listPendingRequests(userId),
      apiToken ? [] : notificationService.listNotifications(userId),
      apiToken ? undefined : this.dependencies.preferenceService.getPreferences(userId),
    ]);
    this.snapshotNotificationIds = new Set(notifications.map(({ id }) => id));

    const batches = await nodeConfigService.splitIntoBatches(nodeIds);
    const fields: SnapshotFields = {
      type: 'snapshot',
      scenes,
      shareRequests,
      notifications,
      preferences,
      userId: apiToken ? userId : undefined,
    };
    return { fields, batches };
  }

  private async sendSnapshot(): Promise<void> {
    const { bulkScheduler } = this.dependencies;
    const { actor, socket } = this.client;
    const { fields, batches } = await bulkScheduler.runStep(actor.userId, () =>
      this.prepareSnapshot(),
    );
    const chunks = generateJsonChunks({ fields, arrayKey: 'nodes' }, batches, async (batch) => {
      const views = await this.loadViews(batch);
      for (const view of views) this.recordView(view);
      return views.map(({ node }) => node);
    });
    let remainingCount = batches.length;
    for await (const text of bulkScheduler.scheduleChunks(actor.userId, chunks)) {
      const isLast = --remainingCount === 0;
      const transmission = socket.sendSnapshotFragment(text, { isLast });
      if (isLast) return;
      await transmission;
    }
  }

  private async reloadChangedNodes(): Promise<void> {
    const { bulkScheduler, nodeConfigService } = this.dependencies;
    // The changes that arrive in the same iteration of the event loop share one query.
    await waitForImmediate();
    for (const batch of await nodeConfigService.splitIntoBatches(this.takeChangedNodeIds())) {
      await bulkScheduler.runStep(this.client.actor.userId, () => this.reloadNodes(batch));
    }
  }

  private async reloadNodes(nodeIds: string[]): Promise<void> {
    const views = await this.loadViews(nodeIds);
    const versionsByNodeId = new Map(views.map(({ node }) => [node.id, node.stateVersion]));
    this.sendPrecedingReports(versionsByNodeId);
    for (const view of views) {
      this.recordView(view);
      this.client.socket.sendEvent({ type: 'node.updated', node: view.node });
    }
    for (const nodeId of nodeIds.filter((id) => !versionsByNodeId.has(id))) {
      this.nodeWatcher.unwatchNode(nodeId);
      this.nodeFilter.removeNode(nodeId);
    }
  }

  private takeChangedNodeIds(): string[] {
    const changes = this.queuedMessages.filter((message) => message.type === 'nodesChanged');
    this.queuedMessages = this.queuedMessages.filter(({ type }) => type !== 'nodesChanged');
    return [...new Set(changes.flatMap(({ nodeIds }) => nodeIds))];
  }

  /** Watches the nodes first, so that each change is in the result, in the queue or in both. */
  private async loadViews(nodeIds: string[]): Promise<NodeView[]> {
    const { signal } = this.stopController;
    signal.throwIfAborted();
    for (const nodeId of nodeIds) this.nodeWatcher.watchNode(nodeId);
    const views = await this.dependencies.nodeViewService.loadNodeViews(this.client.actor, nodeIds);
    signal.throwIfAborted();
    return views;
  }

  /** Sends the queued reports that the reloaded views include, so that versions never decrease. */
  private sendPrecedingReports(versionsByNodeId: Map<string, number>): void {
    for (const message of this.queuedMessages) {
      if (message.type !== 'report') continue;
      const { nodeId, stateVersion } = message.report;
      if (stateVersion <= (versionsByNodeId.get(nodeId) ?? 0)) this.nodeFilter.sendReport(message);
    }
  }

  private recordView(view: NodeView): void {
    this.nodeFilter.recordView(view);
    this.nodeWatcher.watchExpiry(view.node);
  }

  /** These events concern the account, of which an API token gets only its nodes' alerts. */
  private sendUserEvent(event: UserEvent): void {
    const { actor, socket } = this.client;
    const isInSnapshot =
      event.type === 'notification.created' &&
      this.snapshotNotificationIds.has(event.notification.id);
    if (actor.apiToken ? this.isReadableAlert(event) : !isInSnapshot) socket.sendEvent(event);
  }

  private isReadableAlert(event: UserEvent): boolean {
    if (event.type !== 'notification.created') return false;
    const { type, nodeId } = event.notification;
    return type === 'node.alert' && nodeId !== null && this.nodeFilter.canReadNode(nodeId);
  }
}
