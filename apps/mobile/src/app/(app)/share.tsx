export { ShareDevicesScreen as default } from '../../features/sharing';
