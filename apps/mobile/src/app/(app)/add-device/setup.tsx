import { deferComponent } from '../../../deferred';

export default deferComponent(({ provisioning }) => provisioning.SetupScreen);
