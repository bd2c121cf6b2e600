import { AppState, Linking, Platform, type AppStateEvent } from 'react-native';

import type { Permission, PermissionStatus } from './permission';

/** One condition of a capability: a group of runtime permissions or a system switch. */
export interface Requirement {
  getStatus: () => Promise<PermissionStatus>;
  showPrompt?: () => Promise<unknown>;
  clearCachedStatus?: () => void;
  subscribeToChanges?: Permission['subscribeToChanges'];
}

const ANDROID_SETTINGS_ACTION_BY_STATUS: Partial<Record<PermissionStatus, string>> = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  wifiOff: 'android.settings.WIFI_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** On iOS, the app's own page is the only one with a public URL. */
export function openSettings(status: PermissionStatus): Promise<void> {
  const action = Platform.OS === 'android' ? ANDROID_SETTINGS_ACTION_BY_STATUS[status] : undefined;
  return action ? Linking.sendIntent(action) : Linking.openSettings();
}

function subscribeToForeground(listener: () => void): () => void {
  // Android's quick settings leave the app state unchanged; closing them emits only `focus`.
  const events: AppStateEvent[] = Platform.OS === 'android' ? ['change', 'focus'] : ['change'];
  const subscriptions = events.map((event) =>
    AppState.addEventListener(event, () => {
      if (AppState.currentState === 'active') listener();
    }),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The status is that of the first unmet requirement; later ones are neither read nor prompted. */
export function createPhonePermission(requirements: Requirement[]): Permission {
  return {
    async getStatus() {
      for (const requirement of requirements) {
        const status = await requirement.getStatus();
        if (status !== 'available') return status;
      }
      return 'available';
    },

    async requestAccess() {
      for (const requirement of requirements) {
        await requirement.showPrompt?.();
        const status = await requirement.getStatus();
        if (status !== 'available') return status;
      }
      return 'available';
    },

    openSettings(status) {
      // "Ask every time" lifts a block without granting access.
      requirements.forEach((requirement) => requirement.clearCachedStatus?.());
      return openSettings(status);
    },

    subscribeToChanges(listener) {
      const unsubscribeFunctions = [
        subscribeToForeground(listener),
        ...requirements.map((requirement) => requirement.subscribeToChanges?.(listener)),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
