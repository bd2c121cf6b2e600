import type { NodeAccess } from '../api/nodes';
import { SERVICE_TYPES } from './standard-types';

export type NodeAction =
  /** See the node, its devices, their history and the user's own activity. */
  | 'read'
  /** Write device params; run and edit scenes. */
  | 'control'
  /** Write schedules and the time zone in which they run. */
  | 'schedule'
  /** Rename, share, transfer or remove the node; see all activity; use restricted services. */
  | 'manage'
  /** Give up a share. */
  | 'leave';

/** The only authorization rule for nodes. Routes, event delivery and the app's controls call it. */
export function canPerformNodeAction(
  access: NodeAccess | null,
  action: NodeAction,
  currentTimeMs: number,
): boolean {
  if (access === null) return false;
  if (access.role === 'primary') return action !== 'leave';

  const { accessLevel, accessExpiresAt } = access;
  if (accessExpiresAt !== null && Date.parse(accessExpiresAt) <= currentTimeMs) return false;
  switch (action) {
    case 'read':
    case 'leave':
      return true;
    case 'control':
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
  [SERVICE_TYPES.scenes, { read: 'read', write: 'control' }],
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
