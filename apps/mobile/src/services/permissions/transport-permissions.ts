import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

import type { TransportPermissions } from './permission';
import { createPhonePermission, openSettings } from './phone-permission';
import { requireRuntimePermissions } from './runtime-permissions';
import {
  requireBluetoothOn,
  requireLocationOn,
  requirePreciseLocation,
  requireWifiOn,
} from './system-switches';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

export function createTransportPermissions(): TransportPermissions {
  return Platform.OS === 'android'
    ? createAndroidPermissions(Platform.Version)
    : createIosPermissions();
}

function createAndroidPermissions(apiLevel: number): TransportPermissions {
  const { ANDROID } = PERMISSIONS;
  const locationRequirements = [
    // From Android 12, a request for fine location without coarse location is ignored.
    requireRuntimePermissions(ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION),
    requireLocationOn(),
  ];
  const scanRequirements =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [requireRuntimePermissions(ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT)]
      : locationRequirements;
  const nearbyWifiRequirements =
    apiLevel >= ANDROID_13_API_LEVEL
      ? [requireRuntimePermissions(ANDROID.NEARBY_WIFI_DEVICES)]
      : [];

  return {
    ble: createPhonePermission([...scanRequirements, requireBluetoothOn()]),
    softap: createPhonePermission([
      ...locationRequirements,
      ...nearbyWifiRequirements,
      requireWifiOn(),
    ]),
    openWifiSettings: () => openSettings('wifiOff'),
  };
}

function createIosPermissions(): TransportPermissions {
  const { IOS } = PERMISSIONS;
  return {
    ble: createPhonePermission([requireRuntimePermissions(IOS.BLUETOOTH), requireBluetoothOn()]),
    // The switch comes first, because the permission reads as blocked while it is off. Local
    // network access has no API: iOS prompts at the first request, and a refusal fails `connect`.
    softap: createPhonePermission([
      requireLocationOn(),
      requireRuntimePermissions(IOS.LOCATION_WHEN_IN_USE),
      requirePreciseLocation(),
    ]),
    openWifiSettings: null,
  };
}
