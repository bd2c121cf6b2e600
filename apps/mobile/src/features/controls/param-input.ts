import {
  formatNumber,
  formatQuantity,
  fromDisplayValue,
  getDisplayUnit,
  normalizeParamValue,
  paramValueSchema,
  toDisplayValue,
  type NormalizedParamValue,
  type Param,
  type ParamValue,
  type TemperatureUnit,
} from '@sdc/contracts';
import { t } from '../../i18n';

const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** "1,500" is 1500 in some locales and 1.5 in others. */
const AMBIGUOUS_FLOAT_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const AMBIGUOUS_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const CONVERTED_DECIMAL_COUNT = 4;

function refuseInput(message: string): NormalizedParamValue {
  return { isValid: false, message };
}

function normalizeNumberText(input: string, unit: string | null): string {
  const text = input.normalize('NFKC').trim().toLowerCase();
  const suffix = (unit ?? '').normalize('NFKC').toLowerCase();
  return text
    .slice(0, text.endsWith(suffix) ? text.length - suffix.length : undefined)
    .trimEnd()
    .replace(/^[-−–]\s*/, '-')
    .replace(/ (?=\d{3}\b)/g, '');
}

function parseNumberInput(
  param: Param,
  input: string,
  temperatureUnit?: TemperatureUnit,
): NormalizedParamValue {
  const unit = getDisplayUnit(param, temperatureUnit);
  const text = normalizeNumberText(input, unit);
  if (!NUMBER_PATTERN.test(text)) return refuseInput(t('controls.errors.notNumber'));

  const value = Number(text.replace(',', '.'));
  if (param.dataType === 'int') {
    const isInteger = Number.isInteger(value) && !AMBIGUOUS_INTEGER_PATTERN.test(text);
    if (!isInteger) return refuseInput(t('controls.errors.notInteger'));
  } else if (AMBIGUOUS_FLOAT_PATTERN.test(text)) {
    const readings = { integer: text.replace(',', ''), decimal: text.replace(',', '.') };
    return refuseInput(t('controls.errors.ambiguousComma', readings));
  }
  if (unit === param.unit) return normalizeParamValue(param, value);
  const convertedValue = fromDisplayValue(param, value, temperatureUnit);
  return normalizeParamValue(param, Number(convertedValue.toFixed(CONVERTED_DECIMAL_COUNT)));
}

function parseJsonInput(param: Param, input: string): NormalizedParamValue {
  try {
    return normalizeParamValue(param, paramValueSchema.parse(JSON.parse(input)));
  } catch {
    const errorName = param.dataType === 'array' ? 'invalidArray' : 'invalidObject';
    return refuseInput(t(`controls.errors.${errorName}`));
  }
}

/** Returns the value to write for typed text, or the user-facing reason for refusing it. */
export function parseParamInput(
  param: Param,
  input: string,
  temperatureUnit?: TemperatureUnit,
): NormalizedParamValue {
  switch (param.dataType) {
    case 'int':
    case 'float':
      return parseNumberInput(param, input, temperatureUnit);
    case 'object':
    case 'array':
      return parseJsonInput(param, input);
    default:
      return normalizeParamValue(param, input);
  }
}

/** Like `parseParamInput`, but refuses a number outside the bounds instead of clamping it. */
export function parseBoundedInput(
  param: Param,
  input: string,
  temperatureUnit: TemperatureUnit,
): NormalizedParamValue {
  const result = parseNumberInput({ ...param, bounds: null }, input, temperatureUnit);
  if (!result.isValid || param.bounds === null) return result;
  const value = Number(result.value);
  const { min, max } = param.bounds;
  if (value >= min && value <= max) return normalizeParamValue(param, value);
  const limit = formatQuantity(param, value < min ? min : max, temperatureUnit);
  return refuseInput(t(`controls.errors.${value < min ? 'belowMin' : 'aboveMax'}`, { limit }));
}

/** Converts a temperature to the unit in which the user types it. */
export function toInputValue(
  param: Param,
  value: ParamValue,
  temperatureUnit?: TemperatureUnit,
): ParamValue {
  if (typeof value !== 'number' || getDisplayUnit(param, temperatureUnit) === param.unit)
    return value;
  return Number(
    toDisplayValue(param, value, temperatureUnit).toFixed(param.dataType === 'int' ? 0 : 2),
  );
}

/** Returns the editable text of `value`. */
export function formatParamInput(value: ParamValue): string {
  if (value === null) return '';
  if (typeof value === 'number') return formatNumber(value);
  return typeof value === 'string' ? value : JSON.stringify(value);
}
