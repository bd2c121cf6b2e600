import type { ParamValues } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import { DomainEvent } from '../../platform/events/domain-event';
import { defineChannel } from '../../platform/events/event-bus';
import type { PresenceTransition } from '../nodes';
import type { RequestedWrite } from './writes/write-channels';

export interface CommittedReport {
  nodeId: string;
  ownershipId: number;
  stateVersion: number;
  reportedAt: string;
  values: ParamValues;
  /** Present if `values` may be restricted. Only the primary user may see `values` then. */
  unrestrictedValues?: ParamValues | null;
}

/** One message per commit group, with the reports of owned nodes in order of arrival. */
export const reportsCommittedChannel = defineChannel<CommittedReport[]>('reports-committed');

/** Any connection of these nodes to another server process is obsolete. */
export const nodesConnectedChannel = defineChannel<{ processId: number; nodeIds: string[] }>(
  'nodes-connected',
);

export type StateEvents = ReturnType<typeof createStateEvents>;

export function createStateEvents() {
  return {
    /** Precedes the first report of each node's new connection to this process. */
    nodesConnected: new DomainEvent<[TransactionScope, nodeIds: string[]]>(),
    presenceChanged: new DomainEvent<[TransactionScope, PresenceTransition[]]>(),
    /** Follows the commit that marks writes as delivered, in the process that sent them. */
    writesDelivered: new DomainEvent<[RequestedWrite[]]>(),
    /** Writes that need no report have reached their nodes. Reports carry the other ones. */
    writesAppliedOnDelivery: new DomainEvent<
      [TransactionScope, (RequestedWrite & { ownershipId: number })[]]
    >(),
  };
}
