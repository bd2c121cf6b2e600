import { DEVICE_KINDS, type Device, type Param } from '@sdc/contracts';
import { findPrimaryParam, findVisibleRoleParam, isSwitchParam } from '../controls';

export function findMainRoleParam(device: Device): Param | undefined {
  const { mainRole } = DEVICE_KINDS[device.kind];
  return mainRole && findVisibleRoleParam(device, mainRole);
}

/** A primary switch takes precedence, so that a tank's pump or a meter's relay stays on the tile. */
export function findMainParam(device: Device): Param | undefined {
  const primaryParam = findPrimaryParam(device);
  if (primaryParam && isSwitchParam(primaryParam)) return primaryParam;
  return findMainRoleParam(device) ?? primaryParam;
}
