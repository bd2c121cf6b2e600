import type { UpdateEndReason } from '@sdc/contracts';
import type { UpdateJob } from '../../../platform/database/tables/firmware-tables';
import { defineChannel } from '../../../platform/events/event-bus';

export interface FailureSignal {
  type: 'failure';
  reason: UpdateEndReason;
  message: string;
  /** False if the firmware makes another attempt by itself. */
  isFinal: boolean;
}

/** Something that a node did, in either mode. Without `jobId`, it concerns the node's latest job. */
export type UpdateSignal = { jobId?: string } & (
  | {
      type:
        | 'subscription'
        /** The node has restarted, and its config is stored. */
        | 'boot'
        /** The node has no update in progress and no result to report. */
        | 'idle'
        | 'progress'
        | 'delay'
        /** The node has verified the image and is about to restart. */
        | 'installation'
        | 'success';
    }
  | { type: 'download'; sentByteCount: number }
  | FailureSignal
);

export interface UpdateOffer extends Pick<UpdateJob, 'mode'> {
  nodeId: string;
  jobId: string;
  url: string;
  version: string;
  size: number;
  md5: string;
}

/** An offer that the bus loses is repeated after its timeout. */
export const updatesOfferedChannel = defineChannel<UpdateOffer[]>('updates-offered');
