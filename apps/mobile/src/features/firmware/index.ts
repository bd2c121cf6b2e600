export { FirmwareUpdateCard } from './firmware-update-card';
export { UpdatesScreen } from './updates-screen';
