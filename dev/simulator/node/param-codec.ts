import type { Firmware } from '../board/firmware-profiles';
import type { FirmwareValue, ParamDefinition } from './definitions';
import type { JsonReader } from './json-reader';
import { formatFloat } from './json-writer';

/** Checks the data type only: the firmware ignores bounds, `validStrs` and the write property. */
export function decodeParamValue(
  { name, dataType }: ParamDefinition,
  values: JsonReader,
  firmware: Firmware,
): FirmwareValue | undefined {
  switch (dataType) {
    case 'bool': {
      const digit = firmware.hasLenientJson ? values.getInt(name) : undefined;
      return digit === 0 || digit === 1 ? digit === 1 : values.getBool(name);
    }
    case 'int': {
      const value = values.getInt(name);
      const isInt32 = value !== undefined && (value | 0) === value;
      return isInt32 ? value : undefined;
    }
    case 'float':
      return values.getFloat(name);
    case 'string':
      return firmware.hasLenientJson
        ? values.getMember(name, 'string')?.text.slice(1, -1)
        : values.getString(name);
    case 'object':
    case 'array':
      return values.getMember(name, dataType)?.text;
  }
}

export function encodeParamValue(
  { dataType }: ParamDefinition,
  value: FirmwareValue,
  firmware: Firmware,
): string {
  if (dataType === 'float') return formatFloat(Number(value), firmware.hasLenientJson);
  if (dataType !== 'string') return String(value);
  return firmware.hasLenientJson ? `"${String(value)}"` : JSON.stringify(value);
}
