import {
  areParamValuesEqual,
  evaluateComparison,
  type Comparison,
  type Revert,
  type RevertCause,
  type WriteAction,
} from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { getNextLocalTime } from './calendar';
import {
  addWrite,
  checkDueTime,
  DELIVERY_CHECK_INTERVAL_MS,
  PUBLISH_INTERVAL_MS,
  setProgress,
  type Evaluation,
  type RuleInput,
} from './evaluation';
import { addTimer, isTimerRunning, removeTimer } from './revert-timers';
import { isUnfinished, type ActiveRun, type NodeWrite, type PendingRevert } from './rule-state';
import {
  getNode,
  getReading,
  hasAccess,
  normalizeAssignment,
  type RuleContext,
} from './rule-context';
import { listReportedValues } from './triggers';

const MAX_SENSOR_OFFLINE_MS = MINUTE_MS;
const MAX_UNREPORTED_DELAY_MS = MINUTE_MS;

/** `endTime` counts from `writeDueAtMs`, so that a write which has waited past it gets no day more. */
export function getRevertTimeMs(
  { timeoutSeconds = 0, endTime }: Revert,
  { timeZone, writeDueAtMs, timeMs }: { timeZone: string; writeDueAtMs: number; timeMs: number },
): number {
  if (endTime === undefined) return timeMs + timeoutSeconds * 1000;
  return getNextLocalTime({ time: endTime }, timeZone, writeDueAtMs);
}

export function checkStopCondition(context: RuleContext, stopCondition: Comparison | undefined) {
  if (stopCondition === undefined) return null;
  const { isOnline, presenceChangedAtMs } = getNode(context, stopCondition.nodeId);
  const outcome = evaluateComparison(stopCondition, getReading(context, stopCondition).value);
  // The difference is negative after the clock was set back.
  const offlineMs = isOnline ? 0 : Math.abs(context.timeMs - presenceChangedAtMs);
  if (outcome === null || offlineMs >= MAX_SENSOR_OFFLINE_MS) return 'sensor_unavailable';
  return outcome ? 'stop_condition_met' : null;
}

/** Stores the revert of `write`, in place of that of an earlier attempt. */
export function scheduleRevert(
  evaluation: Evaluation,
  run: ActiveRun,
  { actionIndex }: NodeWrite,
  { action, dueAtMs }: { action: Required<WriteAction>; dueAtMs: number },
): void {
  const { context } = evaluation;
  const previous = run.reverts.find((revert) => revert.actionIndex === actionIndex);
  const revert: PendingRevert = {
    actionIndex,
    action,
    dueAtMs,
    primaryUserId: getNode(context, action.nodeId).primaryUserId,
    timerId: previous && isUnfinished(previous) ? previous.timerId : undefined,
    hasNodeTimer: false,
    cause: null,
    status: 'waiting',
    reason: null,
    updatedAtMs: context.timeMs,
  };
  const assignment = normalizeAssignment(context, { ...action, value: action.revert.value });
  if (assignment) addTimer(evaluation, revert, assignment);
  run.reverts = [...run.reverts.filter((entry) => entry !== previous), revert];
}

function findCause(
  evaluation: Evaluation,
  { action, dueAtMs }: PendingRevert,
  inputs: RuleInput[],
): RevertCause | null {
  const { context } = evaluation;
  const { stopCondition } = action.revert;
  if (!hasAccess(context, action.nodeId, 'control')) return 'access_ended';
  const accessExpiresAt = getNode(context, action.nodeId).access?.accessExpiresAt;
  if (accessExpiresAt) checkDueTime(evaluation, Date.parse(accessExpiresAt));
  if (stopCondition) {
    for (const { value } of listReportedValues(context, stopCondition, inputs)) {
      const outcome = evaluateComparison(stopCondition, value);
      if (outcome !== false) return outcome ? 'stop_condition_met' : 'sensor_unavailable';
    }
    const sensor = getNode(context, stopCondition.nodeId);
    if (!sensor.isOnline)
      checkDueTime(evaluation, sensor.presenceChangedAtMs + MAX_SENSOR_OFFLINE_MS);
  }
  const isDue = checkDueTime(evaluation, dueAtMs);
  return checkStopCondition(context, stopCondition) ?? (isDue ? 'time_reached' : null);
}

