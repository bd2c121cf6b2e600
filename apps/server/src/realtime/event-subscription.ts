import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { NodeAccessService } from '../modules/nodes';
import type { NotificationService, UserEvent } from '../modules/notifications';
import type { ShareRequestService } from '../modules/sharing';
import type { NodeView, NodeViewService } from '../modules/state';
import type { Actor } from '../platform/actor';
import type { Clock } from '../platform/clock';
import type { EventRouter, RoutedMessage, Subscriber } from './event-router';
import type { EventSocket } from './event-socket';
import { NodeEventFilter } from './node-event-filter';
import { NodeWatcher } from './node-watcher';

export const MAX_QUEUED_MESSAGE_COUNT = 100_000;

export interface SubscriptionDependencies {
  clock: Clock;
  eventRouter: EventRouter;
  nodeAccessService: NodeAccessService;
  nodeViewService: NodeViewService;
  shareRequestService: ShareRequestService;
  notificationService: NotificationService;
}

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
  private readonly stopController = new AbortController();
  private queuedMessages: RoutedMessage[] = [];
  private snapshotNotificationIds = new Set<string>();
  private isLoading = false;

  constructor(
    private readonly client: SubscriptionClient,
    private readonly dependencies: SubscriptionDependencies,
  ) {
    const { clock, eventRouter } = dependencies;
    this.nodeFilter = new NodeEventFilter(client.actor.userId, client.socket, clock);
    this.nodeWatcher = new NodeWatcher(this, eventRouter, clock);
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
    if (this.queuedMessages.push(message) <= MAX_QUEUED_MESSAGE_COUNT) return;
    const detail = `Message queue is full: maxMessageCount=${MAX_QUEUED_MESSAGE_COUNT}`;
    this.client.handleFailure(new Error(detail));
  }

  private async runLoad(loadState: () => Promise<void>): Promise<void> {
    this.isLoading = true;
    try {
      await loadState();
      this.isLoading = false;
      for (const message of this.queuedMessages.splice(0)) this.receiveMessage(message);
    } catch (error) {
      if (!this.stopController.signal.aborted) this.client.handleFailure(error);
    }
  }

  private async sendSnapshot(): Promise<void> {
    const { nodeAccessService, shareRequestService, notificationService } = this.dependencies;
    const { actor, socket } = this.client;
    const { userId, apiToken } = actor;
    const [nodeIds, shareRequests, notifications] = await Promise.all([
      nodeAccessService.listReadableNodeIds(actor),
      apiToken ? { incoming: [], outgoing: [] } : shareRequestService.listPendingRequests(userId),
      apiToken ? [] : notificationService.listNotifications(userId),
    ]);
    const views = await this.loadViews(nodeIds);

    for (const view of views) this.recordView(view);
    this.snapshotNotificationIds = new Set(notifications.map(({ id }) => id));
    const nodes = views.map(({ node }) => node);
    socket.sendSnapshot({ type: 'snapshot', nodes, shareRequests, notifications });
  }

  private async reloadChangedNodes(): Promise<void> {
    // The changes that arrive in the same iteration of the event loop share one query.
    await waitForImmediate();
    const nodeIds = this.takeChangedNodeIds();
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

  /** These events concern the account, which is closed to API tokens. */
  private sendUserEvent(event: UserEvent): void {
    const { actor, socket } = this.client;
    const isInSnapshot =
      event.type === 'notification.created' &&
      this.snapshotNotificationIds.has(event.notification.id);
    if (!actor.apiToken && !isInSnapshot) socket.sendEvent(event);
  }
}
