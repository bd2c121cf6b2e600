export { DeviceDetailScreen } from './detail/device-detail-screen';
export { DevicePane } from './detail/device-pane';
export { DevicesScreen } from './devices-screen';
export { HomeEditorScreen } from './editor/home-editor-screen';
