export { ManualScreen as default } from '../../../features/provisioning';
