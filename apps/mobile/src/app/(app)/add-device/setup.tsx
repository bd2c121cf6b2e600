export { SetupScreen as default } from '../../../features/provisioning';
