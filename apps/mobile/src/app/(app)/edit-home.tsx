export { HomeEditorScreen as default } from '../../features/devices';
