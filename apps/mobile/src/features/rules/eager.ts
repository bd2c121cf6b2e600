export { useRuleEvents } from './rule-queries';
