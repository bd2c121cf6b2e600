import type { NodeAccess } from '../api/nodes';
import { SERVICE_TYPES } from './standard-types';
import { hasTokenScope, type ApiTokenScope } from './token-scopes';

export type NodeAction =
  /** See the node, its devices and their history. */
  | 'read'
  /** See the primary user's address, and one's own activity and writes to services. */
  | 'audit'
  /** Write device params; run scenes. */
  | 'control'
  /** Write the node's scene service. */
  | 'storeScene'
  /** Write schedules and the time zone in which they run. */
  | 'schedule'
  /** Rename, share, transfer or remove the node; see all activity; use restricted services. */
  | 'manage'
  /** Remove the caller's own share. */
  | 'leave';

/** No API token may perform an unlisted action. */
const TOKEN_SCOPE_BY_ACTION: Partial<Record<NodeAction, ApiTokenScope>> = {
  read: 'read',
  control: 'control',
};

/** The only authorization rule for nodes. Routes, event delivery and the app's controls call it. */
export function canPerformNodeAction(
  access: NodeAccess | null,
  action: NodeAction,
  currentTimeMs: number,
): boolean {
  if (access === null) return false;
  if (access.tokenScopes && !hasTokenScope(access.tokenScopes, TOKEN_SCOPE_BY_ACTION[action])) {
    return false;
  }
  if (access.role === 'primary') return action !== 'leave';

  const { accessLevel, accessExpiresAt } = access;
  if (accessExpiresAt !== null && Date.parse(accessExpiresAt) <= currentTimeMs) return false;
  switch (action) {
    case 'read':
    case 'audit':
    case 'leave':
      return true;
    case 'control':
    case 'storeScene':
      return accessLevel === 'control';
    case 'schedule':
      // A schedule is stored on the node and would keep running after accessExpiresAt.
      return accessLevel === 'control' && accessExpiresAt === null;
    case 'manage':
      return false;
  }
}

export interface ServiceActions {
  read: NodeAction;
  write: NodeAction;
}

const ACTIONS_BY_SERVICE_TYPE = new Map<string, ServiceActions>([
  [SERVICE_TYPES.scenes, { read: 'read', write: 'storeScene' }],
  [SERVICE_TYPES.schedule, { read: 'read', write: 'schedule' }],
  [SERVICE_TYPES.time, { read: 'read', write: 'schedule' }],
]);

/**
 * Returns the actions required to read and write a service. An unlisted `serviceType` is
 * restricted to the primary user, because it may reset the node or hold a credential.
 */
export function getServiceActions(serviceType: string): ServiceActions {
  return ACTIONS_BY_SERVICE_TYPE.get(serviceType) ?? { read: 'manage', write: 'manage' };
}
