import type * as Notifications from 'expo-notifications';
import type { PostHog } from 'posthog-react-native';
import type { Subscribe } from '../observable';
import type { ListableStorage } from '../storage/account-storage';
import type { KeyValueStorage } from '../storage/stored-value';

export type LifecycleEvent = 'foreground' | 'background' | 'networkChanged' | 'networkLost';

/** Whether a request that failed earlier may succeed after `event`. */
export function isRetryTrigger(event: LifecycleEvent): boolean {
  return event === 'foreground' || event === 'networkChanged';
}

export type SystemNotifications = typeof Notifications;

/** The differences between a phone and a browser. */
export interface HostEnvironment {
  /** The server that delivered the page; null on a phone. */
  originUrl: string | null;
  /** Identifies this client in the session list. */
  getClientName: () => string | undefined;
  /** Null in a browser, which keeps the refresh token in an HttpOnly cookie. */
  secureStorage: KeyValueStorage | null;
  /** Null in a browser, to which Expo's push service does not deliver. */
  notifications: SystemNotifications | null;
  /** Delivers the storage key that another tab changed, or null if it cleared the storage. */
  subscribeToStorageChanges: Subscribe<string | null>;
}

export interface AppPlatform extends HostEnvironment {
  storage: ListableStorage;
  subscribeToLifecycle: Subscribe<LifecycleEvent>;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  loadPostHog: () => Promise<{ PostHog: typeof PostHog }>;
}
