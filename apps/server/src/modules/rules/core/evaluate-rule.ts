import type { RuleProblem } from '@sdc/contracts';
import { checkDueTime, type EvaluatedRule, type Evaluation, type RuleInput } from './evaluation';
import { listPendingReverts, shiftState, type Firing, type RuleState } from './rule-state';
import { hasAccess, type RuleContext } from './rule-context';
import { abortRun, advanceRun, attemptRun, endWaiting } from './runs';
import { advanceTriggers } from './triggers';

/** The clocks of several server processes may differ by this much. */
export const CLOCK_TOLERANCE_MS = 5000;
/** A report that was being committed while the rule was saved has stored no input for it. */
const SAVE_CHECK_DELAY_MS = 3000;

export interface EvaluationRequest {
  rule: EvaluatedRule;
  state: RuleState;
  context: RuleContext;
  /** Oldest first. `context` includes their effects. */
  inputs: RuleInput[];
  problems: RuleProblem[];
}

function recordProblems({ rule, state, effects }: Evaluation, problems: RuleProblem[]): void {
  const newProblems = problems.filter(
    ({ code, field }) =>
      !state.problems.some((known) => known.code === code && known.field === field),
  );
  const [problem] = newProblems;
  state.problems = problems;
  if (problem && rule.isEnabled) effects.notices.push({ type: 'problem', problem });
  if (newProblems.some(({ code }) => code === 'node_unavailable' || code === 'control_denied')) {
    for (const revert of listPendingReverts(state)) revert.cause ??= 'access_ended';
  }
}

/** Returns the firings of the runs that were started by hand. */
function applyCommands({ state }: Evaluation, inputs: RuleInput[]): Firing[] {
  return inputs.flatMap((input) => {
    if (input.type === 'endRevert' && input.runId === state.run?.id) {
      const reverts = listPendingReverts(state);
      const revert = reverts.find(({ actionIndex }) => actionIndex === input.actionIndex);
      if (revert) revert.cause ??= 'ended_by_user';
    }
    if (input.type !== 'manualRun') return [];
    return { runId: input.runId, trigger: null, dueAtMs: input.timeMs };
  });
}

/**
 * Computes a rule's next state and what must be committed with it. It performs no I/O and changes
 * no argument, so a result that is not committed has no effect.
 */
export function evaluateRule(request: EvaluationRequest): Evaluation {
  const { rule, context } = request;
  const elapsedMs = context.timeMs - request.state.evaluatedAtMs;
  const state =
    elapsedMs < -CLOCK_TOLERANCE_MS
      ? shiftState(request.state, elapsedMs)
      : structuredClone(request.state);
  const effects = { writes: [], notices: [], runsById: new Map(), dueAtMs: Infinity };
  const evaluation: Evaluation = { rule, context, state, effects };
  const inputs = request.inputs.filter(
    (input) => !('nodeId' in input) || hasAccess(context, input.nodeId ?? '', 'read'),
  );

  if (state.ruleVersion !== rule.version) {
    if (state.run) abortRun(evaluation, state.run);
    if (rule.isEnabled && state.isLoopDetected) state.recentRuns = state.recentRuns.slice(-1);
    state.isLoopDetected &&= !rule.isEnabled;
  }
  recordProblems(evaluation, request.problems);
  const previousActivations = state.triggers.flatMap(({ activation }) => activation ?? []);
  const firings = [...applyCommands(evaluation, inputs), ...advanceTriggers(evaluation, inputs)];
  for (const activation of previousActivations) {
    const isActive = state.triggers.some((trigger) => trigger.activation === activation);
    if (!isActive) endWaiting(evaluation, activation);
  }
  if (state.run) advanceRun(evaluation, state.run, inputs);
  for (const firing of firings) attemptRun(evaluation, firing);

  checkDueTime(evaluation, rule.savedAtMs + SAVE_CHECK_DELAY_MS);
  state.ruleVersion = rule.version;
  state.evaluatedAtMs = context.timeMs;
  return evaluation;
}
