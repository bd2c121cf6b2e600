import {
  createFixedPermission,
  type Permission,
  type PermissionStatus,
  type TransportPermissions,
} from './permission';

export function createTransportPermissions(): TransportPermissions {
  return {
    ble: createBluetoothPermission(),
    // A board's hotspot serves plain HTTP without CORS headers, so a page cannot read its replies.
    softap: createFixedPermission('unsupported'),
    openWifiSettings: null,
  };
}

/** The browser's device chooser is the prompt, and itself explains an adapter that is off. */
function createBluetoothPermission(): Permission {
  // An insecure origin hides `navigator.bluetooth` also in a browser that implements it.
  if (!globalThis.isSecureContext) return createFixedPermission('insecureOrigin');
  if (!('bluetooth' in navigator)) return createFixedPermission('unsupported');

  return {
    getStatus: getAdapterStatus,
    requestAccess: getAdapterStatus,
    openSettings: null,
    subscribeToChanges(listener) {
      globalThis.addEventListener('focus', listener);
      return () => globalThis.removeEventListener('focus', listener);
    },
  };
}

async function getAdapterStatus(): Promise<PermissionStatus> {
  return (await navigator.bluetooth.getAvailability()) ? 'available' : 'unsupported';
}
