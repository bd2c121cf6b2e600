import type { RuleAction, RuleProblem, RuleProblemCode } from '@sdc/contracts';
import { ServiceError } from '../../platform/errors';
import { normalizeAssignment, type RuleContext } from './core/rule-context';

const ACCESS_PROBLEM_CODES: RuleProblemCode[] = [
  'node_unavailable',
  'control_denied',
  'scene_missing',
];

/** Missing access is reported first, and like an unknown id. */
export function requireNoProblems(problems: RuleProblem[]): void {
  const accessProblem = problems.find(({ code }) => ACCESS_PROBLEM_CODES.includes(code));
  const problem = accessProblem ?? problems[0];
  if (problem === undefined) return;
  const { field, code, message } = problem;
  const errorCode = accessProblem ? 'forbidden' : 'invalid_request';
  throw new ServiceError(errorCode, `body.${field}: ${message} (${code})`, {
    userMessage: message,
  });
}

/** Clamps and snaps the values of a write as they will be sent. `action` has no other problem. */
export function normalizeAction<Action extends RuleAction>(
  context: RuleContext,
  action: Action,
  fieldPrefix: string,
): Action {
  if (action.type !== 'write') return action;
  const normalizeValue = (value: typeof action.value, field: string) => {
    const assignment = normalizeAssignment(context, { ...action, value });
    if (assignment) return assignment.value;
    const userMessage = "The device can't receive this value";
    const detail = `body.${fieldPrefix}${field}: ${userMessage}`;
    throw new ServiceError('invalid_request', detail, { userMessage });
  };
  const { revert } = action;
  return {
    ...action,
    value: normalizeValue(action.value, 'value'),
    revert: revert && { ...revert, value: normalizeValue(revert.value, 'revert.value') },
  };
}