/** A write that the node answered with the rule's own value has changed nothing. */
function isOverridden(
  context: RuleContext,
  { status, writeId = '', assignments }: NodeWrite,
): boolean {
  const overrideStatus = context.writesById.get(writeId)?.overrideStatus;
  if (status !== 'succeeded' || !overrideStatus) return false;
  const isUnchanged = assignments.every((assignment) =>
    areParamValuesEqual(assignment.value, getReading(context, assignment).value),
  );
  return overrideStatus !== 'applied' || !isUnchanged;
}

function sendRevert(evaluation: Evaluation, revert: PendingRevert, { isActivity = true }): void {
  const { context, effects } = evaluation;
  const { action, isCancelled } = revert;
  const assignment = normalizeAssignment(context, { ...action, value: action.revert.value });
  if (isCancelled) {
    revert.writeId = removeTimer(evaluation, revert);
    if (revert.writeId === undefined) {
      setProgress(evaluation, revert, 'skipped', 'superseded');
      return;
    }
  } else {
    revert.writeId = assignment && addWrite(evaluation, { ...assignment, isActivity });
    removeTimer(evaluation, revert);
    if (revert.writeId === undefined) {
      effects.notices.push({ type: 'writeFailure', target: action, reason: 'param_missing' });
      {
        setProgress(evaluation, revert, 'failed', 'param_missing');
        return;
      }
    }
  }
  revert.sentAtMs = context.timeMs;
  setProgress(evaluation, revert, 'running');
  checkDueTime(evaluation, context.timeMs + DELIVERY_CHECK_INTERVAL_MS);
}

function confirmRevert(evaluation: Evaluation, revert: PendingRevert): void {
  const { context } = evaluation;
  const write = context.writesById.get(revert.writeId ?? '');
  if (write?.isDelivered) {
    if (revert.isCancelled) setProgress(evaluation, revert, 'skipped', 'superseded');
    else setProgress(evaluation, revert, 'succeeded');
  } else if (write?.status === 'pending') {
    checkDueTime(evaluation, context.timeMs + DELIVERY_CHECK_INTERVAL_MS);
  } else {
    setProgress(evaluation, revert, 'waiting', 'not_acknowledged');
  }
}

function attemptRevert(
  evaluation: Evaluation,
  revert: PendingRevert,
  { firstWrite, inputs }: { firstWrite?: NodeWrite; inputs: RuleInput[] },
): void {
  const { context } = evaluation;
  const { primaryUserId, isOnline } = getNode(context, revert.action.nodeId);
  const hasNewOwner = primaryUserId !== null && primaryUserId !== revert.primaryUserId;
  // A transfer ends the creator's access, so an online node still gets one attempt.
  if (hasNewOwner && (revert.reason !== null || !isOnline)) {
    setProgress(evaluation, revert, 'skipped', 'new_owner');
    return;
  }
  if (firstWrite && isOverridden(context, firstWrite)) revert.isCancelled = true;
  if (!revert.isCancelled) {
    revert.hasNodeTimer = isTimerRunning(context, revert);
    revert.cause ??= findCause(evaluation, revert, inputs);
    if (revert.cause === null) return;
    if (revert.reason === null) revert.overdueAtMs ??= context.timeMs + MAX_UNREPORTED_DELAY_MS;
  }
  // Two processes could otherwise deliver the revert before the write.
  if (firstWrite?.status === 'running') return;
  if (!isOnline) {
    setProgress(evaluation, revert, 'waiting', 'node_offline');
    return;
  }
  if (checkDueTime(evaluation, (revert.sentAtMs ?? -Infinity) + PUBLISH_INTERVAL_MS)) {
    sendRevert(evaluation, revert, { isActivity: !hasNewOwner });
  }
}

/** Sends each revert that is due until its node acknowledges it. */
export function advanceReverts(evaluation: Evaluation, run: ActiveRun, inputs: RuleInput[]): void {
  for (const revert of run.reverts) {
    const firstWrite = run.writes.find(({ actionIndex }) => actionIndex === revert.actionIndex);
    if (revert.status === 'running') confirmRevert(evaluation, revert);
    if (revert.status === 'waiting') attemptRevert(evaluation, revert, { firstWrite, inputs });
    if (!isUnfinished(revert) || revert.isCancelled) continue;
    if (checkDueTime(evaluation, revert.overdueAtMs ?? Infinity)) {
      revert.overdueAtMs = undefined;
      evaluation.effects.notices.push({ type: 'overdueRevert', target: revert.action });
    }
  }
}
