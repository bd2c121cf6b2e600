export { NodeDetailScreen as default } from '../../../../features/nodes';
