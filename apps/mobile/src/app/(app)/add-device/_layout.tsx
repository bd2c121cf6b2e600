export { AddDeviceLayout as default } from '../../../features/provisioning';
