export { ScanScreen as default } from '../../../features/provisioning';
