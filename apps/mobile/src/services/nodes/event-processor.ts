import { reuseIfEqual, type NodeEvent } from '@sdc/client';
import {
  NOTIFICATION_FEED_SIZE,
  type Node,
  type Notification,
  type Scene,
  type ServerEvent,
  type ServerEventOfType,
  type ShareRequest,
} from '@sdc/contracts';
import { applyNodeEvents, replaceNodes, type NodeStateStore } from './node-state';

/** Limits reports and presence changes to ten state updates a second, at any event rate. */
export const EVENT_BATCH_INTERVAL_MS = 100;

/** Applies one session's events and HTTP responses to the store. */
export interface EventProcessor {
  processEvent: (event: ServerEvent) => void;
  /** Ignores a response that is older than the stored node or that follows its removal. */
  applyNodeResponse: (node: Node) => void;
  closeShareRequest: (requestId: string) => void;
  /** Discards queued events and ignores later ones. */
  stop: () => void;
}

function upsertById<Item extends { id: string }>(items: readonly Item[], newItem: Item): Item[] {
  return items.some((item) => item.id === newItem.id)
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [newItem, ...items];
}

/** A slow HTTP response may hold an older version than an event. */
function upsertScene(store: NodeStateStore, scene: Scene): void {
  const { scenes } = store.getState();
  const isKnown = scenes.some(({ id, version }) => id === scene.id && version >= scene.version);
  if (!isKnown) store.setState({ scenes: upsertById(scenes, scene) });
}

function removeScene(store: NodeStateStore, sceneId: string): void {
  store.setState(({ scenes }) => ({ scenes: scenes.filter(({ id }) => id !== sceneId) }));
}

export function createEventProcessor(store: NodeStateStore, userId: string): EventProcessor {
  // A slow HTTP response may still describe one of these requests as pending.
  const closedRequestIds = new Set<string>();
  const queuedEvents: NodeEvent[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function flushEvents() {
    clearTimeout(batchTimer);
    const events = queuedEvents.splice(0);
    if (events.length > 0) store.setState((state) => applyNodeEvents(state, events));
  }

  function enqueueEvent(event: NodeEvent) {
    if (queuedEvents.length === 0) batchTimer = setTimeout(flushEvents, EVENT_BATCH_INTERVAL_MS);
    queuedEvents.push(event);
  }

  function applySnapshot(snapshot: ServerEventOfType<'snapshot'>) {
    const { nodes, scenes, shareRequests, notifications } = snapshot;
    store.setState((state) => ({
      ...replaceNodes(state, nodes),
      dataStatus: 'live',
      isServerReachable: true,
      isStale: false,
      scenes: reuseIfEqual(state.scenes, scenes),
      shareRequests: reuseIfEqual(state.shareRequests, shareRequests),
      notifications: reuseIfEqual(state.notifications, notifications),
    }));
  }

  function closeShareRequest(requestId: string) {
    closedRequestIds.add(requestId);
    const isOpen = (request: ShareRequest) => request.id !== requestId;
    store.setState(({ shareRequests: { incoming, outgoing } }) => ({
      shareRequests: { incoming: incoming.filter(isOpen), outgoing: outgoing.filter(isOpen) },
    }));
  }

  function applyShareRequest(request: ShareRequest) {
    if (request.status !== 'pending') closeShareRequest(request.id);
    if (closedRequestIds.has(request.id)) return;
    const direction = request.fromUserId === userId ? 'outgoing' : 'incoming';
    store.setState(({ shareRequests }) => ({
      shareRequests: {
        ...shareRequests,
        [direction]: upsertById(shareRequests[direction], request),
      },
    }));
  }

  function addNotification(notification: Notification) {
    store.setState(({ notifications }) => ({
      notifications: upsertById(notifications, notification).slice(0, NOTIFICATION_FEED_SIZE),
    }));
  }

  function markNotificationsRead(ids: string[]) {
    store.setState(({ notifications }) => ({
      notifications: notifications.map((notification) =>
        ids.includes(notification.id) ? { ...notification, isRead: true } : notification,
      ),
    }));
  }

  function processEvent(event: ServerEvent) {
    if (isStopped) return;
    if (event.type === 'params.reported' || event.type === 'node.updated') {
      enqueueEvent(event);
      return;
    }
    if (event.type === 'node.removed') enqueueEvent(event);
    // A write is settled after this call and must find its reported value in the store.
    flushEvents();
    if (event.type === 'snapshot') applySnapshot(event);
    else if (event.type === 'scene.updated') upsertScene(store, event.scene);
    else if (event.type === 'scene.removed') removeScene(store, event.sceneId);
    else if (event.type === 'shareRequest.updated') applyShareRequest(event.shareRequest);
    else if (event.type === 'notification.created') addNotification(event.notification);
    else if (event.type === 'notifications.read') markNotificationsRead(event.ids);
  }

  return {
    processEvent,
    closeShareRequest,
    applyNodeResponse(node) {
      if (isStopped || !store.getState().nodesById.has(node.id)) return;
      enqueueEvent({ type: 'node.updated', node });
      flushEvents();
    },
    stop() {
      isStopped = true;
      clearTimeout(batchTimer);
    },
  };
}
