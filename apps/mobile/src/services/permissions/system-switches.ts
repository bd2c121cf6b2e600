import NetInfo from '@react-native-community/netinfo';
import { hasServicesEnabledAsync } from 'expo-location';
import BleManager, { type BleState } from 'react-native-ble-manager';
import { checkLocationAccuracy } from 'react-native-permissions';

import type { PermissionStatus } from './permission';
import type { Requirement } from './phone-permission';

const STATUS_BY_BLUETOOTH_STATE: Record<`${BleState}`, PermissionStatus> = {
  on: 'available',
  // On iOS these two are transient: an update follows, and a scan waits for it.
  unknown: 'available',
  resetting: 'available',
  off: 'bluetoothOff',
  turning_on: 'bluetoothOff',
  turning_off: 'bluetoothOff',
  unauthorized: 'blocked',
  unsupported: 'unsupported',
};

/** List it after the Bluetooth permission: on iOS, starting the manager shows the prompt. */
export function requireBluetoothOn(): Requirement {
  let adapterAvailability: Promise<boolean> | undefined;

  return {
    async getStatus() {
      // `start` may be called only once, and rejects on hardware without an adapter.
      adapterAvailability ??= BleManager.start({ showAlert: false }).then(
        () => true,
        () => false,
      );
      if (!(await adapterAvailability)) return 'unsupported';
      return STATUS_BY_BLUETOOTH_STATE[await BleManager.checkState()];
    },

    subscribeToChanges(listener) {
      // `checkState` emits this event too, so a listener that reads the status would loop.
      let previousState: BleState | undefined;
      const subscription = BleManager.onDidUpdateState(({ state }) => {
        if (state === previousState) return;
        previousState = state;
        listener();
      });
      return () => subscription.remove();
    },
  };
}

export function requireLocationOn(): Requirement {
  return {
    getStatus: async () => ((await hasServicesEnabledAsync()) ? 'available' : 'locationOff'),
  };
}

/** iOS only: with the approximate location, it hides the SSID of a joined hotspot. */
export function requirePreciseLocation(): Requirement {
  return {
    getStatus: async () =>
      (await checkLocationAccuracy()) === 'full' ? 'available' : 'preciseLocationOff',
  };
}

/** Android only: iOS does not expose the state of the Wi-Fi switch. */
export function requireWifiOn(): Requirement {
  return {
    getStatus: async () => ((await NetInfo.fetch('wifi')).isWifiEnabled ? 'available' : 'wifiOff'),
    subscribeToChanges: (listener) => NetInfo.addEventListener(listener),
  };
}
