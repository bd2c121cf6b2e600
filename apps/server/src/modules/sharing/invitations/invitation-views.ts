import type { Invitation } from '@sdc/contracts';
import type { Ownership } from '../../nodes';
import type { StoredInvitation } from './invitations.repository';

/** Returns what the inviter and the holder of the link both see. */
export function formatOffer(invitation: StoredInvitation) {
  return {
    includesAllNodes: invitation.nodeIds === null,
    accessLevel: invitation.accessLevel,
    accessExpiresAt: invitation.accessExpiresAt?.toISOString() ?? null,
    email: invitation.email,
    expiresAt: invitation.expiresAt.toISOString(),
  };
}

export function formatInvitation(
  invitation: StoredInvitation,
  signupMethod: Invitation['signupMethod'],
): Invitation {
  const { id, nodeIds, excludedNodeIds, label, createdAt } = invitation;
  return {
    id,
    nodeIds: nodeIds ?? undefined,
    excludedNodeIds,
    label,
    createdAt: createdAt.toISOString(),
    signupMethod,
    ...formatOffer(invitation),
  };
}

/** Keeps those of the inviter's `ownerships` that `invitation` covers. */
export function selectOfferedOwnerships(invitation: StoredInvitation, ownerships: Ownership[]) {
  const includedIds = invitation.nodeIds && new Set(invitation.nodeIds);
  const excludedIds = new Set(invitation.excludedNodeIds);
  return ownerships.filter(({ nodeId }) => includedIds?.has(nodeId) ?? !excludedIds.has(nodeId));
}
