import { randomBytes } from 'node:crypto';
import type { UpdateEndReason } from '@sdc/contracts';
import { DAY_MS, MINUTE_MS } from '../../../platform/clock';
import type { UpdateJob } from '../../../platform/database/tables/firmware-tables';
import {
  hasFinishedDownload,
  type NodeUpdate,
  type StartedUpdate,
  type UpdateChange,
} from './node-update';
import type { FailureSignal, UpdateSignal } from './update-signals';
import type { UpdateRow } from './updates.repository';

/** 12 characters. With a longer id, the firmware truncates some statuses to invalid JSON. */
const JOB_ID_BYTE_COUNT = 6;
const MAX_OFFER_COUNT = 3;
const TIMEOUT_MS_BY_STAGE: Record<UpdateJob['stage'], number> = {
  offered: MINUTE_MS,
  delayed: DAY_MS,
  downloading: 3 * MINUTE_MS,
  // Covers a rollback: 10 s until the reboot, 90 s without a connection, and another boot.
  restarting: 10 * MINUTE_MS,
  verifying: 2 * MINUTE_MS,
};
export const MIN_TIMEOUT_MS = Math.min(...Object.values(TIMEOUT_MS_BY_STAGE));
/** The result was unknown when the update ended, so a later signal may correct it. */
const PROVISIONAL_REASONS = new Set<UpdateEndReason | null>([
  'not_restarted',
  'not_returned',
  'result_unconfirmed',
]);
const NETWORK_REASONS = new Set<UpdateEndReason>(['download_interrupted', 'download_unreachable']);
const SUCCESS: UpdateChange = { status: 'succeeded', reason: null, isCountedFailure: false };

export function buildStartChange(
  update: NodeUpdate,
  mode: UpdateJob['mode'],
  currentTime: Date,
): UpdateChange {
  const { job, node, rollout, startedAt } = update;
  return {
    status: 'updating',
    isCanary: rollout.canariesPassedAt === null,
    startedAt: startedAt ?? currentTime,
    job: {
      id: job?.id ?? randomBytes(JOB_ID_BYTE_COUNT).toString('hex'),
      mode,
      stage: 'offered',
      offerCount: (job?.offerCount ?? 0) + 1,
      connectedAtMs: node.connectedAt?.getTime() ?? null,
      sentByteCount: 0,
      confirmation: 'none',
      nodeMessage: null,
      previousVersion: node.config.fwVersion,
    },
  };
}

function changeJob({ job }: StartedUpdate, fields: Partial<UpdateJob>): UpdateChange {
  return { job: { ...job, ...fields } };
}

function failUpdate(reason: UpdateEndReason): UpdateChange {
  // Such a node cannot take any image, so it says nothing about this one.
  return reason === 'mqtt_download_required'
    ? { status: 'failed', reason, isCanary: false }
    : { status: 'failed', reason, isCountedFailure: true };
}

/** Only for a node that is known to run its former firmware and to have no reboot pending. */
function requeueUpdate(update: StartedUpdate, reason: UpdateEndReason): UpdateChange {
  const { job, rollout, isSuperseded } = update;
  const canRepeat =
    job.offerCount < MAX_OFFER_COUNT && rollout.status === 'running' && !isSuperseded;
  return canRepeat ? { status: 'waiting', isCanary: false } : failUpdate(reason);
}

function mayHaveImage({ job, image }: StartedUpdate): boolean {
  return job.confirmation !== 'none' || job.sentByteCount >= image.size;
}

/** An application can report another version than that of its image. */
function hasNewVersion(update: StartedUpdate): boolean {
  const { job, image, node } = update;
  const { fwVersion } = node.config;
  return fwVersion !== job.previousVersion && (fwVersion === image.version || mayHaveImage(update));
}

/** Decides for a node that has restarted and will report no result. */
function inferResult(update: StartedUpdate): UpdateChange {
  const { job, image } = update;
  if (hasNewVersion(update)) return SUCCESS;
  // In params mode, the boot report would have held the success.
  if (image.isArduino && job.mode === 'topics') return failUpdate('result_unconfirmed');
  return job.confirmation === 'none'
    ? requeueUpdate(update, 'download_interrupted')
    : failUpdate('rolled_back');
}

function handleBoot(update: StartedUpdate): UpdateChange {
  const isNewVersion = hasNewVersion(update);
  if (update.job.confirmation === 'success' || (isNewVersion && update.node.mode)) return SUCCESS;
  return isNewVersion || mayHaveImage(update)
    ? changeJob(update, { stage: 'verifying' })
    : requeueUpdate(update, 'download_interrupted');
}

