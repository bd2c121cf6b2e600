import type { Device, Param } from '@sdc/contracts';
import { useDeviceAppearance } from '../../ui';
import { ParamControl } from './param-control';
import { useParamControl } from './use-param-control';

/** A `ParamControl` that shows the live value of `param` and writes changes to the node. */
export function ConnectedParamControl({ device, param }: { device: Device; param: Param }) {
  const binding = useParamControl(device, param);
  const palette = useDeviceAppearance(device.type);
  return <ParamControl param={param} palette={palette} {...binding} />;
}
