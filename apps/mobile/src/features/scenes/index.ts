export { SceneEditorScreen } from './scene-editor-screen';
export { useSceneAppearance } from './scene-icons';
export { useScenes } from './scene-list';
export { ScenesScreen } from './scenes-screen';
export { useSceneRun } from './use-scene-run';
