import type { ListableStorage } from '@sdc/mobile/src/services/storage/account-storage';

interface MemoryStorage extends ListableStorage {
  items: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...items.keys()]),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}
