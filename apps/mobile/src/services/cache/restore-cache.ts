import type { Node } from '@sdc/contracts';
import { isNodeActionAllowed } from '../nodes/node-selectors';
import { replaceNodes, type NodeStateStore } from '../nodes/node-state';
import type { DataStatus } from '../nodes/node-store';
import { waitForDelay } from '../promises';
import { createStoredValue, type KeyValueStorage } from '../storage/stored-value';
import {
  firstPageSchema,
  getPageKey,
  pageSchema,
  SCENES_KEY,
  scenesSchema,
  type Page,
} from './cache-format';

/** Lets the first screen render before the other pages compete for the thread. */
export const REMAINING_PAGES_DELAY_MS = 500;

/** A share may have ended since the page was saved. */
function getReadableNodes(page: Page | null): Node[] {
  return page?.nodes.filter((node) => isNodeActionAllowed(node, 'read')) ?? [];
}

/** Fills an empty store from the cache, unless a snapshot arrives or `signal` aborts first. */
export async function restoreCache(
  store: NodeStateStore,
  storage: KeyValueStorage,
  signal: AbortSignal,
): Promise<void> {
  const hasStatus = (status: DataStatus) =>
    !signal.aborted && store.getState().dataStatus === status;

  const [firstPage, scenes] = await Promise.all([
    createStoredValue(storage, getPageKey(0), firstPageSchema).loadValue(),
    createStoredValue(storage, SCENES_KEY, scenesSchema).loadValue(),
  ]);
  if (firstPage === null || !hasStatus('loading')) return;
  const { pageCount, syncedAt, rooms, summary, shareRequests, notifications } = firstPage;
  store.setState((state) => ({
    ...replaceNodes(state, getReadableNodes(firstPage)),
    ...(pageCount > 1 ? { dataStatus: 'partial', rooms, summary } : { dataStatus: 'cached' }),
    syncedAt,
    scenes: scenes ?? [],
    shareRequests,
    notifications,
    preferences: firstPage.preferences,
  }));

  const remainingNodes: Node[] = [];
  for (let pageIndex = 1; pageIndex < pageCount && hasStatus('partial'); pageIndex++) {
    await waitForDelay(pageIndex === 1 ? REMAINING_PAGES_DELAY_MS : 0);
    const page = await createStoredValue(storage, getPageKey(pageIndex), pageSchema).loadValue();
    remainingNodes.push(...getReadableNodes(page));
  }
  if (!hasStatus('partial')) return;
  store.setState((state) => ({
    ...replaceNodes(state, [...remainingNodes, ...state.nodesById.values()]),
    dataStatus: 'cached',
  }));
}
