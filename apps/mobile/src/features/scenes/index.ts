export { AllScenes, ScenesHeaderAction } from './all-scenes';
export { SceneEditorScreen } from './scene-editor-screen';
export { useSceneAppearance } from './scene-icons';
export { useScenes } from './scene-list';
export { useSceneRun } from './use-scene-run';
