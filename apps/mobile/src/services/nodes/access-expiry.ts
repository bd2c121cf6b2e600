import { isNodeActionAllowed } from './node-selectors';
import { replaceNodes, type NodeStateStore } from './node-state';

/** The clock is polled, because a timer does not advance while the phone sleeps. */
export const ACCESS_CHECK_INTERVAL_MS = 1000;

/**
 * Removes a cached node from `store` at its `accessExpiresAt`, until the result is called. Live
 * data is left to the server, whose clock decides and which then sends `node.removed`.
 */
export function startAccessExpiry(store: NodeStateStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function removeExpiredNodes() {
    clearTimeout(timer);
    const state = store.getState();
    if (state.dataStatus !== 'cached') return;
    const nodes = [...state.nodesById.values()];
    const readableNodes = nodes.filter((node) => isNodeActionAllowed(node, 'read'));
    if (readableNodes.some(({ access }) => access.accessExpiresAt !== null)) {
      timer = setTimeout(removeExpiredNodes, ACCESS_CHECK_INTERVAL_MS);
    }
    if (readableNodes.length < nodes.length) store.setState(replaceNodes(state, readableNodes));
  }

  const unsubscribe = store.subscribe(removeExpiredNodes);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
