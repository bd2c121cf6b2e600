import type {
  RuleAction,
  RuleCheck,
  RuleDefinition,
  RuleProblem,
  RuleSection,
  RuleTestResult,
  RuleTrigger,
} from '@sdc/contracts';
import { findNextTime } from './calendar';
import { checkCondition, describeOutcome } from './conditions';
import { checkProtection } from './revert-timers';
import { getRevertTimeMs } from './reverts';
import type { RuleContext } from './rule-context';
import { formatTime } from './run-log';
import { observeTrigger } from './triggers';
import { findBlockingReason, findRefusal } from './writes';

/** A trigger is met while it is true, also before the end of its duration. */
function checkTrigger(trigger: RuleTrigger, timeZone: string, context: RuleContext): RuleCheck {
  if (trigger.type === 'alert') return { isMet: false, reason: null };
  if (trigger.type === 'time' || trigger.type === 'sun') {
    const timeMs = findNextTime(trigger, timeZone, context.timeMs);
    if (timeMs === null) return { isMet: false, reason: 'too_late' };
    return { isMet: false, reason: null, dueAt: formatTime(timeMs) };
  }
  const { outcome, timeMs, value } = observeTrigger(context, trigger);
  const dueAtMs = timeMs + (trigger.durationSeconds ?? 0) * 1000;
  const dueAt = outcome && dueAtMs > context.timeMs ? formatTime(dueAtMs) : undefined;
  return { ...describeOutcome(outcome), value, dueAt };
}

function checkAction(action: RuleAction, timeZone: string, context: RuleContext): RuleCheck {
  if (action.type !== 'write' && action.type !== 'scene') return { isMet: true, reason: null };
  const revert = action.type === 'write' ? action.revert : undefined;
  const assignments = action.type === 'write' ? [action] : context.scenesById.get(action.sceneId);
  const reasons = assignments?.map(
    (entry) => findRefusal(context, entry) ?? findBlockingReason(context, entry.nodeId, revert),
  );
  const reason = reasons?.find(Boolean) ?? null;
  const check = { isMet: reason === null, reason };
  if (action.type !== 'write' || revert === undefined) return check;
  const { timeMs } = context;
  const dueAt = formatTime(getRevertTimeMs(revert, { timeZone, writeDueAtMs: timeMs, timeMs }));
  return { ...check, dueAt, protection: checkProtection(context, action.nodeId) };
}

/** Describes what a rule would do in `context`, with the checks that an evaluation uses. */
export function checkRule(
  { timeZone, ...definition }: RuleDefinition,
  context: RuleContext,
  problems: RuleProblem[],
): RuleTestResult {
  function findProblem(section: RuleSection, index: number): RuleCheck | undefined {
    const problem = problems.find(({ field }) => field.startsWith(`${section}.${index}.`));
    return problem && { isMet: false, reason: problem.code };
  }

  const triggers = definition.triggers.map(
    (trigger, index) => findProblem('triggers', index) ?? checkTrigger(trigger, timeZone, context),
  );
  const conditions = definition.conditions.map((condition, index) => {
    const { changesAtMs, ...check } = checkCondition(condition, timeZone, context);
    return findProblem('conditions', index) ?? check;
  });
  const actions = definition.actions.map(
    (action, index) => findProblem('actions', index) ?? checkAction(action, timeZone, context),
  );
  const wouldRun = triggers.some(({ isMet }) => isMet) && conditions.every(({ isMet }) => isMet);
  return { wouldRun, checkedAt: formatTime(context.timeMs), triggers, conditions, actions };
}
