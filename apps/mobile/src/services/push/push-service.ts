import type { Notification } from '@sdc/contracts';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore, Subscribe } from '../observable';

export type PushStatus =
  /** The platform has no push notifications. */
  | 'unavailable'
  | 'disabled'
  /** Only the system settings can grant the permission. */
  | 'blocked'
  | 'enabled';

export type PushTarget = Pick<Notification, 'type' | 'nodeId' | 'shareRequestId' | 'ruleId'>;

export interface PushService {
  state: ReadonlyStore<{ status: PushStatus }>;
  /** Requests the permission and registers this session's token. Rejects if registration fails. */
  enablePush: () => Promise<void>;
  /** Rejects with `ApiError`. */
  disablePush: () => Promise<void>;
  /** Delivers each tapped notification once, including the one that launched the app. */
  subscribeToTaps: Subscribe<PushTarget>;
}

export function createUnavailablePushService(): PushService {
  return {
    state: createStore(() => ({ status: 'unavailable' as const })),
    enablePush: () => Promise.resolve(),
    disablePush: () => Promise.resolve(),
    subscribeToTaps: () => () => undefined,
  };
}
