import {
  getLockDirection,
  getLockValue,
  normalizeParamValue,
  PARAM_TYPES,
  type Assignment,
  type Device,
  type Param,
  type ParamValue,
  type ParamValues,
} from '@sdc/contracts';
import { findByName, type DeviceAddress } from '../../services';
import { canWriteUnlock, listWritableParams } from '../controls/eager';

export interface Setting {
  /** The param's name. */
  name: string;
  /** Null while the user has not chosen a valid value. */
  value: ParamValue;
}

/** What a scene or schedule sets on one device, in the form that the editor uses. */
export interface DeviceAction extends DeviceAddress {
  settings: Setting[];
  /** Not saved. The editor restores them when the action no longer switches the device off. */
  suspendedSettings?: Setting[];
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

export function groupAssignments(assignments: Assignment[]): DeviceAction[] {
  const actionsByDevice = new Map<string, DeviceAction>();
  for (const { param: name, value, ...address } of assignments) {
    const action = actionsByDevice.get(getDeviceKey(address)) ?? { ...address, settings: [] };
    action.settings.push({ name, value });
    actionsByDevice.set(getDeviceKey(address), action);
  }
  return [...actionsByDevice.values()];
}

export function listAssignments(deviceActions: DeviceAction[]): Assignment[] {
  return deviceActions.flatMap(({ nodeId, deviceName, settings }) =>
    settings.map(({ name, value }) => ({ nodeId, deviceName, param: name, value })),
  );
}

/** A lock starts at Lock whatever its state, so that an action unlocks only if the user chose so. */
export function captureSetting(device: Device, param: Param): Setting {
  const lockDirection = getLockDirection(device, param);
  if (lockDirection)
    return { name: param.name, value: getLockValue(lockDirection, param, 'locked') };
  const result = normalizeParamValue(param, param.uiType === 'trigger' ? true : param.value);
  return { name: param.name, value: result.isValid ? result.value : null };
}

/** Excludes triggers and write-only params, and free text and JSON, which hold configuration. */
function isPartOfState({ uiType, dataType, properties }: Param): boolean {
  const isConfiguration = uiType === 'text' && dataType !== 'int' && dataType !== 'float';
  return properties.includes('read') && uiType !== 'trigger' && !isConfiguration;
}

/**
 * Such a setting excludes the device's other ones, because Espressif's light switches on for any
 * brightness or colour, even beside `Power: false`.
 */
export function findPowerOffSetting(settings: Setting[], params: Param[]): Setting | undefined {
  return settings.find(
    ({ name, value }) => value === false && findByName(params, name)?.type === PARAM_TYPES.power,
  );
}

/** Every edit passes through this function, so that none combines Off with another setting. */
export function replaceSettings(
  { suspendedSettings = [], ...action }: DeviceAction,
  newSettings: Setting[],
  params: Param[],
): DeviceAction {
  const restoredSettings = suspendedSettings.filter(({ name }) => !findByName(newSettings, name));
  const settings = [...newSettings, ...restoredSettings];
  const offSetting = findPowerOffSetting(settings, params);
  if (offSetting === undefined || settings.length === 1) return { ...action, settings };
  const otherSettings = settings.filter((setting) => setting !== offSetting);
  return { ...action, settings: [offSetting], suspendedSettings: otherSettings };
}

/** Replaces the setting of the same name, or appends `newSetting`. */
export function upsertSetting(settings: Setting[], newSetting: Setting): Setting[] {
  if (!findByName(settings, newSetting.name)) return [...settings, newSetting];
  return settings.map((setting) => (setting.name === newSetting.name ? newSetting : setting));
}

export function captureDeviceState(device: Device): DeviceAction {
  const params = listWritableParams(device).filter(isPartOfState);
  const currentSettings = params.flatMap((param) => {
    const setting = captureSetting(device, param);
    return setting.value === null || canWriteUnlock(device, param, setting.value) ? [] : setting;
  });
  const offSetting = findPowerOffSetting(currentSettings, params);
  const settings = offSetting ? [offSetting] : currentSettings;
  return { nodeId: device.nodeId, deviceName: device.name, settings };
}

export function capturePrimarySetting(device: Device): DeviceAction {
  const params = listWritableParams(device);
  const param =
    params.find(({ name }) => name === (device.roles.lock ?? device.primaryParam)) ?? params[0];
  const settings = param ? [captureSetting(device, param)] : [];
  return { nodeId: device.nodeId, deviceName: device.name, settings };
}

export function hasSettings(device: Device): boolean {
  return listWritableParams(device).length > 0;
}
