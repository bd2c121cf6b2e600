import { labelSchema } from '@sdc/contracts';
import { modelName } from 'expo-device';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import type { HostEnvironment } from './app-platform';

// A session belongs to one phone, so its token must not move to another one through a backup.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function getHostEnvironment(): HostEnvironment {
  return {
    originUrl: null,
    getClientName: () => labelSchema.safeParse(modelName).data,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    notifications: Notifications,
    subscribeToStorageChanges: () => () => undefined,
  };
}
