import { evaluateComparison, type RuleCheck, type RuleCondition } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { checkCalendar } from './calendar';
import { checkDueTime, type Evaluation } from './evaluation';
import type { ActiveRun } from './rule-state';
import { getReading, type RuleContext } from './rule-context';

/** `outcome` is null for an unknown value. */
export function describeOutcome(outcome: boolean | null): Pick<RuleCheck, 'isMet' | 'reason'> {
  if (outcome) return { isMet: true, reason: null };
  return { isMet: false, reason: outcome === null ? 'value_unknown' : 'condition_not_met' };
}

export function checkCondition(
  condition: RuleCondition,
  timeZone: string,
  context: RuleContext,
): RuleCheck & { changesAtMs: number } {
  if (condition.type === 'param') {
    const { value } = getReading(context, condition);
    const outcome = evaluateComparison(condition, value);
    return { ...describeOutcome(outcome), value, changesAtMs: Infinity };
  }
  const { isMet, changesAtMs } = context.isTimeOfDayKnown
    ? checkCalendar(condition, timeZone, context.timeMs)
    : { isMet: null, changesAtMs: context.timeMs + MINUTE_MS };
  return { ...describeOutcome(isMet), changesAtMs };
}

/** Also schedules an evaluation for the next time at which a result can change. */
export function checkConditions(evaluation: Evaluation) {
  const { conditions, timeZone } = evaluation.rule.definition;
  return conditions.map((condition) => {
    const { changesAtMs, ...check } = checkCondition(condition, timeZone, evaluation.context);
    checkDueTime(evaluation, changesAtMs);
    return { ...check, condition };
  });
}

/** True while the activation that started `run` lasts and the conditions hold. */
export function arePreconditionsMet(evaluation: Evaluation, run: ActiveRun): boolean {
  return (
    evaluation.state.triggers.some(({ activation }) => activation?.runId === run.id) &&
    checkConditions(evaluation).every(({ isMet }) => isMet)
  );
}
