import type { SetupSettings, ShareTerms } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import { DomainEvent } from '../../platform/events/domain-event';
import { defineChannel } from '../../platform/events/event-bus';
import type { NodeConfig } from './configs/node-config';
import type { Ownership } from './ownerships/ownerships.repository';

interface NodesChangedMessage {
  nodeIds: string[];
  /** Users whose access to one of the nodes began, changed or ended. */
  userIds: string[];
}

/** Announces every committed change of a node other than a report. */
export const nodesChangedChannel = defineChannel<NodesChangedMessage>('nodes-changed');

export interface NodeChangeScope extends TransactionScope {
  /** `nodeIds` must be locked. `userIds` are the users whose access began, changed or ended. */
  markNodesChanged(nodeIds: string[], userIds?: string[]): void;
}

export interface StartedOwnership extends Ownership {
  userId: string;
  /** The time of the reset that had ended this ownership. Null for a new one. */
  resetAt: Date | null;
}

/** `removal` includes a release by the operator and the deletion of the account. */
export type OwnershipEndReason = 'removal' | 'reset' | 'transfer';

export interface AssociationConflict {
  nodeId: string;
  primaryUserId: string;
}

/** `userId` and `email` are those of the secondary user. */
export interface ShareReference extends Ownership {
  userId: string;
  email: string;
}

export interface ShareUpdate extends ShareReference {
  previousTerms: ShareTerms;
  terms: ShareTerms;
}

export interface ShareRemoval {
  reason: 'left' | 'removed' | 'expired';
  actorUserId: string | null;
}

export type NodeEvents = ReturnType<typeof createNodeEvents>;

export function createNodeEvents() {
  return {
    /** Ends each transaction that `nodesChangedChannel` announces. */
    nodesChanged: new DomainEvent<[TransactionScope, nodeIds: string[]]>(),
    ownershipStarted: new DomainEvent<[TransactionScope, StartedOwnership]>(),
    /** Follows `ownershipStarted` and each transfer. */
    nodesAcquired: new DomainEvent<[NodeChangeScope, Ownership[], primaryUserId: string]>(),
    /** The ownerships are still current while the handlers run. A transfer has `nextUserId`. */
    ownershipsEnding: new DomainEvent<
      [TransactionScope, Ownership[], OwnershipEndReason, nextUserId?: string]
    >(),
    /** Follows `ownershipsEnding`, except at a transfer. Also the reset of a node without an owner. */
    nodesReleased: new DomainEvent<[TransactionScope, nodeIds: string[]]>(),
    /** For rows without a foreign key to the ownership. */
    ownershipDeleted: new DomainEvent<[TransactionScope, ownershipId: number]>(),
    /** A user with access to the board was refused because it has an owner. */
    associationRefused: new DomainEvent<[TransactionScope, AssociationConflict]>(),
    /** Follows an association with settings, whose name and room are already stored. */
    setupSettingsAccepted: new DomainEvent<[TransactionScope, nodeId: string, SetupSettings]>(),
    configReplaced: new DomainEvent<[TransactionScope, nodeId: string, NodeConfig]>(),
    /** The shares belong to one user, and have had the same change. */
    sharesUpdated: new DomainEvent<[TransactionScope, ShareUpdate[], actorUserId: string]>(),
    sharesRemoved: new DomainEvent<[TransactionScope, ShareReference[], ShareRemoval]>(),
  };
}
