import {
  getServiceActions,
  isJsonObject,
  SERVICE_TYPES,
  type ParamValue,
  type ParamValues,
  type ServiceActions,
} from '@sdc/contracts';
import type { DeviceConfig, NodeConfig } from '../configs/node-config';

const DEVICE_ACTIONS: ServiceActions = { read: 'read', write: 'control' };
const UNDECLARED_DEVICE_ACTIONS: ServiceActions = { read: 'manage', write: 'manage' };

/** An undeclared name may have been a restricted service before the node was reflashed. */
export function getRequiredActions(device: DeviceConfig | undefined): ServiceActions {
  if (device === undefined) return UNDECLARED_DEVICE_ACTIONS;
  return device.isService ? getServiceActions(device.type) : DEVICE_ACTIONS;
}

export function isAutomationService({ type }: DeviceConfig): boolean {
  return type === SERVICE_TYPES.scenes || type === SERVICE_TYPES.schedule;
}

/** Returns the values by device name that a stored scene or schedule writes. */
export function getEntryAction(entry: unknown): Record<string, unknown> {
  return isJsonObject(entry) && isJsonObject(entry.action) ? entry.action : {};
}

export function listActionTargets(config: NodeConfig, entry: unknown) {
  return Object.keys(getEntryAction(entry)).map((deviceName) => config.devices.get(deviceName));
}

/** Whether everybody who may read the node may read `device`. */
export function isUnrestrictedDevice(device: DeviceConfig | undefined): device is DeviceConfig {
  return getRequiredActions(device).read === 'read';
}

/** Removes the scenes and schedules whose action holds a value of a restricted service. */
export function omitRestrictedEntries(config: NodeConfig, device: DeviceConfig, value: ParamValue) {
  if (!isAutomationService(device) || !Array.isArray(value)) return value;
  return value.filter((entry) => listActionTargets(config, entry).every(isUnrestrictedDevice));
}

/** Returns the part of a report that needs no `manage` access, or null if there is none. */
export function omitRestrictedValues(config: NodeConfig, values: ParamValues): ParamValues | null {
  const deviceEntries = Object.entries(values).flatMap(([deviceName, deviceValues]) => {
    const device = config.devices.get(deviceName);
    if (!isUnrestrictedDevice(device)) return [];
    const paramEntries = Object.entries(deviceValues).map(
      ([paramName, value]) => [paramName, omitRestrictedEntries(config, device, value)] as const,
    );
    return [[deviceName, Object.fromEntries(paramEntries)] as const];
  });
  return deviceEntries.length === 0 ? null : Object.fromEntries(deviceEntries);
}
