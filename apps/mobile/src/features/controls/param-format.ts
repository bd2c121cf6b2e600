import { PARAM_TYPES, type Param, type ParamValue } from '@sdc/contracts';
import { t } from '../../i18n';
import { isWriteOnly } from './param-selection';

const FLOAT32_SIGNIFICANT_DIGIT_COUNT = 7;

const UNIT_BY_PARAM_TYPE = new Map<string | null, string>([
  [PARAM_TYPES.brightness, '%'],
  [PARAM_TYPES.saturation, '%'],
  [PARAM_TYPES.intensity, '%'],
  [PARAM_TYPES.hue, '°'],
  [PARAM_TYPES.colorTemperature, 'K'],
  [PARAM_TYPES.temperature, '°C'],
]);
const UNITS_WITHOUT_SPACE = new Set(['%', '°']);

export function getParamUnit({ type }: Pick<Param, 'type'>): string | undefined {
  return UNIT_BY_PARAM_TYPE.get(type);
}

/** Removes the float32 error of a reported value: 1234.56006 becomes "1234.56". */
export function formatNumber(value: number): string {
  return String(
    Number.isInteger(value) ? value : Number(value.toPrecision(FLOAT32_SIGNIFICANT_DIGIT_COUNT)),
  );
}

function formatQuantity(value: number, unit: string | undefined): string {
  if (unit === undefined) return formatNumber(value);
  return `${formatNumber(value)}${UNITS_WITHOUT_SPACE.has(unit) ? '' : ' '}${unit}`;
}

function formatBoolean({ uiType, type }: Param, value: boolean): string {
  const isCondition = uiType === 'label' && type !== PARAM_TYPES.power;
  if (isCondition) return value ? t('controls.yes') : t('controls.no');
  return value ? t('controls.on') : t('controls.off');
}

/** Returns `value` with its unit. Null is "Unknown", or an empty string for a write-only param. */
export function formatParamValue(param: Param, value: ParamValue): string {
  if (value === null) return isWriteOnly(param) ? '' : t('controls.unknown');
  switch (typeof value) {
    case 'boolean':
      return formatBoolean(param, value);
    case 'number':
      return formatQuantity(value, getParamUnit(param));
    case 'string':
      return value === '' ? t('controls.emptyText') : value;
    default:
      return JSON.stringify(value);
  }
}
