import {
  formatQuantity,
  PARAM_TYPES,
  type Device,
  type Param,
  type ParamValue,
  type TemperatureUnit,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { isWriteOnly } from './param-selection';
import { getValueWording } from './value-wording';

export interface FormatContext {
  /** Supplies the wording of its kind, such as "Locked". */
  device?: Device;
  /** Without it, a temperature keeps the param's unit. */
  temperatureUnit?: TemperatureUnit;
}

function formatBoolean({ uiType, type }: Param, value: boolean): string {
  const isCondition = uiType === 'label' && type !== PARAM_TYPES.power;
  if (isCondition) return value ? t('controls.yes') : t('controls.no');
  return value ? t('controls.on') : t('controls.off');
}

/** Returns `value` with its unit. Null is "Unknown", or an empty string for a write-only param. */
export function formatParamValue(
  param: Param,
  value: ParamValue,
  { device, temperatureUnit }: FormatContext = {},
): string {
  if (value === null) return isWriteOnly(param) ? '' : t('controls.unknown');
  const wording = device && getValueWording(device, param, value);
  if (wording) return wording.state;
  switch (typeof value) {
    case 'boolean':
      return formatBoolean(param, value);
    case 'number':
      return formatQuantity(param, value, temperatureUnit);
    case 'string':
      return value === '' ? t('controls.emptyText') : value;
    default:
      return JSON.stringify(value);
  }
}