function handleFailure(update: StartedUpdate, signal: FailureSignal): UpdateChange {
  const { job, node } = update;
  const { reason, message, isFinal } = signal;
  const jobChange = changeJob(update, { nodeMessage: message, sentByteCount: 0 });
  if (!isFinal) return jobChange;
  // The attempts follow each other at once, so any outage of server or network uses them all.
  const hasReconnected = node.connectedAt?.getTime() !== job.connectedAtMs;
  const isOutage = hasReconnected && NETWORK_REASONS.has(reason);
  return { ...jobChange, ...(isOutage ? requeueUpdate(update, reason) : failUpdate(reason)) };
}

function advanceUpdate(update: StartedUpdate, signal: UpdateSignal): UpdateChange | null {
  const { stage, offerCount } = update.job;
  const isDownloadOpen = !hasFinishedDownload(update.job);
  switch (signal.type) {
    case 'progress':
      return isDownloadOpen ? changeJob(update, { stage: 'downloading' }) : null;
    case 'delay':
      return isDownloadOpen ? changeJob(update, { stage: 'delayed' }) : null;
    case 'download': {
      const { sentByteCount } = signal;
      return isDownloadOpen ? changeJob(update, { stage: 'downloading', sentByteCount }) : null;
    }
    case 'installation': {
      const fields = { stage: 'restarting', confirmation: 'installed', nodeMessage: null } as const;
      return isDownloadOpen ? changeJob(update, fields) : null;
    }
    case 'success':
      // Without rollback support the former firmware sends it, and otherwise it precedes the config.
      return stage === 'verifying'
        ? SUCCESS
        : changeJob(update, { stage: 'restarting', confirmation: 'success', nodeMessage: null });
    case 'failure':
      return handleFailure(update, signal);
    case 'boot':
      return handleBoot(update);
    case 'subscription':
      return stage === 'verifying' && hasNewVersion(update) ? SUCCESS : null;
    case 'idle':
      if (stage === 'verifying') return inferResult(update);
      // In a later stage, the fetch that follows each boot has crossed the offer.
      if (stage !== 'offered' && stage !== 'delayed') return null;
      return offerCount < MAX_OFFER_COUNT
        ? changeJob(update, { stage: 'offered', offerCount: offerCount + 1 })
        : null;
  }
}

export function isAffectedBySignal({ status, reason, job }: UpdateRow, signal: UpdateSignal) {
  if (signal.jobId !== undefined && signal.jobId !== job?.id) return false;
  if (status !== 'succeeded') return status === 'updating' || PROVISIONAL_REASONS.has(reason);
  // The firmware's own diagnostics can fail after it has connected.
  return signal.type === 'failure' && signal.reason === 'rolled_back' && signal.jobId !== undefined;
}

/** Returns what `signal` changes about `update`, or null. An update that has ended stays ended. */
export function applySignal(update: StartedUpdate, signal: UpdateSignal): UpdateChange | null {
  if (!isAffectedBySignal(update, signal)) return null;
  const change = advanceUpdate(update, signal);
  const isReopening = update.status !== 'updating' && change?.status === 'waiting';
  return isReopening ? failUpdate('download_interrupted') : change;
}

/** Returns the change for a running update that has had no signal for `silenceMs`, or null. */
export function applyTimeout(update: StartedUpdate, silenceMs: number): UpdateChange | null {
  const { job, image, node } = update;
  // The statuses that follow the last byte may be lost.
  const stage = job.stage === 'downloading' && mayHaveImage(update) ? 'restarting' : job.stage;
  if (silenceMs < TIMEOUT_MS_BY_STAGE[stage]) return null;
  switch (stage) {
    case 'offered':
    case 'delayed':
      return requeueUpdate(update, 'no_response');
    case 'downloading':
      return requeueUpdate(update, 'download_interrupted');
    case 'restarting':
      if (!node.isOnline) return failUpdate('not_returned');
      if (job.confirmation !== 'none') return failUpdate('not_restarted');
      return image.isArduino
        ? failUpdate('result_unconfirmed')
        : requeueUpdate(update, 'download_interrupted');
    case 'verifying':
      if (!node.isOnline) return failUpdate('not_returned');
      return hasNewVersion(update) && !node.mode
        ? failUpdate('image_lacks_updates')
        : inferResult(update);
  }
}
