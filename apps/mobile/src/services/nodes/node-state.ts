import { applyNodeEvent, reuseIfEqual, reuseUnchangedParts, type NodeEvent } from '@sdc/client';
import { DEFAULT_PREFERENCES, type Node } from '@sdc/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { buildDirectory, summarizeDevices } from './node-directory';
import type { NodeStoreState } from './node-store';

export type NodeStateStore = StoreApi<NodeStoreState>;

export function createNodeStateStore(): NodeStateStore {
  return createStore<NodeStoreState>(() => ({
    dataStatus: 'loading',
    isServerReachable: true,
    isStale: false,
    syncedAt: null,
    nodesById: new Map(),
    directory: [],
    rooms: [],
    summary: summarizeDevices([]),
    pendingWrites: new Map(),
    scenes: [],
    sceneRuns: new Map(),
    shareRequests: { incoming: [], outgoing: [] },
    notifications: [],
    preferences: DEFAULT_PREFERENCES,
  }));
}

function setNodes(state: NodeStoreState, nodesById: Map<string, Node>): NodeStoreState {
  const summary = reuseIfEqual(state.summary, summarizeDevices(nodesById.values()));
  return { ...state, nodesById, summary };
}

function rebuildDirectory(state: NodeStoreState): NodeStoreState {
  return { ...state, ...buildDirectory(state, state.nodesById.values()) };
}

/** Ignores `stateVersion`, which decreases when the server is restored from a backup. */
export function replaceNodes(state: NodeStoreState, nodes: readonly Node[]): NodeStoreState {
  const nodesById = new Map(
    nodes.map((node) => [node.id, reuseUnchangedParts(state.nodesById.get(node.id), node)]),
  );
  return rebuildDirectory(setNodes(state, nodesById));
}

export function applyNodeEvents(
  state: NodeStoreState,
  events: readonly NodeEvent[],
): NodeStoreState {
  const nodesById = new Map(state.nodesById);
  for (const event of events) applyNodeEvent(nodesById, event);
  const nextState = setNodes(state, nodesById);
  const hasOnlyReports = events.every((event) => event.type === 'params.reported');
  return hasOnlyReports ? nextState : rebuildDirectory(nextState);
}
