import { createEmitter } from '@sdc/mobile/src/services/observable';
import type {
  PushService,
  PushStatus,
  PushTarget,
} from '@sdc/mobile/src/services/push/push-service';
import { createStore } from 'zustand/vanilla';

interface FakePushService extends PushService {
  tapNotification: (target: PushTarget) => void;
}

export function createFakePushService(): FakePushService {
  const state = createStore<{ status: PushStatus }>(() => ({ status: 'disabled' }));
  const taps = createEmitter<PushTarget>();

  function changeStatus(previousStatus: PushStatus, status: PushStatus) {
    if (state.getState().status === previousStatus) state.setState({ status });
    return Promise.resolve();
  }

  return {
    state,
    enablePush: () => changeStatus('disabled', 'enabled'),
    disablePush: () => changeStatus('enabled', 'disabled'),
    subscribeToTaps: taps.subscribe,
    tapNotification: taps.emit,
  };
}
