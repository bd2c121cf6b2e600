import { reuseIfEqual } from '@sdc/client';
import {
  applyPreferenceOperations,
  DEFAULT_PREFERENCES,
  type PreferenceOperation,
  type Preferences,
  type ServerEvent,
} from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import type { NodeStateStore } from '../nodes/node-state';
import type { NodeStore } from '../nodes/node-store';
import { ignoreError } from '../promises';

interface PreferenceSynchronizer extends Pick<NodeStore, 'updatePreferences'> {
  processEvent: (event: ServerEvent) => void;
  stop: () => void;
}

/** Keeps `preferences` equal to the server's, with the unanswered operations applied on top. */
export function createPreferenceSynchronizer(
  store: NodeStateStore,
  api: Pick<NodeApi, 'updatePreferences'>,
): PreferenceSynchronizer {
  const pendingUpdates: PreferenceOperation[][] = [];
  let confirmed: Preferences | undefined;
  let lastRequest: Promise<unknown> = Promise.resolve();
  let isStopped = false;

  function updateStore() {
    if (isStopped) return;
    const previous = store.getState().preferences;
    // Until the first snapshot, the store holds the cached preferences.
    confirmed ??= previous;
    const next = applyPreferenceOperations(confirmed, pendingUpdates.flat());
    store.setState({
      preferences: reuseIfEqual(previous, {
        ...next,
        favorites: reuseIfEqual(previous.favorites, next.favorites),
        hiddenDevices: reuseIfEqual(previous.hiddenDevices, next.hiddenDevices),
        deviceOrder: reuseIfEqual(previous.deviceOrder, next.deviceOrder),
        roomOrder: reuseIfEqual(previous.roomOrder, next.roomOrder),
      }),
    });
  }

  function confirmPreferences(preferences: Preferences) {
    if (preferences.version >= (confirmed?.version ?? 0)) confirmed = preferences;
  }

  async function sendOperations(operations: PreferenceOperation[]) {
    try {
      if (!isStopped) confirmPreferences(await api.updatePreferences({ body: { operations } }));
    } finally {
      pendingUpdates.shift();
      updateStore();
    }
  }

  return {
    updatePreferences(operations) {
      pendingUpdates.push(operations);
      updateStore();
      // Moves do not commute, and requests on separate connections can overtake each other.
      const request = lastRequest.then(() => sendOperations(operations));
      lastRequest = request.catch(ignoreError);
      return request;
    },
    processEvent(event) {
      // A snapshot has a lower `version` after the server was restored from a backup.
      if (event.type === 'snapshot') confirmed = event.preferences ?? DEFAULT_PREFERENCES;
      else if (event.type === 'preferences.updated') confirmPreferences(event.preferences);
      else return;
      updateStore();
    },
    stop() {
      isStopped = true;
    },
  };
}
