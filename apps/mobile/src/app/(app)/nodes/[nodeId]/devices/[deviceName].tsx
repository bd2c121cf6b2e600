import { deferComponent } from '../../../../../deferred';

export default deferComponent(({ devices }) => devices.DeviceDetailScreen);
