import type { Permission, PermissionStatus } from './permission';

/** A capability whose status neither a prompt nor a setting can change. */
export function createFixedPermission(status: PermissionStatus): Permission {
  return {
    getStatus: () => Promise.resolve(status),
    requestAccess: () => Promise.resolve(status),
    openSettings: null,
    subscribeToChanges: () => () => undefined,
  };
}
