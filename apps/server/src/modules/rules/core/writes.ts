import {
  evaluateComparison,
  type Assignment,
  type Revert,
  type RuleAction,
  type RuleReason,
  type Target,
} from '@sdc/contracts';
import { arePreconditionsMet } from './conditions';
import {
  addWrite,
  checkDueTime,
  DELIVERY_CHECK_INTERVAL_MS,
  MAX_LATENESS_MS,
  PUBLISH_INTERVAL_MS,
  setProgress,
  type Evaluation,
} from './evaluation';
import { scheduleRevert, checkStopCondition, getRevertTimeMs } from './reverts';
import { isUnfinished, type ActiveRun, type NodeWrite } from './rule-state';
import {
  findParam,
  getNode,
  getPresenceKnownTimeMs,
  getReading,
  hasAccess,
  normalizeAssignment,
  type RuleContext,
} from './rule-context';

/** A node that has reconnected repeats its unacknowledged reports within this time. */
const RETRANSMISSION_PERIOD_MS = 3000;

export function includesTarget(targets: Target[], { nodeId, deviceName, param }: Target): boolean {
  return targets.some(
    (target) =>
      target.nodeId === nodeId && target.deviceName === deviceName && target.param === param,
  );
}

/** Returns why `assignment` cannot be written, however long it waits. */
export function findRefusal(context: RuleContext, assignment: Assignment): RuleReason | null {
  if (!hasAccess(context, assignment.nodeId, 'read')) return 'node_unavailable';
  if (!hasAccess(context, assignment.nodeId, 'control')) return 'control_denied';
  if (!findParam(context, assignment)) return 'param_missing';
  return normalizeAssignment(context, assignment) ? null : 'invalid_value';
}

/** Returns why a write to `nodeId` cannot start now. */
export function findBlockingReason(context: RuleContext, nodeId: string, revert?: Revert) {
  if (!getNode(context, nodeId).isOnline) return 'node_offline';
  const isBudgetSpent = context.getBudgetDelayMs(nodeId) > 0;
  return (
    checkStopCondition(context, revert?.stopCondition) ?? (isBudgetSpent ? 'publish_budget' : null)
  );
}

export function abandonWrite(
  evaluation: Evaluation,
  write: NodeWrite,
  status: 'failed' | 'skipped',
  reason: RuleReason,
): void {
  const [target] = write.assignments;
  if (target) evaluation.effects.notices.push({ type: 'writeFailure', target, reason });
  setProgress(evaluation, write, status, reason);
}

/** A param has one message in flight at a time, which keeps the order of its writes. */
function isTargetBusy({ writes, reverts }: ActiveRun, write: NodeWrite): boolean {
  const busyTargets = [
    ...writes
      .slice(0, writes.indexOf(write))
      .filter((entry) => entry.nodeId === write.nodeId && isUnfinished(entry))
      .flatMap(({ assignments }) => assignments),
    ...reverts
      .filter((revert) => isUnfinished(revert) && revert.cause !== null)
      .map(({ action }) => action),
  ];
  return write.assignments.some((assignment) => includesTarget(busyTargets, assignment));
}

/**
 * A write of the value that triggered its run only starts a revert, as in "off 20 minutes after it
 * was turned on". It must not switch on what has been switched off since.
 */
function isTriggerValueReplaced(
  context: RuleContext,
  { checks: [step] }: ActiveRun,
  action: RuleAction | undefined,
): boolean {
  const trigger = step?.type === 'trigger' ? step.trigger : null;
  if (trigger?.type !== 'param' || action?.type !== 'write' || !action.revert) return false;
  return (
    includesTarget([trigger], action) &&
    evaluateComparison(trigger, action.value) === true &&
    evaluateComparison(trigger, getReading(context, trigger).value) === false
  );
}

function canRepeatWrite(evaluation: Evaluation, { nodeId, sentAtMs }: NodeWrite): boolean {
  if (sentAtMs === undefined) return true;
  const reportedAtMs = getNode(evaluation.context, nodeId).connectedAtMs + RETRANSMISSION_PERIOD_MS;
  return checkDueTime(evaluation, Math.max(sentAtMs + PUBLISH_INTERVAL_MS, reportedAtMs));
}

