import type { ActivityEntry, ServerEvent } from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import type { Subscribe } from '../observable';
import type { LifecycleEvent } from '../platform/app-platform';
import { createPreferenceSynchronizer } from '../preferences/preference-synchronizer';
import { ignoreError } from '../promises';
import type { UserSession } from '../session/session-scope';
import { startAccessExpiry } from './access-expiry';
import { createEventProcessor, type EventProcessor } from './event-processor';
import type { NodeStateStore } from './node-state';
import type { NodeStore, WriteFailureEvent } from './node-store';
import { createOptimisticWriter } from './optimistic-writer';
import { createWriteGroupTracker, type WriteGroupTracker } from './write-group-tracker';
import { createWriteTracker } from './write-tracker';

/** A reachable server usually sends its snapshot sooner, so the screen does not flicker. */
const STALE_DELAY_MS = 700;

interface NodeSynchronizerOptions {
  store: NodeStateStore;
  subscribeToLifecycle: Subscribe<LifecycleEvent>;
  onWriteFailure: (event: WriteFailureEvent) => void;
  onActivity: (entry: ActivityEntry | null) => void;
  /** Receives every other event, after the store has. */
  onEvent: (event: ServerEvent) => void;
}

/** Keeps the store equal to the server's state for the duration of one session. */
export interface NodeSynchronizer extends Pick<
  NodeStore,
  'writeParam' | 'writeParams' | 'refreshNodes' | 'updatePreferences'
> {
  userId: string;
  api: NodeApi;
  processor: EventProcessor;
  trackWriteGroup: WriteGroupTracker['trackWriteGroup'];
  /** Fetches a node after a command whose response has no `stateVersion`. Never rejects. */
  reloadNode: (nodeId: string) => Promise<void>;
  /** Disconnects and empties the store. */
  stop: () => void;
}

export function startNodeSynchronizer(
  { userId, gateway }: UserSession,
  { store, subscribeToLifecycle, onWriteFailure, onActivity, onEvent }: NodeSynchronizerOptions,
): NodeSynchronizer {
  const { api } = gateway;
  const processor = createEventProcessor(store, userId);
  const preferences = createPreferenceSynchronizer(store, api);
  const tracker = createWriteTracker(api);
  const groupTracker = createWriteGroupTracker(api);
  const writer = createOptimisticWriter(
    store,
    tracker,
    (writes) => groupTracker.trackWriteGroup(() => api.createWriteGroup({ body: { writes } })),
    onWriteFailure,
  );
  const stopAccessExpiry = startAccessExpiry(store);
  const refreshResolvers: (() => void)[] = [];
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastEventTimeMs = 0;

  function finishRefreshes() {
    for (const resolve of refreshResolvers.splice(0)) resolve();
  }

  function handleEvent(event: ServerEvent) {
    lastEventTimeMs = Date.now();
    // An activity entry can accompany every report, so it must not flush the report batch.
    if (event.type === 'activity.updated') {
      onActivity(event.entry);
      return;
    }
    preferences.processEvent(event);
    processor.processEvent(event);
    if (event.type === 'write.updated') {
      tracker.handleWriteUpdate(event.write);
      groupTracker.handleWriteUpdate(event.write);
    }
    if (event.type === 'snapshot') {
      clearTimeout(staleTimer);
      tracker.pollOutcomes();
      groupTracker.pollOutcomes();
      onActivity(null);
      finishRefreshes();
    }
    onEvent(event);
  }

  function markDataStale() {
    const syncedAt = new Date(lastEventTimeMs).toISOString();
    store.setState(({ dataStatus }) => ({
      isStale: true,
      ...(dataStatus === 'live' && { dataStatus: 'cached', syncedAt }),
    }));
  }

  function handleUnreachable() {
    store.setState({ isServerReachable: false });
    markDataStale();
    finishRefreshes();
  }

  const stream = gateway.openEventStream({
    onConnecting() {
      clearTimeout(staleTimer);
      staleTimer = setTimeout(markDataStale, STALE_DELAY_MS);
    },
    onEvent: handleEvent,
    onUnreachable: handleUnreachable,
  });

  const unsubscribeFromLifecycle = subscribeToLifecycle((event) => {
    if (event === 'background') {
      // Timers stop in the background, and the write must not be sent when the app resumes.
      writer.flushDebouncedWrites();
      return;
    }
    if (event === 'networkLost') handleUnreachable();
    // Also without a network, since a server on loopback remains reachable.
    stream.reconnect();
  });

  return {
    userId,
    api,
    processor,
    trackWriteGroup: groupTracker.trackWriteGroup,
    writeParam: writer.writeParam,
    writeParams: writer.writeParams,
    updatePreferences: preferences.updatePreferences,
    refreshNodes: () =>
      new Promise((resolve) => {
        refreshResolvers.push(resolve);
        stream.reconnect();
      }),
    reloadNode: (nodeId) =>
      api.getNode({ params: { nodeId } }).then(processor.applyNodeResponse, ignoreError),
    stop() {
      unsubscribeFromLifecycle();
      stopAccessExpiry();
      stream.close();
      clearTimeout(staleTimer);
      processor.stop();
      preferences.stop();
      writer.cancelWrites();
      groupTracker.cancelGroups();
      finishRefreshes();
      store.setState(store.getInitialState());
    },
  };
}
