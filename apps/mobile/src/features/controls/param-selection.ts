import {
  findRoleParam,
  PARAM_TYPES,
  type Device,
  type Param,
  type ParamRole,
} from '@sdc/contracts';

/** The name param is shown and changed as `Device.displayName`. */
function isVisible({ isHidden, type }: Param): boolean {
  return !isHidden && type !== PARAM_TYPES.name;
}

function isWritable({ properties }: Param): boolean {
  return properties.includes('write');
}

export function isWriteOnly(param: Param): boolean {
  return isWritable(param) && !param.properties.includes('read');
}

/** Whether `param` has a known on or off state that the user can change. */
export function isSwitchParam(param: Param): boolean {
  const isToggle = param.uiType === 'toggle' || param.uiType === 'pushButton';
  return isToggle && !isWriteOnly(param) && param.value !== null;
}

/** A trigger and a write-only param accept writes, but have no value to show. */
export function hasState(param: Param): boolean {
  return param.uiType !== 'trigger' && !isWriteOnly(param);
}

export function hasUnconfirmedValue(param: Param): boolean {
  return param.isUnconfirmed && param.value !== null && hasState(param);
}

export function listWritableParams({ params }: Device): Param[] {
  return params.filter((param) => isVisible(param) && isWritable(param));
}

export function listReadOnlyParams({ params }: Device): Param[] {
  return params.filter((param) => isVisible(param) && !isWritable(param));
}

/** Returns the declared primary param, unless it has no value that may be shown. */
export function findPrimaryParam({ params, primaryParam }: Device): Param | undefined {
  return params.find((param) => param.name === primaryParam && isVisible(param) && hasState(param));
}

export function findVisibleRoleParam(device: Device, role: ParamRole): Param | undefined {
  const param = findRoleParam(device, role);
  return param && isVisible(param) ? param : undefined;
}
