import {
  DEVICE_KINDS,
  PARAM_TYPES,
  type ActivityDetail,
  type Device,
  type Param,
  type ParamValue,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { findByName } from '../../services';
import {
  describeKindChange,
  formatParamValue,
  getValueWording,
  type FormatContext,
} from '../controls';

const MAX_TEXT_LENGTH = 64;

export type ParamChange = Extract<ActivityDetail, { type: 'param.changed' }>;

/** A device can have several power params, or a primary param such as "Locked". */
function isMainPower(
  { kind, roles, primaryParam, params }: Device,
  { name, type }: Param,
): boolean {
  if (name === roles.power && DEVICE_KINDS[kind].mainRole === 'power') return true;
  if (type !== PARAM_TYPES.power) return false;
  return name === primaryParam || params.filter((param) => param.type === type).length === 1;
}

function classifyChange(device: Device, param: Param, value: ParamValue) {
  if (param.uiType === 'trigger') return 'triggered';
  if (param.uiType === 'hidden' || typeof value === 'object') return 'changed';
  if (typeof value === 'boolean') {
    if (isMainPower(device, param)) return value ? 'poweredOn' : 'poweredOff';
    return value ? 'enabled' : 'disabled';
  }
  // The value of a write-only param may be a secret, such as a PIN.
  if (!param.properties.includes('read')) return 'changed';
  if (value === '') return 'cleared';
  if (typeof value === 'string' && value.length > MAX_TEXT_LENGTH) return 'changed';
  return param.type === PARAM_TYPES.name ? 'renamed' : 'set';
}

export function isPowerChange(change: ParamChange, device: Device | undefined): boolean {
  const param = findByName(device?.params, change.param);
  if (!device || !param || getValueWording(device, param, change.value)) return false;
  return classifyChange(device, param, change.value).startsWith('powered');
}

function formatValue(param: Param, value: ParamValue, context: FormatContext): string {
  const text = formatParamValue(param, value, context);
  const isFreeText = typeof value === 'string' && param.validStrs === null;
  return isFreeText ? t('activity.quotedText', { text }) : text;
}

/** `actor` is null for a change at the device. New firmware may have removed the device or param. */
export function describeDeviceChange(
  change: ParamChange,
  context: FormatContext,
  actor: string | null,
): string {
  const { device } = context;
  const param = findByName(device?.params, change.param);
  const kindSentence = device && param && describeKindChange(device, param, change.value, actor);
  if (kindSentence !== undefined) return kindSentence;

  const kind = device && param ? classifyChange(device, param, change.value) : 'changed';
  const values = {
    device: device?.displayName ?? change.deviceName,
    param: param?.label ?? change.param,
    value: param ? formatValue(param, change.value, context) : '',
  };
  return actor === null
    ? t(`activity.atDevice.${kind}`, values)
    : t(`activity.byUser.${kind}`, { ...values, actor });
}
