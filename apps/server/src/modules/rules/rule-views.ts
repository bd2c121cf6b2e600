import { buildRuleProblem, type Rule, type RuleDefinition } from '@sdc/contracts';
import type { RuleState } from './core/rule-state';

export interface StoredRule extends Pick<
  Rule,
  'id' | 'name' | 'isEnabled' | 'version' | 'stateVersion'
> {
  creatorId: string;
  isTimedWrite: boolean;
  isDeleted: boolean;
  definition: RuleDefinition;
  state: RuleState;
}

export function buildRuleView(rule: StoredRule): Rule {
  const { id, name, isEnabled, definition, version, stateVersion, state } = rule;
  const loopProblems = state.isLoopDetected ? [buildRuleProblem('loop_detected', 'isEnabled')] : [];
  const problems = [...loopProblems, ...state.problems];
  const { lastRun } = state;
  return { id, name, isEnabled, ...definition, version, problems, lastRun, stateVersion };
}
