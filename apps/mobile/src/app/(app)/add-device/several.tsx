import { deferComponent } from '../../../deferred';

export default deferComponent(({ batch }) => batch.BatchScreen);
