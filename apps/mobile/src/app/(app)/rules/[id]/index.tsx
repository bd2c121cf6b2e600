export { RuleScreen as default } from '../../../../features/rules';
