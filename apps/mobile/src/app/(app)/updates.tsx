import { deferComponent } from '../../deferred';

export default deferComponent(({ firmware }) => firmware.UpdatesScreen);
