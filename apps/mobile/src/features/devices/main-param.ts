import { DEVICE_KINDS, type Device, type Param } from '@sdc/contracts';
import {
  canWriteUnlock,
  findPrimaryParam,
  findVisibleRoleParam,
  isSwitchParam,
} from '../controls/eager';

export function findMainRoleParam(device: Device): Param | undefined {
  const { mainRole } = DEVICE_KINDS[device.kind];
  return mainRole && findVisibleRoleParam(device, mainRole);
}

/** Whether one tap may switch `param`, which it may not if that could unlock. */
export function canToggleParam(device: Device, param: Param): boolean {
  return (
    isSwitchParam(param) && ![false, true].some((value) => canWriteUnlock(device, param, value))
  );
}

/** A primary switch takes precedence, so that a tank's pump or a meter's relay stays on the tile. */
export function findMainParam(device: Device): Param | undefined {
  const primaryParam = findPrimaryParam(device);
  if (primaryParam && canToggleParam(device, primaryParam)) return primaryParam;
  return findMainRoleParam(device) ?? primaryParam;
}
