import { deferComponent } from '../../../deferred';
import { DevicesScreen } from '../../../features/devices/eager';
import { sizes } from '../../../ui';

const DevicePane = deferComponent(({ devices }) => devices.DevicePane, {
  flexGrow: 0,
  width: sizes.detailPaneWidth,
});

export default function DevicesRoute() {
  return <DevicesScreen DevicePane={DevicePane} />;
}
