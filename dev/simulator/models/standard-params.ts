import type { DeviceHandle, NodeHandle, ParamDefinition, ParamWrite } from '../node/definitions';

type ParamOptions = Omit<ParamDefinition, 'name' | 'properties'>;

export function defineWritableParam(name: string, options: ParamOptions): ParamDefinition {
  return { name, properties: ['read', 'write'], ...options };
}

export function defineReadOnlyParam(name: string, options: ParamOptions): ParamDefinition {
  return { name, properties: ['read'], ...options };
}

export function defineNameParam(initialValue: string): ParamDefinition {
  return defineWritableParam('Name', {
    type: 'esp.param.name',
    dataType: 'string',
    initialValue,
    isPersistent: true,
  });
}

export function definePowerParam(initialValue: boolean): ParamDefinition {
  return defineWritableParam('Power', {
    type: 'esp.param.power',
    dataType: 'bool',
    uiType: 'esp.ui.toggle',
    initialValue,
  });
}

export function defineSliderParam(
  name: 'Brightness' | 'Hue' | 'Saturation' | 'Speed',
  { max, initialValue }: { max: number; initialValue: number },
): ParamDefinition {
  return defineWritableParam(name, {
    type: `esp.param.${name.toLowerCase()}`,
    dataType: 'int',
    bounds: { min: 0, max, step: 1 },
    uiType: name === 'Hue' ? 'esp.ui.hue-slider' : 'esp.ui.slider',
    initialValue,
  });
}

export function acceptWrite({ paramName, value }: ParamWrite, device: DeviceHandle): void {
  device.updateValue(paramName, value);
}

export function repeatTask(node: NodeHandle, intervalMs: number, runTask: () => void): void {
  node.clock.setTimer(intervalMs, () => {
    runTask();
    repeatTask(node, intervalMs, runTask);
  });
}

export function toggleValue(node: NodeHandle, deviceName: string, paramName: string): void {
  node.reportValue(deviceName, paramName, !node.getDevice(deviceName).getValue(paramName));
}

export function togglePower(node: NodeHandle, deviceName: string): void {
  toggleValue(node, deviceName, 'Power');
}
