import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../observable';
import { ignoreError } from '../promises';
import { createStoredValue, type KeyValueStorage } from '../storage/stored-value';

const STOCK_FIRMWARE_PREFIX = 'PROV_';

/** Remembers the name prefix of the last Bluetooth search. */
export interface SearchPrefixStore {
  state: ReadonlyStore<{ prefix: string }>;
  savePrefix: (prefix: string) => void;
}

export function createSearchPrefixStore(storage: KeyValueStorage): SearchPrefixStore {
  const state = createStore(() => ({ prefix: STOCK_FIRMWARE_PREFIX }));
  const storedPrefix = createStoredValue(storage, 'search-prefix', z.string());
  void storedPrefix.loadValue().then((prefix) => {
    if (prefix !== null) state.setState({ prefix });
  });
  return {
    state,
    savePrefix(prefix) {
      state.setState({ prefix });
      storedPrefix.saveValue(prefix).catch(ignoreError);
    },
  };
}
