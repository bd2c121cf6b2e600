export { NodeSharingScreen as default } from '../../../../features/sharing';
