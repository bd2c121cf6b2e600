import { createHash } from 'node:crypto';
import { isJsonObject, type Attribute, type DataType, type ParamDefinition } from '@sdc/contracts';

const PARAM_KEY_BYTE_COUNT = 6;

export interface ParamConfig {
  /** Result of `computeParamKey`. */
  key: number;
  definition: ParamDefinition;
}

/** A device or a service. Firmware addresses both by name, in one namespace. */
export interface DeviceConfig {
  name: string;
  type: string;
  isService: boolean;
  primaryParam: string | null;
  attributes: Attribute[];
  params: ReadonlyMap<string, ParamConfig>;
}

/** Immutable, because nodes with the same `hash` share one instance. */
export interface NodeConfig {
  /** Null until the node has sent a config. */
  hash: string | null;
  /** Null if the firmware has no name of its own. */
  name: string | null;
  type: string;
  model: string;
  fwVersion: string;
  /** Empty, like `chip`, if the firmware does not report it. */
  projectName: string;
  chip: string;
  /** The param that starts a firmware update in params mode. */
  updateUrlParam: { deviceName: string; param: string } | null;
  configVersion: string;
  /** The firmware is known to neither escape nor unescape JSON strings. */
  hasRawStrings: boolean;
  attributes: Attribute[];
  devices: ReadonlyMap<string, DeviceConfig>;
}

export const EMPTY_NODE_CONFIG: NodeConfig = {
  hash: null,
  name: null,
  type: '',
  model: '',
  fwVersion: '',
  projectName: '',
  chip: '',
  updateUrlParam: null,
  configVersion: '',
  hasRawStrings: false,
  attributes: [],
  devices: new Map(),
};

/** Returns the fixed-width key under which a node's values and samples of one param are stored. */
export function computeParamKey(deviceName: string, paramName: string): number {
  const digest = createHash('sha256')
    .update(JSON.stringify([deviceName, paramName]))
    .digest();
  return digest.readUIntBE(0, PARAM_KEY_BYTE_COUNT);
}

export function listParamKeys(config: NodeConfig): number[] {
  return [...config.devices.values()].flatMap(({ params }) =>
    [...params.values()].map(({ key }) => key),
  );
}

export function isValueOfDataType(value: unknown, dataType: DataType): boolean {
  switch (dataType) {
    case 'bool':
      return typeof value === 'boolean';
    case 'int':
    case 'float':
      return Number.isFinite(value);
    case 'string':
      return typeof value === 'string';
    case 'array':
      return Array.isArray(value);
    case 'object':
      return isJsonObject(value);
  }
}
