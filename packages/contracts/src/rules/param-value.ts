import { isJsonObject, type Bounds, type Param, type ParamValue } from '../api/params';

const MAX_PARAM_VALUE_BYTES = 4096;
const MIN_INT32 = -(2 ** 31);
const MAX_INT32 = 2 ** 31 - 1;
/** Firmware prints floats with five decimals, so bounds and steps have no more. */
const FIRMWARE_DECIMAL_COUNT = 5;
const FLOAT32_RELATIVE_ERROR = 2 ** -23;

type ParamConstraints = Pick<Param, 'dataType' | 'bounds' | 'validStrs' | 'maxItemCount'>;

export type NormalizedParamValue =
  { isValid: true; value: NonNullable<ParamValue> } | { isValid: false; message: string };

function acceptValue(value: NonNullable<ParamValue>): NormalizedParamValue {
  return { isValid: true, value };
}

function refuseValue(message: string): NormalizedParamValue {
  return { isValid: false, message };
}

/** Clamps `value` to `bounds` and snaps it to the nearest step or to `bounds.max`. */
export function snapToBounds(value: number, { min, max, step }: Bounds): number {
  const clampedValue = Math.min(max, Math.max(min, value));
  if (step <= 0) return clampedValue;
  // Steps are counted from min, not from 0: min=1, max=10 and step=4 allow 1, 5, 9 and 10.
  const stepCount = Math.round((clampedValue - min) / step);
  const stepValue = Number((min + stepCount * step).toFixed(FIRMWARE_DECIMAL_COUNT));
  const isMaxNearest = stepValue > max || max - clampedValue < Math.abs(stepValue - clampedValue);
  return isMaxNearest ? max : Math.max(min, stepValue);
}

function normalizeNumber({ dataType, bounds }: ParamConstraints, value: ParamValue) {
  if (typeof value !== 'number' || !Number.isFinite(value)) return refuseValue('Enter a number');
  const boundedValue = bounds === null ? value : snapToBounds(value, bounds);
  const typedValue = dataType === 'int' ? Math.round(boundedValue) : boundedValue;
  const isRepresentable =
    dataType === 'int'
      ? typedValue >= MIN_INT32 && typedValue <= MAX_INT32
      : Number.isFinite(Math.fround(typedValue));
  // Adding 0 converts -0 to 0.
  return isRepresentable
    ? acceptValue(typedValue + 0)
    : refuseValue('This number is too large for the device');
}

/** The firmware's parser refuses a string with NUL or an unpaired surrogate. */
function hasUnstorableText(value: ParamValue): boolean {
  if (typeof value === 'string') return /[\0\p{Cs}]/u.test(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).flat().some(hasUnstorableText);
}

function checkStorableValue(value: NonNullable<ParamValue>): NormalizedParamValue {
  if (hasUnstorableText(value)) return refuseValue("The device can't store these characters");
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return new TextEncoder().encode(text).length <= MAX_PARAM_VALUE_BYTES
    ? acceptValue(value)
    : refuseValue('This value is too long for the device');
}

/** Returns the value that a write sends to the node, or the user-facing reason for refusing it. */
export function normalizeParamValue(
  param: ParamConstraints,
  value: ParamValue,
): NormalizedParamValue {
  switch (param.dataType) {
    case 'bool':
      return typeof value === 'boolean' ? acceptValue(value) : refuseValue('Choose on or off');
    case 'int':
    case 'float':
      return normalizeNumber(param, value);
    case 'string':
      if (typeof value !== 'string') return refuseValue('Enter text');
      if (param.validStrs?.includes(value) === false) return refuseValue('Choose a listed option');
      return checkStorableValue(value);
    case 'array':
      if (!Array.isArray(value)) return refuseValue('Enter a list');
      if (param.maxItemCount !== null && value.length > param.maxItemCount) {
        return refuseValue(`The device takes at most ${param.maxItemCount} entries`);
      }
      return checkStorableValue(value);
    case 'object':
      return isJsonObject(value) ? checkStorableValue(value) : refuseValue('Enter a JSON object');
  }
}

/** Compares numbers within the firmware's float32 and print precision: 1234.56 is 1234.56006. */
export function areFloatsEqual(first: number, second: number): boolean {
  const tolerance = Math.abs(first) * FLOAT32_RELATIVE_ERROR + 10 ** -FIRMWARE_DECIMAL_COUNT;
  return Math.abs(first - second) <= tolerance;
}
