import { checkMultiple, requestMultiple, type Permission } from 'react-native-permissions';

import type { PermissionStatus } from './permission';
import type { Requirement } from './phone-permission';

/** Requires all of `permissions`, which are requested together. */
export function requireRuntimePermissions(...permissions: Permission[]): Requirement {
  // A check on Android answers only "granted" or "denied". Whether the user refused, and whether
  // permanently, is known only from the result of the last request.
  let statusWithoutGrant: PermissionStatus = 'undetermined';

  return {
    async getStatus() {
      const results = Object.values(await checkMultiple(permissions));
      if (results.includes('unavailable')) return 'unsupported';
      if (results.includes('blocked')) return 'blocked';
      return results.includes('denied') ? statusWithoutGrant : 'available';
    },

    async showPrompt() {
      const results = Object.values(await requestMultiple(permissions));
      if (results.includes('blocked')) statusWithoutGrant = 'blocked';
      else statusWithoutGrant = results.includes('denied') ? 'denied' : 'undetermined';
    },

    clearCachedStatus() {
      statusWithoutGrant = 'undetermined';
    },
  };
}
