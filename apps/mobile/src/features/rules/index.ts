export { RuleScreen } from './editor/rule-screen';
export { RuleList, RulesHeaderAction, useRuleSummary } from './list/rule-list';
export { RunLogScreen } from './log/run-log-screen';
export { NodeRulesSection } from './node-rules-section';
export { useRuleEvents } from './rule-queries';
export { NewRuleScreen } from './templates/new-rule-screen';
export { DeviceTimers } from './device-timers';
export { UnlockedAlertRow } from './unlocked-alert-row';
