import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../observable';
import { ignoreError } from '../promises';
import { createStoredValue, type KeyValueStorage } from '../storage/stored-value';

/** Whether the screen stays on. It is a setting of one phone or tablet, not of the account. */
export interface WakeLockStore {
  state: ReadonlyStore<{ isEnabled: boolean }>;
  setEnabled: (isEnabled: boolean) => void;
}

export function createWakeLockStore(storage: KeyValueStorage): WakeLockStore {
  const state = createStore(() => ({ isEnabled: false }));
  const storedSetting = createStoredValue(storage, 'wake-lock', z.boolean());
  void storedSetting.loadValue().then((isEnabled) => {
    if (isEnabled) state.setState({ isEnabled });
  });
  return {
    state,
    setEnabled(isEnabled) {
      state.setState({ isEnabled });
      storedSetting.saveValue(isEnabled).catch(ignoreError);
    },
  };
}
