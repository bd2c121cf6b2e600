import { PARAM_TYPES, type Device, type Param } from '@sdc/contracts';
import { t } from '../../../i18n';
import {
  formatControlValue,
  formatParamValue,
  isSwitchParam,
  listWritableParams,
  type ParamBinding,
} from '../../controls';

const READING_DIGIT_COUNT = 3;

/** Rounds a number to fit a tile: 21.537 becomes "21.5", and 1013.25 becomes "1013". */
export function formatReading(value: number): string {
  const isLarge = Math.abs(value) >= 10 ** (READING_DIGIT_COUNT - 1);
  return String(isLarge ? Math.round(value) : Number(value.toPrecision(READING_DIGIT_COUNT)));
}

function describePoweredOnState(device: Device): string {
  const levelParam = listWritableParams(device).find(
    ({ type, properties }) =>
      (type === PARAM_TYPES.brightness || type === PARAM_TYPES.speed) &&
      properties.includes('read'),
  );
  if (typeof levelParam?.value !== 'number' || levelParam.isUnconfirmed) return t('controls.on');
  const level = formatParamValue(levelParam, levelParam.value);
  return levelParam.type === PARAM_TYPES.speed
    ? t('devices.tile.onWithSpeed', { level })
    : t('devices.tile.onWithBrightness', { level });
}

/** Returns the line under a tile's name. A number is shown apart, so its line only names it. */
export function describePrimaryParam(
  device: Device,
  param: Param,
  { value, isBusy, isLastKnown }: ParamBinding,
): string {
  if (typeof value === 'number') return param.name;
  const valueText = formatControlValue({ param, value, isLastKnown });
  if (isLastKnown) return valueText;
  if (!isSwitchParam(param)) {
    return t('devices.tile.paramValue', { name: param.name, value: valueText });
  }
  if (isBusy) return value === true ? t('devices.tile.turningOn') : t('devices.tile.turningOff');
  return value === true ? describePoweredOnState(device) : valueText;
}
