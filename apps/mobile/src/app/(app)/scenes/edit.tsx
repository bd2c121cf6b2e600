import { deferComponent } from '../../../deferred';

export default deferComponent(({ scenes }) => scenes.SceneEditorScreen);
