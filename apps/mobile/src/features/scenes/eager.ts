export { useSceneAppearance } from './scene-icons';
export { useScenes } from './scene-list';
export { useSceneRun } from './use-scene-run';
