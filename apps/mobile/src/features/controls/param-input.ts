import {
  normalizeParamValue,
  paramValueSchema,
  type NormalizedParamValue,
  type Param,
  type ParamValue,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { formatNumber, getParamUnit } from './param-format';

const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** "1,500" is 1500 in some locales and 1.5 in others. */
const AMBIGUOUS_FLOAT_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const AMBIGUOUS_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function refuseInput(message: string): NormalizedParamValue {
  return { isValid: false, message };
}

function normalizeNumberText(text: string, unit = ''): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`${unit}$`, 'i'), '')
    .trimEnd()
    .replace(/^[-−–]\s*/, '-')
    .replace(/ (?=\d{3}\b)/g, '');
}

function parseNumberInput(param: Param, input: string): NormalizedParamValue {
  const text = normalizeNumberText(input, getParamUnit(param));
  if (!NUMBER_PATTERN.test(text)) return refuseInput(t('controls.errors.notNumber'));

  const value = Number(text.replace(',', '.'));
  if (param.dataType === 'int') {
    const isInteger = Number.isInteger(value) && !AMBIGUOUS_INTEGER_PATTERN.test(text);
    if (!isInteger) return refuseInput(t('controls.errors.notInteger'));
  } else if (AMBIGUOUS_FLOAT_PATTERN.test(text)) {
    const readings = { integer: text.replace(',', ''), decimal: text.replace(',', '.') };
    return refuseInput(t('controls.errors.ambiguousComma', readings));
  }
  return normalizeParamValue(param, value);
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
export function parseParamInput(param: Param, input: string): NormalizedParamValue {
  switch (param.dataType) {
    case 'int':
    case 'float':
      return parseNumberInput(param, input);
    case 'object':
    case 'array':
      return parseJsonInput(param, input);
    default:
      return normalizeParamValue(param, input);
  }
}

/** Returns the editable text of `value`. */
export function formatParamInput(value: ParamValue): string {
  if (value === null) return '';
  if (typeof value === 'number') return formatNumber(value);
  return typeof value === 'string' ? value : JSON.stringify(value);
}
