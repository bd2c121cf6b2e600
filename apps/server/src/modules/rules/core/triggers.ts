import { evaluateComparison, type ParamValue, type RuleTrigger, type Target } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { findNextTime, type CalendarTrigger } from './calendar';
import { checkDueTime, MAX_LATENESS_MS, type Evaluation, type RuleInput } from './evaluation';
import type { Firing, TriggerState } from './rule-state';
import {
  findParam,
  getNode,
  getPresenceKnownTimeMs,
  getReading,
  hasAccess,
  type RuleContext,
} from './rule-context';

type LevelTrigger = Extract<RuleTrigger, { type: 'param' | 'presence' }>;

interface Observation {
  /** Null if unknown. */
  outcome: boolean | null;
  timeMs: number;
  value?: ParamValue;
}

/** Lists the values that `inputs` report for `target`, oldest first. */
export function listReportedValues(context: RuleContext, target: Target, inputs: RuleInput[]) {
  const device = getNode(context, target.nodeId).config.devices.get(target.deviceName);
  const paramKey = device?.isService ? undefined : findParam(context, target)?.key;
  return inputs
    .filter((input) => input.type === 'value')
    .filter((input) => input.nodeId === target.nodeId && input.paramKey === paramKey);
}

function listObservations(context: RuleContext, trigger: LevelTrigger, inputs: RuleInput[]) {
  if (trigger.type === 'param') {
    return listReportedValues(context, trigger, inputs).map(({ timeMs, value }): Observation => {
      return { outcome: evaluateComparison(trigger, value), timeMs, value };
    });
  }
  return inputs.flatMap((input): Observation[] => {
    if (input.type !== 'presence' || input.nodeId !== trigger.nodeId) return [];
    const outcome = input.isOnline === null ? null : input.isOnline === trigger.online;
    return [{ outcome, timeMs: input.timeMs }];
  });
}

/** `timeMs` is a time since which the outcome has not changed. */
export function observeTrigger(context: RuleContext, trigger: LevelTrigger): Observation {
  if (!hasAccess(context, trigger.nodeId, 'read'))
    return { outcome: false, timeMs: context.timeMs };
  if (trigger.type === 'param') {
    const { value, updatedAtMs } = getReading(context, trigger);
    return { outcome: evaluateComparison(trigger, value), timeMs: updatedAtMs, value };
  }
  const node = getNode(context, trigger.nodeId);
  const isKnown = getPresenceKnownTimeMs(node) <= context.timeMs;
  const outcome = isKnown ? node.isOnline === trigger.online : null;
  return { outcome, timeMs: node.presenceChangedAtMs };
}

/** Replays `inputs`, so that an activation which has already ended still gets its run. */
function advanceLevelTrigger(
  evaluation: Evaluation,
  trigger: LevelTrigger,
  state: TriggerState,
  inputs: RuleInput[],
): Firing[] {
  const { context } = evaluation;
  const durationMs = (trigger.durationSeconds ?? 0) * 1000;
  const activations = state.activation ? [state.activation] : [];

  function beginActivation(timeMs: number) {
    const dueAtMs = (state.becameTrueAtMs ?? Infinity) + durationMs;
    if (state.activation || state.isUnknown || dueAtMs > Math.min(timeMs, context.timeMs)) return;
    state.activation = { runId: context.createId(), trigger, dueAtMs, value: state.value };
    activations.push(state.activation);
  }

  function applyObservation({ outcome, timeMs, value }: Observation) {
    state.isUnknown = outcome === null;
    state.value = value;
    if (outcome) state.becameTrueAtMs ??= Math.min(timeMs, context.timeMs);
    else if (outcome === false) state.becameTrueAtMs = state.activation = undefined;
  }

  for (const observation of listObservations(context, trigger, inputs)) {
    beginActivation(observation.timeMs);
    applyObservation(observation);
  }
  applyObservation(observeTrigger(context, trigger));
  beginActivation(context.timeMs);
  checkDueTime(evaluation, (state.becameTrueAtMs ?? Infinity) + durationMs);
  if (trigger.type === 'presence') {
    checkDueTime(evaluation, getPresenceKnownTimeMs(getNode(context, trigger.nodeId)));
  }
  return activations.filter(({ hasRun }) => !hasRun);
}

/** All times that were missed give one firing. */
function advanceCalendarTrigger(
  evaluation: Evaluation,
  trigger: CalendarTrigger,
  state: TriggerState,
): Firing[] {
  const { rule, context } = evaluation;
  const findTimeAfter = (timeMs: number) => findNextTime(trigger, rule.definition.timeZone, timeMs);
  if (!context.isTimeOfDayKnown) {
    checkDueTime(evaluation, context.timeMs + MINUTE_MS);
    return [];
  }
  const firings: Firing[] = [];
  const { nextTimeMs = findTimeAfter(context.timeMs) } = state;
  state.nextTimeMs = nextTimeMs;
  if (nextTimeMs !== null && nextTimeMs <= context.timeMs) {
    const recentTimeMs = findTimeAfter(context.timeMs - MAX_LATENESS_MS) ?? Infinity;
    const dueAtMs = recentTimeMs <= context.timeMs ? recentTimeMs : nextTimeMs;
    // A clock that was set back passes the same time again.
    if (dueAtMs !== state.lastTimeMs) firings.push({ runId: context.createId(), trigger, dueAtMs });
    if (dueAtMs === recentTimeMs) state.lastTimeMs = dueAtMs;
    state.nextTimeMs = findTimeAfter(context.timeMs);
  }
  checkDueTime(evaluation, state.nextTimeMs ?? Infinity);
  return firings;
}

/** Updates the state of each trigger, and returns the firings without a run, oldest first. */
export function advanceTriggers(evaluation: Evaluation, inputs: RuleInput[]): Firing[] {
  const { rule, state, context } = evaluation;
  const previousStates = new Map(state.triggers.map((entry) => [entry.key, entry]));
  const triggers = rule.isEnabled ? rule.definition.triggers : [];
  const getKey = (trigger: RuleTrigger) =>
    JSON.stringify(trigger.type === 'time' ? [trigger, rule.definition.timeZone] : trigger);
  const triggersByKey = new Map(triggers.map((trigger) => [getKey(trigger), trigger]));
  state.triggers = [];
  const firings = [...triggersByKey].flatMap(([key, trigger]): Firing[] => {
    const triggerState = previousStates.get(key) ?? { key };
    state.triggers.push(triggerState);
    if (trigger.type === 'time' || trigger.type === 'sun') {
      return advanceCalendarTrigger(evaluation, trigger, triggerState);
    }
    if (trigger.type !== 'alert') {
      return advanceLevelTrigger(evaluation, trigger, triggerState, inputs);
    }
    return inputs.flatMap((input) =>
      input.type === 'alert' && input.nodeId === trigger.nodeId
        ? { runId: context.createId(), trigger, dueAtMs: input.timeMs, value: input.text }
        : [],
    );
  });
  return firings.sort((first, second) => first.dueAtMs - second.dueAtMs);
}
