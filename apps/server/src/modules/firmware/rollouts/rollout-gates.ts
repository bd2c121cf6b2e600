import type { RolloutStopReason } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import type { NodeUpdate } from '../updates/node-update';
import type { RolloutRow } from './rollouts.repository';

/** With twice the observation time, this lets a canary recover from one interruption. */
const CANARY_RECOVERY_MS = 10 * MINUTE_MS;

export interface RolloutState {
  rollout: RolloutRow;
  /** Its canaries, running updates and counted failures. */
  updates: NodeUpdate[];
  currentTimeMs: number;
  /** The server's own downtime counts against no node. */
  uptimeMs: number;
}

/** Returns when a canary that stays connected has been observed long enough, or Infinity. */
function getObservationEndMs({ status, changedAt, node, rollout }: NodeUpdate): number {
  if (status !== 'succeeded') return Infinity;
  // A node that sleeps between reports can pass only without an observation.
  if (rollout.observationSeconds === 0) return 0;
  if (!node.isOnline) return Infinity;
  const startMs = Math.max(changedAt.getTime(), node.connectedAt?.getTime() ?? 0);
  return startMs + rollout.observationSeconds * 1000;
}

function listPendingCanaries({ rollout, updates }: RolloutState): NodeUpdate[] {
  return rollout.canariesPassedAt === null ? updates.filter(({ isCanary }) => isCanary) : [];
}

/** True if the observation is overdue, although all canaries have long been updated. */
function hasUnstableCanary(state: RolloutState): boolean {
  const { rollout, currentTimeMs, uptimeMs } = state;
  const successTimesMs = listPendingCanaries(state).flatMap(({ status, changedAt }) =>
    status === 'succeeded' ? changedAt.getTime() : [],
  );
  if (successTimesMs.length < Math.max(rollout.canaryCount, 1)) return false;
  const elapsedMs = Math.min(currentTimeMs - Math.max(...successTimesMs), uptimeMs);
  const timeoutMs = 2 * rollout.observationSeconds * 1000 + CANARY_RECOVERY_MS;
  return elapsedMs > timeoutMs && getCanaryEndMs(state) > currentTimeMs;
}

export function findStopReason(state: RolloutState): RolloutStopReason | null {
  const { rollout, updates } = state;
  const failures = updates.filter(({ isCountedFailure }) => isCountedFailure);
  if (failures.some(({ isCanary }) => isCanary)) return 'canary_failed';
  if (failures.length >= Math.max(rollout.maxFailureCount, 1)) return 'failure_limit';
  return hasUnstableCanary(state) ? 'canary_offline' : null;
}

/** Returns when the other nodes may start if nothing changes, or Infinity. */
export function getCanaryEndMs(state: RolloutState): number {
  const canaries = listPendingCanaries(state);
  if (canaries.length < state.rollout.canaryCount) return Infinity;
  return Math.max(...canaries.map(getObservationEndMs));
}

/** Returns how many more updates may start now. */
export function countFreeSlots(state: RolloutState): number {
  const { rollout, updates } = state;
  const downloads = updates.filter(
    ({ status, job }) =>
      status === 'updating' && (job?.stage === 'offered' || job?.stage === 'downloading'),
  );
  const downloadSlotCount = rollout.maxDownloadCount - downloads.length;
  if (rollout.canariesPassedAt !== null) return downloadSlotCount;
  return Math.min(downloadSlotCount, rollout.canaryCount - listPendingCanaries(state).length);
}
