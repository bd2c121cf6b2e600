import {
  getBinarySensorClass,
  PARAM_TYPES,
  readBinaryState,
  readLockState,
  readOpenPercent,
  type BinarySensorClass,
  type Device,
  type Param,
  type ParamValue,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { writableStates, type reportedStates } from '../../i18n/en/device-states';

type WritableStateName = keyof typeof writableStates;
type StateName = WritableStateName | keyof typeof reportedStates;

interface NamedState {
  name: StateName;
  percent?: number;
}

export interface ValueWording {
  /** "Unlocked" */
  state: string;
  /** "Unlock" */
  action: string;
  /** "Unlocking…" */
  pending: string;
  needsAttention: boolean;
}

const SENSOR_STATES: Partial<Record<BinarySensorClass, [inactive: StateName, active: StateName]>> =
  {
    opening: ['closed', 'open'],
    motion: ['noMotion', 'motion'],
    leak: ['dry', 'leak'],
    smoke: ['noSmoke', 'smoke'],
    doorbell: ['notRinging', 'ringing'],
  };
const ATTENTION_STATES = new Set<StateName>(['unlocked', 'jammed', 'leak', 'smoke']);

/** Returns the direction of `param` if it is a lock's state. A garage door may have one too. */
export function getLockDirection(device: Device, param: Param): Pick<Device, 'isInverted'> | null {
  if (param.name === device.roles.lock) return device;
  const isStateCode = param.dataType === 'bool' || param.dataType === 'int';
  return param.type === PARAM_TYPES.lockState && isStateCode ? { isInverted: false } : null;
}

function readNamedState(device: Device, param: Param, value: ParamValue): NamedState | null {
  if (param.name === device.roles.position) {
    const percent = readOpenPercent(device, param, value);
    if (percent === null) return null;
    if (percent === 0) return { name: 'closed' };
    return { name: percent === 100 ? 'open' : 'partlyOpen', percent };
  }
  const lockDirection = getLockDirection(device, param);
  const lockState = lockDirection && readLockState(lockDirection, value);
  if (lockState) return { name: lockState };
  const isActive = param.name === device.roles.state ? readBinaryState(device, value) : null;
  if (isActive === null) return null;
  const name = SENSOR_STATES[getBinarySensorClass(device)]?.[Number(isActive)];
  return name === undefined ? null : { name };
}

function isWritableState(name: StateName): name is WritableStateName {
  return name in writableStates;
}

/** Returns the words that the device's kind has for `value`, if it has any. */
export function getValueWording(
  device: Device,
  param: Param,
  value: ParamValue,
): ValueWording | undefined {
  const namedState = readNamedState(device, param, value);
  if (namedState === null) return undefined;
  const { name, percent = 0 } = namedState;
  const state = t(`controls.states.${name}.state`, { percent });
  return {
    state,
    action: isWritableState(name) ? t(`controls.states.${name}.action`, { percent }) : state,
    pending: isWritableState(name) ? t(`controls.states.${name}.pending`) : state,
    needsAttention: ATTENTION_STATES.has(name),
  };
}

/** Returns "You unlocked Front door", if the kind words `value`. A null `actor` is the device. */
export function describeKindChange(
  device: Device,
  param: Param,
  value: ParamValue,
  actor: string | null,
): string | undefined {
  const namedState = readNamedState(device, param, value);
  if (namedState === null) return undefined;
  const { name, percent = 0 } = namedState;
  const values = { device: device.displayName, percent };
  return actor !== null && isWritableState(name)
    ? t(`controls.states.${name}.byUser`, { ...values, actor })
    : t(`controls.states.${name}.atDevice`, values);
}
