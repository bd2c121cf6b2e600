import { deferComponent } from '../../../../deferred';

export default deferComponent(({ admin }) => admin.NewRolloutScreen);
