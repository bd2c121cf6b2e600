import { osName } from 'expo-device';
import { t } from '../../i18n';
import type { HostEnvironment } from './app-platform';

export function getHostEnvironment(): HostEnvironment {
  return {
    originUrl: window.location.origin,
    // expo-device parses the user agent at its first use, which would delay the first screen.
    getClientName: () => (osName ? t('common.browserOnSystem', { osName }) : t('common.browser')),
    secureStorage: null,
    notifications: null,
    subscribeToStorageChanges(listener) {
      const handleChange = (event: StorageEvent) => listener(event.key);
      window.addEventListener('storage', handleChange);
      return () => window.removeEventListener('storage', handleChange);
    },
  };
}
