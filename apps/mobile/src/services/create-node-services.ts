import { resolveRoomName, type ActivityEntry, type ServerEvent } from '@sdc/contracts';
import { createFirmwareService } from './firmware/firmware-service';
import type { NodeStateStore } from './nodes/node-state';
import type { WriteFailureEvent } from './nodes/node-store';
import { startNodeSynchronizer, type NodeSynchronizer } from './nodes/node-synchronizer';
import { createEmitter, type Subscribe } from './observable';
import type { LifecycleEvent } from './platform/app-platform';
import { createRuleService } from './rules/rule-service';
import { createSceneService } from './scenes/scene-service';
import type { Services } from './services';
import { createSessionScope, type SessionScope } from './session/session-scope';
import { createSharingService } from './sharing/create-sharing-service';

type NodeServices = Pick<
  Services,
  | 'nodeStore'
  | 'ruleService'
  | 'firmwareService'
  | 'sceneService'
  | 'sharingService'
  | 'notificationService'
  | 'activityService'
  | 'historyService'
>;

/** Builds the services that need nothing but a session's `ServerGateway`. */
export function createNodeServices(
  store: NodeStateStore,
  sessionScope: SessionScope,
  subscribeToLifecycle: Subscribe<LifecycleEvent>,
): NodeServices {
  const writeFailures = createEmitter<WriteFailureEvent>();
  const activityEntries = createEmitter<ActivityEntry | null>();
  const serverEvents = createEmitter<ServerEvent>();
  const synchronizerScope = createSessionScope<NodeSynchronizer>();
  // A command keeps the synchronizer that it started with, so that a late response cannot reach
  // the next user's state.
  const requireSynchronizer = synchronizerScope.requireSession;

  sessionScope.addEffect((session) => {
    const synchronizer = startNodeSynchronizer(session, {
      store,
      subscribeToLifecycle,
      onWriteFailure: writeFailures.emit,
      onActivity: activityEntries.emit,
      onEvent: serverEvents.emit,
    });
    synchronizerScope.setSession(synchronizer);
    return () => {
      synchronizerScope.setSession(null);
      synchronizer.stop();
    };
  });

  return {
    nodeStore: {
      state: store,
      subscribeToWriteFailures: writeFailures.subscribe,
      writeParam: async (...write) =>
        synchronizerScope.getSession()?.writeParam(...write) ?? { status: 'cancelled' },
      writeParams: async (assignments) =>
        synchronizerScope.getSession()?.writeParams(assignments) ??
        assignments.map(() => ({ status: 'cancelled' })),
      refreshNodes: async () => synchronizerScope.getSession()?.refreshNodes(),
      async updateNode(nodeId, { room, ...changes }) {
        const { api, processor } = requireSynchronizer();
        const { directory } = store.getState();
        const body = { ...changes, room: room && resolveRoomName(room, nodeId, directory) };
        processor.applyNodeResponse(await api.updateNode({ params: { nodeId }, body }));
      },
      updatePreferences: async (operations) => requireSynchronizer().updatePreferences(operations),
      async removeNode(nodeId) {
        const { api, processor } = requireSynchronizer();
        await api.removeNode({ params: { nodeId } });
        processor.processEvent({ type: 'node.removed', nodeId });
      },
      async setOfflineAlert(nodeId, body) {
        const { api, reloadNode } = requireSynchronizer();
        await api.setOfflineAlert({ params: { nodeId }, body });
        await reloadNode(nodeId);
      },
    },
    ruleService: createRuleService(() => requireSynchronizer().api, serverEvents.subscribe),
    firmwareService: createFirmwareService(() => requireSynchronizer().api, serverEvents.subscribe),
    sceneService: createSceneService(store, requireSynchronizer),
    sharingService: createSharingService(requireSynchronizer),
    notificationService: {
      async markNotificationsRead(ids) {
        const { api, processor } = requireSynchronizer();
        await api.markNotificationsRead({ body: { ids } });
        processor.processEvent({ type: 'notifications.read', ids });
      },
    },
    activityService: {
      subscribeToActivity: activityEntries.subscribe,
      async listActivity({ nodeId, ...query }) {
        const { api } = requireSynchronizer();
        return nodeId === undefined
          ? api.listActivity({ query })
          : api.listNodeActivity({ params: { nodeId }, query });
      },
    },
    historyService: {
      getHistory: async (nodeId, query) =>
        requireSynchronizer().api.getHistory({ params: { nodeId }, query }),
      getUsage: async (nodeId, query) =>
        requireSynchronizer().api.getUsage({ params: { nodeId }, query }),
      getHistoryCsv: async (nodeId, query) =>
        sessionScope.requireSession().gateway.getHistoryCsv(nodeId, query),
    },
  };
}
