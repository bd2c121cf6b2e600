import type { NodeStateStore } from '../nodes/node-state';
import type { NodeStoreState } from '../nodes/node-store';
import type { Subscribe } from '../observable';
import type { LifecycleEvent } from '../platform/app-platform';
import { ignoreError, waitForDelay } from '../promises';
import type { KeyValueStorage } from '../storage/stored-value';
import { createCacheWriter } from './cache-writer';
import { restoreCache } from './restore-cache';

export const REPORT_SAVE_INTERVAL_MS = 10_000;

/** Changes to these fields are rare, and a revoked node must leave the cache at once. */
const IMMEDIATELY_SAVED_FIELDS = [
  'dataStatus',
  'directory',
  'scenes',
  'shareRequests',
  'preferences',
] as const;

/** Restores the store from `storage` and then saves its changes, until the result is called. */
export function startNodeCache(
  store: NodeStateStore,
  storage: KeyValueStorage,
  subscribeToLifecycle: Subscribe<LifecycleEvent>,
): () => void {
  const writeCache = createCacheWriter(storage);
  const lifetime = new AbortController();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isSaveRequested = false;
  let isSaving = false;
  let isInBackground = false;

  // Timers stop in the background, where no input waits for the thread either.
  const yieldThread = () => (isInBackground ? Promise.resolve() : waitForDelay(0));

  async function saveState() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    isSaveRequested = true;
    if (isSaving) return;
    isSaving = true;
    while (takeSaveRequest()) await writeCache(store.getState(), yieldThread).catch(ignoreError);
    isSaving = false;
  }

  function takeSaveRequest(): boolean {
    const shouldSave = isSaveRequested && !lifetime.signal.aborted;
    isSaveRequested = false;
    return shouldSave;
  }

  function handleStateChange(state: NodeStoreState, previousState: NodeStoreState) {
    if (state.dataStatus !== 'live') return;
    if (IMMEDIATELY_SAVED_FIELDS.some((field) => state[field] !== previousState[field])) {
      void saveState();
    } else {
      saveTimer ??= setTimeout(() => void saveState(), REPORT_SAVE_INTERVAL_MS);
    }
  }

  const unsubscribeFromStore = store.subscribe(handleStateChange);
  const unsubscribeFromLifecycle = subscribeToLifecycle((event) => {
    if (event === 'background' || event === 'foreground') isInBackground = event === 'background';
    // Live data is saved also without a change, to renew its `syncedAt`.
    const isCacheBehind = saveTimer !== undefined || store.getState().dataStatus === 'live';
    if (event === 'background' && isCacheBehind) void saveState();
  });
  void restoreCache(store, storage, lifetime.signal);

  return () => {
    lifetime.abort();
    clearTimeout(saveTimer);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
