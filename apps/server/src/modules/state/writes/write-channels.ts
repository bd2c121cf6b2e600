import type { ActorSource, ParamValue, ParamWrite } from '@sdc/contracts';
import { defineChannel } from '../../../platform/events/event-bus';

export interface SettledWrite {
  ownershipId: number | null;
  write: ParamWrite;
}

/** How the node confirms a write. */
export interface WriteConfirmation {
  /** Key of the written param. */
  paramKey: number;
  /** True if the node may not report the written param, as after a trigger. */
  isAppliedOnDelivery: boolean;
  /** Keys of the params that the node reports as a result, such as those of an activated scene. */
  resultParamKeys: number[];
}

export interface RequestedWrite {
  /** The server process that holds the node's connection. */
  processId: number;
  /** Null for a revert that is sent to a removed node. */
  ownershipId: number | null;
  write: ParamWrite;
  source?: ActorSource;
  confirmation: WriteConfirmation;
  /** Replaces `write.value` in the activity entry. */
  activityValue?: ParamValue;
}

/** One message per write group. */
export const writesRequestedChannel = defineChannel<RequestedWrite[]>('writes-requested');

/** Follows the report that settled the writes, if there is one. */
export const writesSettledChannel = defineChannel<SettledWrite[]>('writes-settled');
