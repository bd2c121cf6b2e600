import type { BoardClock } from '../board/board-clock';

/** As in the firmware, the value of an `object` or `array` param is its JSON text. */
export type FirmwareValue = boolean | number | string;

export interface ParamDefinition {
  name: string;
  type?: string;
  dataType: 'bool' | 'int' | 'float' | 'string' | 'object' | 'array';
  properties: ('read' | 'write' | 'time_series' | 'simple_ts')[];
  bounds?: { min?: number; max: number; step?: number };
  validStrs?: string[];
  uiType?: string;
  initialValue: FirmwareValue;
  /** Any other param returns to `initialValue` at boot. */
  isPersistent?: boolean;
}

/** What the firmware offers to application code for one device or service. */
export interface DeviceHandle {
  readonly definition: DeviceDefinition;
  getValue(paramName: string): FirmwareValue;
  updateValue(paramName: string, value: FirmwareValue): void;
}

/** What the firmware offers to application code for the whole node. */
export interface NodeHandle {
  readonly clock: BoardClock;
  getDevice(deviceName: string): DeviceHandle;
  applyWrite(jsonText: string): void;
  reportValue(deviceName: string, paramName: string, value: FirmwareValue): void;
  raiseAlert(text: string): void;
}

/** A device or a service; the firmware treats both alike. */
export interface DeviceDefinition {
  name: string;
  type: string;
  attributes?: Record<string, string>;
  primary?: string;
  params: ParamDefinition[];
  handleBoot?: (device: DeviceHandle, node: NodeHandle) => void;
  /** Without it, only the name param can be written. Updated params are reported afterwards. */
  handleWrite?: (write: ParamWrite, device: DeviceHandle, node: NodeHandle) => void;
}

export interface ParamWrite {
  paramName: string;
  value: FirmwareValue;
}

export interface BoardModel {
  /** `info.type` and `info.model` of the node config. */
  nodeType: string;
  projectName: string;
  devices: DeviceDefinition[];
  services: ('time' | 'schedule' | 'scenes' | 'system')[];
  handleButtonPress: (node: NodeHandle) => void;
}

export interface Sample {
  epochSeconds: number;
  value: FirmwareValue;
}
