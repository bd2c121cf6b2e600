import type { ParamValues } from '@sdc/contracts';
import { defineChannel } from '../../realtime/event-bus';

export interface CommittedReport {
  nodeId: string;
  ownershipId: number;
  stateVersion: number;
  reportedAt: string;
  values: ParamValues;
  /** Present if `values` may be restricted. Recipients get the result of `selectReadableValues`. */
  unrestrictedValues?: ParamValues | null;
}

/** One message per commit group, with the reports of owned nodes in order of arrival. */
export const reportsCommittedChannel = defineChannel<CommittedReport[]>('reports-committed');
