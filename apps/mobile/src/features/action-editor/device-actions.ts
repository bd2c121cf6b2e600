import {
  normalizeParamValue,
  PARAM_TYPES,
  type Device,
  type Param,
  type ParamValue,
  type ParamValues,
} from '@sdc/contracts';
import type { DeviceAddress } from '../../services';
import { listWritableParams } from '../controls';

export interface Setting {
  /** The param's name. */
  name: string;
  /** Null while the user has not chosen a valid value. */
  value: ParamValue;
}

/** What a scene or schedule sets on one device, in the form that the editor uses. */
export interface DeviceAction extends DeviceAddress {
  settings: Setting[];
}

export function getDeviceKey({ nodeId, deviceName }: DeviceAddress): string {
  return JSON.stringify([nodeId, deviceName]);
}

export function listDeviceActions(nodeId: string, action: ParamValues): DeviceAction[] {
  return Object.entries(action).map(([deviceName, values]) => ({
    nodeId,
    deviceName,
    settings: Object.entries(values).map(([name, value]) => ({ name, value })),
  }));
}

export function buildNodeAction(nodeId: string, deviceActions: DeviceAction[]): ParamValues {
  return Object.fromEntries(
    deviceActions
      .filter((deviceAction) => deviceAction.nodeId === nodeId)
      .map(({ deviceName, settings }) => [
        deviceName,
        Object.fromEntries(settings.map(({ name, value }) => [name, value])),
      ]),
  );
}

export function captureSetting(param: Param): Setting {
  const result = normalizeParamValue(param, param.uiType === 'trigger' ? true : param.value);
  return { name: param.name, value: result.isValid ? result.value : null };
}

/** Excludes triggers and write-only params, and free text and JSON, which hold configuration. */
function isPartOfState({ uiType, dataType, properties }: Param): boolean {
  const isConfiguration = uiType === 'text' && dataType !== 'int' && dataType !== 'float';
  return properties.includes('read') && uiType !== 'trigger' && !isConfiguration;
}

/**
 * Such a setting replaces the device's other ones, because Espressif's light switches on for any
 * brightness or colour, even beside `Power: false`.
 */
function isPowerOff({ type }: Param, value: ParamValue): boolean {
  return type === PARAM_TYPES.power && value === false;
}

export function changeSetting(settings: Setting[], param: Param, value: ParamValue): Setting[] {
  const newSetting = { name: param.name, value };
  if (isPowerOff(param, value)) return [newSetting];
  return settings.map((setting) => (setting.name === param.name ? newSetting : setting));
}

export function captureDeviceState(device: Device): DeviceAction {
  const params = listWritableParams(device).filter(isPartOfState);
  const offParam = params.find((param) => isPowerOff(param, param.value));
  const settings = (offParam ? [offParam] : params)
    .map(captureSetting)
    .filter(({ value }) => value !== null);
  return { nodeId: device.nodeId, deviceName: device.name, settings };
}

export function capturePrimarySetting(device: Device): DeviceAction {
  const params = listWritableParams(device);
  const param = params.find(({ name }) => name === device.primaryParam) ?? params[0];
  const settings = param ? [captureSetting(param)] : [];
  return { nodeId: device.nodeId, deviceName: device.name, settings };
}

export function hasSettings(device: Device): boolean {
  return listWritableParams(device).length > 0;
}