function sendWrite(evaluation: Evaluation, run: ActiveRun, write: NodeWrite): void {
  const { rule, context } = evaluation;
  const { timeMs } = context;
  const action = run.actions[write.actionIndex]?.action;
  if (action?.type === 'write' && action.revert) {
    const { revert } = action;
    const { timeZone } = rule.definition;
    const dueAtMs = getRevertTimeMs(revert, { timeZone, writeDueAtMs: write.dueAtMs, timeMs });
    if (dueAtMs <= timeMs) {
      abandonWrite(evaluation, write, 'skipped', 'too_late');
      return;
    }
    scheduleRevert(evaluation, run, write, { action: { ...action, revert }, dueAtMs });
  }
  for (const assignment of write.assignments) {
    write.writeId = addWrite(evaluation, { ...assignment, isActivity: true });
  }
  write.sentAtMs = timeMs;
  write.attemptCount++;
  setProgress(evaluation, write, 'running');
  checkDueTime(evaluation, timeMs + DELIVERY_CHECK_INTERVAL_MS);
}

function attemptWrite(
  evaluation: Evaluation,
  run: ActiveRun,
  write: NodeWrite,
  canWait: () => boolean,
): void {
  const { state, context } = evaluation;
  const { actionIndex, nodeId } = write;
  if (run.isAborted) {
    setProgress(evaluation, write, 'skipped', 'rule_changed');
    return;
  }
  const revert = run.reverts.find((entry) => entry.actionIndex === actionIndex);
  const action = run.actions[actionIndex]?.action;
  if (revert?.cause === 'ended_by_user' || isTriggerValueReplaced(context, run, action)) {
    setProgress(evaluation, write, 'skipped', 'superseded');
    return;
  }
  // The creator is notified of a problem once, and not again by each run.
  const problem = state.problems.find(({ field }) => field.startsWith(`actions.${actionIndex}.`));
  if (problem) {
    setProgress(evaluation, write, 'failed', problem.code);
    return;
  }
  const refusal = write.assignments.map((entry) => findRefusal(context, entry)).find(Boolean);
  if (refusal) {
    abandonWrite(evaluation, write, 'failed', refusal);
    return;
  }

  const isPresenceKnown = getPresenceKnownTimeMs(getNode(context, nodeId)) <= context.timeMs;
  const isLate = checkDueTime(evaluation, write.dueAtMs + MAX_LATENESS_MS + 1);
  // Only a write that began to wait in time may be sent late.
  if ((isLate || write.hasWaited) && (write.reason === null || !canWait())) {
    abandonWrite(evaluation, write, 'skipped', write.reason ?? 'too_late');
    return;
  }
  const blockingReason = findBlockingReason(
    context,
    nodeId,
    action?.type === 'write' ? action.revert : undefined,
  );
  if (blockingReason === 'stop_condition_met') {
    // Until then, a repeated report can still confirm the earlier attempt.
    if (canRepeatWrite(evaluation, write))
      abandonWrite(evaluation, write, 'skipped', blockingReason);
  } else if (blockingReason) {
    write.hasWaited ||= isPresenceKnown && canWait();
    setProgress(evaluation, write, 'waiting', blockingReason);
    checkDueTime(evaluation, context.timeMs + context.getBudgetDelayMs(nodeId));
  } else if (!isTargetBusy(run, write) && canRepeatWrite(evaluation, write)) {
    sendWrite(evaluation, run, write);
  }
}

/** Sends, holds back or abandons each waiting write. */
export function attemptWrites(evaluation: Evaluation, run: ActiveRun): void {
  let cachedResult: boolean | undefined;
  const canWait = () => (cachedResult ??= arePreconditionsMet(evaluation, run));
  for (const write of run.writes) {
    if (write.status === 'waiting') attemptWrite(evaluation, run, write, canWait);
  }
}
