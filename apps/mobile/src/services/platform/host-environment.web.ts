import { osName } from 'expo-device';
import type { HostEnvironment } from './app-platform';

export function getHostEnvironment(): HostEnvironment {
  return {
    originUrl: window.location.origin,
    clientName: osName ? `Browser on ${osName}` : 'Browser',
    secureStorage: null,
    subscribeToStorageChanges(listener) {
      const handleChange = (event: StorageEvent) => listener(event.key);
      window.addEventListener('storage', handleChange);
      return () => window.removeEventListener('storage', handleChange);
    },
  };
}
