import {
  createUtcOffsetGetter,
  type UpdateProgress,
  type UpdateTimeWindow,
  type UpdateWaitReason,
} from '@sdc/contracts';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../../platform/clock';
import type { UpdateJob } from '../../../platform/database/tables/firmware-tables';
import type { ImageRow } from '../images/images.repository';
import type { RolloutRow } from '../rollouts/rollouts.repository';
import type { TargetNode } from './target-nodes';
import { describeReason, isPermanentReason } from './update-reasons';
import type { UpdateColumns, UpdateRow } from './updates.repository';

/** One node's part of a rollout. */
export interface NodeUpdate extends UpdateRow {
  rollout: RolloutRow;
  image: ImageRow;
  node: TargetNode;
}

export type StartedUpdate = NodeUpdate & { job: UpdateJob };
export type UpdateChange = Partial<Omit<UpdateColumns, 'id' | 'rolloutId' | 'nodeId'>>;

/** The next offer belongs to a new job, with a new download URL. */
export const RETRY_CHANGE: UpdateChange = {
  status: 'waiting',
  reason: null,
  isCanary: false,
  isCountedFailure: false,
  job: null,
  startedAt: null,
};

/** Creating a getter takes longer than describing a node. */
const utcOffsetGetters = new LRUCache<string, (timeMs: number) => number>({
  max: 20,
  memoMethod: (timeZone) => createUtcOffsetGetter(timeZone),
});

export function isStarted(update: NodeUpdate): update is StartedUpdate {
  return update.job !== null;
}

export function hasFinishedDownload({ stage }: UpdateJob): boolean {
  return stage === 'restarting' || stage === 'verifying';
}

export function isApproved({ approvedOwnershipId, node }: NodeUpdate): boolean {
  return approvedOwnershipId !== null && approvedOwnershipId === node.ownershipId;
}

export function canRetryUpdate({ status, reason, image, isSuperseded }: NodeUpdate): boolean {
  const isUnsuccessful = status === 'failed' || status === 'cancelled';
  return isUnsuccessful && !isPermanentReason(reason) && !image.isDeleted && !isSuperseded;
}

export function isInTimeWindow(timeWindow: UpdateTimeWindow | null, timeMs: number): boolean {
  if (timeWindow === null) return true;
  const { startTime, endTime, timeZone } = timeWindow;
  const localTimeMs = timeMs + utcOffsetGetters.memo(timeZone)(timeMs) * MINUTE_MS;
  const time = new Date(localTimeMs).toISOString().slice('YYYY-MM-DDT'.length, -':ss.sssZ'.length);
  return startTime < endTime
    ? time >= startTime && time < endTime
    : time >= startTime || time < endTime;
}

/** Returns what keeps a waiting update from starting, other than the updates of other nodes. */
export function findStartObstacle(update: NodeUpdate, timeMs: number): UpdateWaitReason | null {
  const { node, rollout } = update;
  if (rollout.requiresApproval && !isApproved(update)) return 'approval_required';
  if (node.updatingImageId !== null) return 'other_update_running';
  if (!node.isOnline) return 'node_offline';
  if (!isInTimeWindow(rollout.timeWindow, timeMs)) return 'outside_time_window';
  return node.hasPendingRevert ? 'revert_pending' : null;
}

export function describeProgress(update: NodeUpdate, timeMs: number): UpdateProgress {
  const { nodeId, status, job, image, node, rollout } = update;
  const queueReason = rollout.canariesPassedAt === null ? 'canaries_pending' : 'queued';
  const reason =
    status === 'waiting' ? (findStartObstacle(update, timeMs) ?? queueReason) : update.reason;
  const runningJob = status === 'updating' ? job : null;
  const step = runningJob && (hasFinishedDownload(runningJob) ? 'restarting' : 'downloading');
  const sentFraction = (job?.sentByteCount ?? 0) / image.size;
  return {
    nodeId,
    status,
    ...describeReason(reason),
    step,
    downloadPercent: step === 'downloading' ? Math.floor(100 * sentFraction) : null,
    nodeMessage: status === 'failed' ? (job?.nodeMessage ?? null) : null,
    canRetry: canRetryUpdate(update),
    previousVersion: job?.previousVersion ?? node.config.fwVersion,
    startedAt: update.startedAt?.toISOString() ?? null,
    changedAt: update.changedAt.toISOString(),
  };
}
