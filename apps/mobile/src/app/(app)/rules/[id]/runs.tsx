export { RunLogScreen as default } from '../../../../features/rules';
