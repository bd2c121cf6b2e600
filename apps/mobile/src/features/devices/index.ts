export { DeviceDetailScreen } from './detail/device-detail-screen';
export { DevicesScreen } from './devices-screen';
export { HomeEditorScreen } from './editor/home-editor-screen';
