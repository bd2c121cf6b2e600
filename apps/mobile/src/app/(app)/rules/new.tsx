export { NewRuleScreen as default } from '../../../features/rules';
