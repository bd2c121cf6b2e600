export { NodeActivityScreen as default } from '../../../../features/activity';
