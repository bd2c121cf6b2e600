import { createStore } from 'zustand/vanilla';
import type { PushService } from './push-service';

export function createUnavailablePushService(): PushService {
  return {
    state: createStore(() => ({ status: 'unavailable' as const })),
    enablePush: () => Promise.resolve(),
    disablePush: () => Promise.resolve(),
    subscribeToTaps: () => () => undefined,
  };
}
