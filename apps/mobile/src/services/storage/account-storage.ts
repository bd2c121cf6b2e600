import type { KeyValueStorage } from './stored-value';

const ACCOUNT_KEY_PREFIX = 'account|';

export interface ListableStorage extends KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export function getAccountKey(serverUrl: string, userId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${serverUrl}|${userId}|`;
}

/**
 * Returns the part of `storage` that belongs to one user on one server. Writes after `endSignal`
 * aborts are discarded, so that a late callback cannot restore data that sign-out removed.
 */
export function createAccountStorage(
  storage: KeyValueStorage,
  accountKey: string,
  endSignal: AbortSignal,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(accountKey + key),
    removeItem: (key) => storage.removeItem(accountKey + key),
    async setItem(key, value) {
      if (!endSignal.aborted) await storage.setItem(accountKey + key, value);
    },
  };
}

export async function removeAllAccountData(storage: ListableStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
}
