import { buildRuleProblem, RULE_LIMITS, type RuleReason, type RuleStep } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { startDueActions } from './actions';
import { checkConditions } from './conditions';
import { checkDueTime, setProgress, type Evaluation, type RuleInput } from './evaluation';
import { advanceReverts } from './reverts';
import {
  isUnfinished,
  listPendingReverts,
  type ActiveRun,
  type Firing,
  type LoggedRun,
} from './rule-state';
import { describeRun, formatTime } from './run-log';
import { confirmWrites } from './write-confirmations';
import { attemptWrites } from './writes';

/** Bounds the effect of a clock step, and of a change that reached no input. */
const RUN_CHECK_INTERVAL_MS = 30_000;

function logRun({ state, effects }: Evaluation, loggedRun: LoggedRun): void {
  const { run } = loggedRun;
  effects.runsById.set(run.id, loggedRun);
  if (state.run === null || state.run.id === run.id) state.lastRun = run;
}

/** Must be called at most once per evaluation, since it would take its own writes for lost. */
export function advanceRun(evaluation: Evaluation, run: ActiveRun, inputs: RuleInput[]): void {
  const { state, context } = evaluation;
  confirmWrites(evaluation, run, inputs);
  advanceReverts(evaluation, run, inputs);
  startDueActions(evaluation, run);
  attemptWrites(evaluation, run);
  // Only a revert reads the assignment of a finished write, and such a write has one.
  for (const write of run.writes) if (!isUnfinished(write)) write.assignments.splice(1);
  const description = describeRun(context, run);
  if (JSON.stringify(description) !== JSON.stringify(state.lastRun)) {
    logRun(evaluation, { sequenceNumber: run.sequenceNumber, run: description });
  }
  if (description.status === 'running')
    checkDueTime(evaluation, context.timeMs + RUN_CHECK_INTERVAL_MS);
  else state.run = null;
}

/** Starts nothing further and makes the reverts due. An activation that lasts gets a new run. */
export function abortRun(evaluation: Evaluation, run: ActiveRun): void {
  const { state } = evaluation;
  const waitingSteps = [
    ...run.actions.filter(({ status }) => status === 'running'),
    ...run.writes.filter(({ status }) => status === 'waiting'),
  ];
  const scheduledReverts = listPendingReverts(state).filter(({ cause }) => cause === null);
  run.isAborted = true;
  for (const step of waitingSteps) setProgress(evaluation, step, 'skipped', 'rule_changed');
  for (const revert of scheduledReverts) revert.cause = 'rule_changed';
  const trigger = state.triggers.find(({ activation }) => activation?.runId === run.id);
  if (trigger && waitingSteps.length + scheduledReverts.length > 0) trigger.activation = undefined;
}

/** Returns the steps of the trigger and the conditions, and what prevents the run. */
function checkFiring(evaluation: Evaluation, { trigger, value }: Firing) {
  const { rule, state, context } = evaluation;
  const updatedAt = formatTime(context.timeMs);
  const conditions = trigger === null ? [] : checkConditions(evaluation);
  const checks: RuleStep[] = [
    { type: 'trigger', trigger, value, status: 'succeeded', reason: null, updatedAt },
    ...conditions.map(({ isMet, ...check }): RuleStep => {
      return { type: 'condition', ...check, status: isMet ? 'succeeded' : 'skipped', updatedAt };
    }),
  ];
  const lastStartMs = state.recentRuns.at(-1)?.startedAtMs ?? -Infinity;
  const cooldownMs = trigger === null ? 0 : rule.definition.cooldownSeconds * 1000;
  let reason: RuleReason | null = null;
  if (conditions.some(({ isMet }) => !isMet)) reason = 'condition_not_met';
  else if (state.run) reason = 'run_in_progress';
  else if (cooldownMs > 0 && !checkDueTime(evaluation, lastStartMs + cooldownMs))
    reason = 'cooldown';
  return { checks, reason };
}

/** Returns false if the run would exceed the limit per minute. */
function recordStart({ state, context, effects }: Evaluation): boolean {
  const recentRuns = state.recentRuns.filter((run) => run.startedAtMs > context.timeMs - MINUTE_MS);
  if (recentRuns.length < RULE_LIMITS.maxRunsPerMinute) {
    state.recentRuns = [...recentRuns, { startedAtMs: context.timeMs }];
    return true;
  }
  const problem = buildRuleProblem('loop_detected', 'isEnabled');
  if (!state.isLoopDetected) effects.notices.push({ type: 'problem', problem });
  state.isLoopDetected = true;
  return false;
}

function logSkippedRun(
  evaluation: Evaluation,
  firing: Firing,
  { reason, checks, isWaiting }: { reason: RuleReason; checks: RuleStep[]; isWaiting: boolean },
): void {
  const { skippedRun } = firing;
  if (skippedRun?.run.reason === reason) return;
  const endedAt = formatTime(evaluation.context.timeMs);
  const times = { startedAt: skippedRun?.run.startedAt ?? endedAt, endedAt };
  firing.skippedRun = {
    sequenceNumber: skippedRun?.sequenceNumber ?? ++evaluation.state.lastSequenceNumber,
    run: { id: firing.runId, status: 'skipped', reason, isWaiting, steps: checks, ...times },
  };
  logRun(evaluation, firing.skippedRun);
}

/** Marks the log entry of an activation that has ended without a run. */
export function endWaiting(evaluation: Evaluation, { skippedRun }: Firing): void {
  if (!skippedRun?.run.isWaiting) return;
  skippedRun.run = { ...skippedRun.run, isWaiting: false };
  logRun(evaluation, skippedRun);
}

/** Starts the run of `firing`, or logs why not. The run replaces that entry if it starts later. */
export function attemptRun(evaluation: Evaluation, firing: Firing): void {
  const { state, context } = evaluation;
  const isActive = state.triggers.some(({ activation }) => activation === firing);
  if (firing.skippedRun && !isActive) return;
  const { checks, reason } = checkFiring(evaluation, firing);
  if (reason) {
    logSkippedRun(evaluation, firing, { reason, checks, isWaiting: isActive });
    return;
  }
  if (!recordStart(evaluation)) {
    logSkippedRun(evaluation, firing, { reason: 'loop_detected', checks, isWaiting: false });
    return;
  }
  firing.hasRun = true;
  firing.skippedRun = undefined;
  state.run = {
    id: firing.runId,
    sequenceNumber: ++state.lastSequenceNumber,
    startedAtMs: context.timeMs,
    nextActionAtMs: isActive ? context.timeMs : Math.min(firing.dueAtMs, context.timeMs),
    checks,
    actions: [],
    writes: [],
    reverts: [],
  };
  advanceRun(evaluation, state.run, []);
}
