import { z } from 'zod';
import type { ParamPresentation } from '../api/presentation';

const FLOAT32_SIGNIFICANT_DIGIT_COUNT = 7;
const CONVERTED_DECIMAL_COUNT = 1;
const UNITS_WITHOUT_SPACE = new Set(['%', '°']);

export const temperatureUnitSchema = z.enum(['°C', '°F']);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

type ParamUnit = Pick<ParamPresentation, 'unit'>;
type NumberFormat = Pick<ParamPresentation, 'unit' | 'decimalCount'>;

export function isTemperatureUnit(unit: string | null | undefined): unit is TemperatureUnit {
  return unit === '°C' || unit === '°F';
}

/** Returns the unit that a user who chose `temperatureUnit` sees. Without it, nothing is converted. */
export function getDisplayUnit(
  { unit }: ParamUnit,
  temperatureUnit?: TemperatureUnit,
): string | null {
  return isTemperatureUnit(unit) ? (temperatureUnit ?? unit) : unit;
}

function convertValue(value: number, sourceUnit: string | null, targetUnit: string | null): number {
  if (sourceUnit === targetUnit) return value;
  return targetUnit === '°F' ? (value * 9) / 5 + 32 : ((value - 32) * 5) / 9;
}

/** Converts a value of `param` to the unit that the user sees. */
export function toDisplayValue(
  param: ParamUnit,
  value: number,
  temperatureUnit?: TemperatureUnit,
): number {
  return convertValue(value, param.unit, getDisplayUnit(param, temperatureUnit));
}

/** Converts a number that the user entered to the unit of `param`. */
export function fromDisplayValue(
  param: ParamUnit,
  displayValue: number,
  temperatureUnit?: TemperatureUnit,
): number {
  return convertValue(displayValue, getDisplayUnit(param, temperatureUnit), param.unit);
}

/** Removes the float32 error of a reported value: 1234.56006 becomes "1234.56". */
export function formatNumber(value: number): string {
  return String(
    Number.isInteger(value) ? value : Number(value.toPrecision(FLOAT32_SIGNIFICANT_DIGIT_COUNT)),
  );
}

/** Returns `value` in the user's unit and with the param's decimals, without the unit: "1,433". */
export function formatMagnitude(
  param: NumberFormat,
  value: number,
  temperatureUnit?: TemperatureUnit,
): string {
  const { unit, decimalCount } = param;
  const displayValue = toDisplayValue(param, value, temperatureUnit);
  const isConverted = getDisplayUnit(param, temperatureUnit) !== unit;
  // Rounding before the second toFixed drops the sign of "-0".
  const text =
    decimalCount === null
      ? formatNumber(isConverted ? Number(displayValue.toFixed(CONVERTED_DECIMAL_COUNT)) : value)
      : Number(displayValue.toFixed(decimalCount)).toFixed(decimalCount);
  // A number without a unit may be a year or a code, and kelvins are written without a separator.
  if (unit === null || unit === 'K') return text;
  return text.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns `value` with its unit: "63%", "70.7 °F" or "812". */
export function formatQuantity(
  param: NumberFormat,
  value: number,
  temperatureUnit?: TemperatureUnit,
): string {
  const magnitude = formatMagnitude(param, value, temperatureUnit);
  const unit = getDisplayUnit(param, temperatureUnit);
  return unit === null
    ? magnitude
    : `${magnitude}${UNITS_WITHOUT_SPACE.has(unit) ? '' : ' '}${unit}`;
}
