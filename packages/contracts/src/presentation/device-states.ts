import type { Param, ParamValue } from '../api/params';
import type { DevicePresentation } from '../api/presentation';
import { snapToBounds } from '../rules/param-value';
import { PARAM_TYPES } from '../rules/standard-types';
import { PERCENT_BOUNDS } from './present-param';

// Each reader takes the value as an argument, so that it also serves pending and past values.

type Direction = Pick<DevicePresentation, 'isInverted'>;
type ParamRange = Pick<Param, 'dataType' | 'bounds'>;

export type LockState = 'locked' | 'unlocked' | 'jammed';

/** Reads a value of the `lock` role. A plain relay is locked while it is on. Null is unknown. */
export function readLockState({ isInverted }: Direction, value: ParamValue): LockState | null {
  if (typeof value !== 'boolean' && typeof value !== 'number') return null;
  if (Number(value) !== 0 && Number(value) !== 1) return 'jammed';
  return Boolean(value) === isInverted ? 'unlocked' : 'locked';
}

/** Returns the value of the `lock` role that sets `state`. */
export function getLockValue(
  { isInverted }: Direction,
  { dataType }: Pick<Param, 'dataType'>,
  state: 'locked' | 'unlocked',
): boolean | number {
  const isSet = (state === 'locked') !== isInverted;
  return dataType === 'bool' ? isSet : Number(isSet);
}

function toPercent(value: number, { min, max }: { min: number; max: number }): number {
  if (value <= min) return 0;
  if (value >= max) return 100;
  // A door that is ajar must not be rounded to closed.
  return Math.min(99, Math.max(1, Math.round(((value - min) / (max - min)) * 100)));
}

/** Reads a value of the `position` role: 0 is closed and 100 open. A plain relay is open while on. */
export function readOpenPercent(
  { isInverted }: Direction,
  { bounds }: ParamRange,
  value: ParamValue,
): number | null {
  if (typeof value !== 'boolean' && typeof value !== 'number') return null;
  const percent =
    typeof value === 'boolean' ? Number(value) * 100 : toPercent(value, bounds ?? PERCENT_BOUNDS);
  return isInverted ? 100 - percent : percent;
}

/** Returns the value of the `position` role for `openPercent`. A plain relay opens above 0. */
export function getPositionValue(
  { isInverted }: Direction,
  param: ParamRange,
  openPercent: number,
): boolean | number {
  if (param.dataType === 'bool') return openPercent > 0 !== isInverted;
  const bounds = param.bounds ?? PERCENT_BOUNDS;
  const fraction = (isInverted ? 100 - openPercent : openPercent) / 100;
  return snapToBounds(bounds.min + fraction * (bounds.max - bounds.min), bounds);
}

/** Reads a value of the `state` role: true is open, detected or pressed. Null is unknown. */
export function readBinaryState({ isInverted }: Direction, value: ParamValue): boolean | null {
  if (typeof value !== 'boolean' && typeof value !== 'number') return null;
  return Boolean(value) !== isInverted;
}

/** Returns the value of the `state` role that means `isActive`, for comparisons. */
export function getBinaryValue(
  { isInverted }: Direction,
  { dataType }: Pick<Param, 'dataType'>,
  isActive: boolean,
): boolean | number {
  const isSet = isActive !== isInverted;
  return dataType === 'bool' ? isSet : Number(isSet);
}

export type BinarySensorClass = 'opening' | 'motion' | 'leak' | 'smoke' | 'doorbell' | 'generic';

const SENSOR_CLASSES_BY_ICON = new Map<string, BinarySensorClass>([
  ['door', 'opening'],
  ['window-closed-variant', 'opening'],
  ['garage', 'opening'],
  ['gate', 'opening'],
  ['motion-sensor', 'motion'],
  ['water-alert', 'leak'],
  ['smoke-detector', 'smoke'],
  ['doorbell', 'doorbell'],
]);

/** The icon of a binary sensor says what it detects, and so how its two states are worded. */
export function getBinarySensorClass({
  icon,
}: Pick<DevicePresentation, 'icon'>): BinarySensorClass {
  return SENSOR_CLASSES_BY_ICON.get(icon) ?? 'generic';
}

/** Reads a value of the `level` role for a gauge. Null if the value or its range is unknown. */
export function readLevelPercent(
  { bounds, unit }: Pick<Param, 'bounds' | 'unit'>,
  value: ParamValue,
): number | null {
  const range = unit === '%' ? PERCENT_BOUNDS : bounds;
  return typeof value === 'number' && range !== null ? toPercent(value, range) : null;
}

/** Returns the direction of `param` if it is a lock's state. A garage door may have one too. */
export function getLockDirection(device: DevicePresentation, param: Param): Direction | null {
  if (param.name === device.roles.lock) return device;
  const isStateCode = param.dataType === 'bool' || param.dataType === 'int';
  return param.type === PARAM_TYPES.lockState && isStateCode ? { isInverted: false } : null;
}

const SENSOR_STATES = {
  opening: { active: 'open', inactive: 'closed' },
  motion: { active: 'motion', inactive: 'noMotion' },
  leak: { active: 'leak', inactive: 'dry' },
  smoke: { active: 'smoke', inactive: 'noSmoke' },
  doorbell: { active: 'ringing', inactive: 'notRinging' },
} as const;

type SensorState = (typeof SENSOR_STATES)[keyof typeof SENSOR_STATES]['active' | 'inactive'];
export type StateName = LockState | SensorState | 'partlyOpen';

/** Returns the state that `value` means for the device's kind, or null if the kind has none. */
export function readNamedState(
  device: DevicePresentation,
  param: Param,
  value: ParamValue,
): { name: StateName; percent?: number } | null {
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
  const sensorClass = getBinarySensorClass(device);
  if (isActive === null || sensorClass === 'generic') return null;
  return { name: SENSOR_STATES[sensorClass][isActive ? 'active' : 'inactive'] };
}
