/**
 * Whether a capability can be used now and, if not, what has to change first.
 *
 * - `undetermined`, `denied`: `requestAccess` shows the system prompt (for `denied`, again).
 * - `blocked`: the prompt no longer appears; only the settings can grant access.
 * - `bluetoothOff`, `wifiOff`, `locationOff`, `preciseLocationOff`: that system switch is off.
 * - `unsupported`: this browser or hardware lacks the capability.
 * - `insecureOrigin`: the browser offers the capability only on HTTPS or localhost.
 */
export type PermissionStatus =
  | 'available'
  | 'undetermined'
  | 'denied'
  | 'blocked'
  | 'bluetoothOff'
  | 'wifiOff'
  | 'locationOff'
  | 'preciseLocationOff'
  | 'unsupported'
  | 'insecureOrigin';

/** Access to one capability: all of its runtime permissions and system switches. */
export interface Permission {
  /** Never shows a prompt. */
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the outstanding system prompts and returns the resulting status. */
  requestAccess: () => Promise<PermissionStatus>;
  /** Opens the settings page that resolves `status`. Null in a browser, which cannot open one. */
  openSettings: ((status: PermissionStatus) => Promise<void>) | null;
  /** Calls `listener` whenever the status may have changed. Returns the unsubscribe function. */
  subscribeToChanges: (listener: () => void) => () => void;
}

/** What the transports of a `DeviceConnector` require; the two are replaced together. */
export interface TransportPermissions {
  ble: Permission;
  softap: Permission;
  /** Opens the system's Wi-Fi list, to join a hotspot. Null where no API does that (iOS, web). */
  openWifiSettings: (() => Promise<void>) | null;
}

/** A capability whose status neither a prompt nor a setting can change. */
export function createFixedPermission(status: PermissionStatus): Permission {
  return {
    getStatus: () => Promise.resolve(status),
    requestAccess: () => Promise.resolve(status),
    openSettings: null,
    subscribeToChanges: () => () => undefined,
  };
}
