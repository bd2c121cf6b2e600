import {
  canPerformNodeAction,
  DEVICE_KINDS,
  getBinarySensorClass,
  getLockValue,
  getPositionValue,
  readBinaryState,
  readLockState,
  readOpenPercent,
  type BinarySensorClass,
  type Device,
  type LockState,
  type Node,
  type Param,
} from '@sdc/contracts';
import { hash } from 'node:crypto';
import { buildParamCommand, createBooleanControl, type Control } from './controls';
import { buildFan, type Fan } from './fan';
import { buildLight, type Light } from './light';
import { ParamPool } from './param-pool';
import { buildThermostat, type Thermostat } from './thermostat';

export const STABLE_ID_LENGTH = 16;

export interface Switch {
  type: 'switch';
  power: Control<boolean>;
  isOutlet: boolean;
  /** Set if it switches only a part of the device, such as the pump of a tank. */
  label: string | null;
}

export interface Lock {
  type: 'lock';
  state: Control<LockState, 'locked' | 'unlocked'>;
}

export interface Cover {
  type: 'cover';
  isGarageDoor: boolean;
  /** False for a relay, which only opens and closes. */
  hasPosition: boolean;
  openPercent: Control<number>;
}

export interface BinarySensor extends Pick<Param, 'updatedAt'> {
  type: 'binarySensor';
  sensorClass: BinarySensorClass;
  /** Open, detected or pressed. */
  isActive: boolean | null;
}

/** The main function of a device. */
export type Capability = Switch | Light | Fan | Lock | Cover | Thermostat | BinarySensor;

export interface DeviceModel
  extends Pick<Device, 'nodeId' | 'displayName' | 'room'>, Pick<Node, 'model' | 'fwVersion'> {
  id: string;
  deviceName: string;
  isAvailable: boolean;
  canControl: boolean;
  /** Alerts belong to a node, and appear on its first device. */
  hasAlerts: boolean;
  capability: Capability | undefined;
  /** The visible params that `capability` does not cover. */
  params: Param[];
  /** The one of `params` that stands for the device, such as the reading of a sensor. */
  mainParam: Param | undefined;
}

/** `names` must not include a display name, so that the id survives a rename. */
export function createStableId(...names: string[]): string {
  return hash('sha256', JSON.stringify(names)).slice(0, STABLE_ID_LENGTH);
}

export function isDoorbell(capability: Capability | undefined): capability is BinarySensor {
  return capability?.type === 'binarySensor' && capability.sensorClass === 'doorbell';
}

function buildLock(device: Device, param: Param): Lock {
  return {
    type: 'lock',
    state: {
      value: readLockState(device, param.value),
      buildCommand: (state) => buildParamCommand(param, getLockValue(device, param, state)),
    },
  };
}

function buildCover(device: Device, param: Param): Cover {
  return {
    type: 'cover',
    isGarageDoor: device.kind === 'garageDoor',
    hasPosition: param.dataType !== 'bool',
    openPercent: {
      value: readOpenPercent(device, param, param.value),
      buildCommand: (percent) => buildParamCommand(param, getPositionValue(device, param, percent)),
    },
  };
}

function buildCapability(device: Device, pool: ParamPool): Capability | undefined {
  const { mainRole = 'power' } = DEVICE_KINDS[device.kind];
  const isGauge = mainRole === 'reading' || mainRole === 'level';
  const param = pool.takeByRole(isGauge ? 'power' : mainRole);
  if (param === undefined) return undefined;
  switch (device.kind) {
    case 'light':
      return buildLight(param, pool);
    case 'fan':
      return buildFan(param, pool);
    case 'lock':
      return buildLock(device, param);
    case 'cover':
    case 'garageDoor':
      return buildCover(device, param);
    case 'thermostat':
      return buildThermostat(param, pool, device.icon);
    case 'binarySensor':
      return {
        type: 'binarySensor',
        sensorClass: getBinarySensorClass(device),
        isActive: readBinaryState(device, param.value),
        updatedAt: param.updatedAt,
      };
    default:
      return {
        type: 'switch',
        power: createBooleanControl(param),
        isOutlet: device.kind === 'outlet',
        label: isGauge ? param.label : null,
      };
  }
}

export function buildDeviceModel(
  node: Node,
  device: Device,
  isServerReachable: boolean,
): DeviceModel {
  const pool = new ParamPool(device);
  const capability = buildCapability(device, pool);
  return {
    id: createStableId(node.id, device.name),
    nodeId: node.id,
    deviceName: device.name,
    displayName: device.displayName,
    room: device.room,
    model: node.model,
    fwVersion: node.fwVersion,
    isAvailable: isServerReachable && node.online,
    canControl: canPerformNodeAction(node.access, 'control', Date.now()),
    hasAlerts: device === node.devices[0],
    capability,
    params: pool.listVisibleParams(),
    mainParam: device.kind === 'sensor' ? pool.findByRole('reading') : undefined,
  };
}
