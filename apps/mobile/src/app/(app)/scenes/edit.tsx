export { SceneEditorScreen as default } from '../../../features/scenes';
