export { SceneEditorScreen } from './scene-editor-screen';
export { ScenesScreen } from './scenes-screen';
