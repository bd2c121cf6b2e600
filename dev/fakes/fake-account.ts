import { applyReport, type EventStream, type EventStreamListener } from '@sdc/client';
import {
  applyPreferenceOperations,
  DEFAULT_PREFERENCES,
  type ActivityEntry,
  type Node,
  type Notification,
  type ParamValues,
  type PreferenceOperation,
  type Preferences,
  type Scene,
  type ServerEvent,
  type ShareRequest,
} from '@sdc/contracts';
import { createApiError, type RequestRunner } from './fake-request';
import { getTimestamp } from './relative-time';
import { OWNER } from './sample-users';

export interface AccountData {
  nodes?: Node[];
  scenes?: Scene[];
  shareRequests?: ShareRequest[];
  notifications?: Notification[];
  activity?: ActivityEntry[];
}

/** One account's sample data in memory. Each change is published as an event. */
export class FakeAccount {
  /** Newest first. */
  readonly activity: ActivityEntry[];
  private readonly nodesById: Map<string, Node>;
  private readonly scenes: Scene[];
  private readonly shareRequests: ShareRequest[];
  private notifications: Notification[];
  private preferences = DEFAULT_PREFERENCES;
  private listener: EventStreamListener | null = null;
  private isReachable = true;
  private readonly reachabilityResolvers: (() => void)[] = [];

  constructor(data: AccountData) {
    this.nodesById = new Map(data.nodes?.map((node) => [node.id, node]));
    this.scenes = data.scenes ?? [];
    this.shareRequests = data.shareRequests ?? [];
    this.notifications = data.notifications ?? [];
    this.activity = [...(data.activity ?? [])];
  }

  readonly runRequest: RequestRunner = (handleRequest) =>
    this.isReachable
      ? Promise.resolve().then(handleRequest)
      : Promise.reject(createApiError('server_unreachable'));

  openEventStream(listener: EventStreamListener): EventStream {
    this.listener = listener;
    this.publishSnapshot();
    return {
      reconnect: () => this.publishSnapshot(),
      close: () => {
        this.listener = null;
      },
    };
  }

  publishEvent(event: ServerEvent): void {
    if (!this.isReachable) return;
    this.listener?.onEvent(event);
    // A pong flushes the store's event batch, so that a test needs no timer.
    this.listener?.onEvent({ type: 'pong' });
  }

  setServerReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.publishSnapshot();
    if (isReachable) for (const resolve of this.reachabilityResolvers.splice(0)) resolve();
  }

  async waitUntilReachable(): Promise<void> {
    if (!this.isReachable)
      await new Promise<void>((resolve) => this.reachabilityResolvers.push(resolve));
  }

  getNode(nodeId: string): Node {
    const node = this.nodesById.get(nodeId);
    if (node === undefined)
      throw createApiError('forbidden', "You don't have access to this device");
    return node;
  }

  addNode(node: Node): void {
    this.nodesById.set(node.id, node);
    this.publishEvent({ type: 'node.updated', node });
  }

  updateNode(nodeId: string, fields: Partial<Node>): Node {
    const node = this.getNode(nodeId);
    this.addNode({ ...node, ...fields, stateVersion: node.stateVersion + 1 });
    return this.getNode(nodeId);
  }

  setNodeOnline(nodeId: string, online: boolean): void {
    this.updateNode(nodeId, { online, onlineChangedAt: getTimestamp() });
  }

  removeNode(nodeId: string): void {
    this.nodesById.delete(nodeId);
    this.publishEvent({ type: 'node.removed', nodeId });
  }

  reportValues(nodeId: string, values: ParamValues): void {
    const node = this.getNode(nodeId);
    const report = { stateVersion: node.stateVersion + 1, values, reportedAt: getTimestamp() };
    this.nodesById.set(nodeId, applyReport(node, report));
    this.publishEvent({ type: 'params.reported', nodeId, ...report });
  }

  addNotification(notification: Notification): void {
    this.notifications = [notification, ...this.notifications];
    this.publishEvent({ type: 'notification.created', notification });
  }

  markNotificationsRead(ids: string[]): void {
    this.notifications = this.notifications.map((notification) =>
      ids.includes(notification.id) ? { ...notification, isRead: true } : notification,
    );
  }

  updatePreferences(operations: PreferenceOperation[]): Preferences {
    this.preferences = applyPreferenceOperations(this.preferences, operations);
    this.publishEvent({ type: 'preferences.updated', preferences: this.preferences });
    return this.preferences;
  }

  addActivityEntry(entry: ActivityEntry): void {
    this.activity.unshift(entry);
    this.publishEvent({ type: 'activity.updated', entry });
  }

  private publishSnapshot(): void {
    if (!this.isReachable) this.listener?.onUnreachable();
    this.publishEvent({
      type: 'snapshot',
      nodes: [...this.nodesById.values()],
      scenes: this.scenes,
      shareRequests: {
        incoming: this.shareRequests.filter((request) => request.fromUserId !== OWNER.id),
        outgoing: this.shareRequests.filter((request) => request.fromUserId === OWNER.id),
      },
      notifications: this.notifications,
      preferences: this.preferences,
    });
  }
}
