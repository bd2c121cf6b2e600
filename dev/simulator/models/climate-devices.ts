import type { DeviceDefinition, DeviceHandle } from '../node/definitions';
import {
  acceptWrite,
  defineNameParam,
  definePowerParam,
  defineReadOnlyParam,
  defineWritableParam,
  repeatTask,
} from './standard-params';

const SAMPLE_INTERVAL_MS = 60_000;
const TEMPERATURE_STEP = 0.5;

interface ClimateOptions {
  type: string;
  /** The first one is the initial mode. */
  modes: [string, ...string[]];
  targetTemperature: number;
  /** The temperature of the room while the device is idle. */
  idleTemperature: number;
}

function getFinalTemperature(device: DeviceHandle, idleTemperature: number): number {
  const targetTemperature = Number(device.getValue('Setpoint'));
  switch (device.getValue('Power') ? device.getValue('Mode') : 'Off') {
    case 'Heat':
      return Math.max(idleTemperature, targetTemperature);
    case 'Cool':
      return Math.min(idleTemperature, targetTemperature);
    case 'Auto':
      return targetTemperature;
    default:
      return idleTemperature;
  }
}

function defineClimateDevice(
  name: string,
  { type, modes, targetTemperature, idleTemperature }: ClimateOptions,
): DeviceDefinition {
  return {
    name,
    type,
    primary: 'Setpoint',
    params: [
      defineNameParam(name),
      definePowerParam(true),
      defineWritableParam('Setpoint', {
        type: 'esp.param.setpoint-temperature',
        dataType: 'float',
        bounds: { min: 10, max: 30, step: TEMPERATURE_STEP },
        uiType: 'esp.ui.slider',
        initialValue: targetTemperature,
        isPersistent: true,
      }),
      defineReadOnlyParam('Temperature', {
        type: 'esp.param.temperature',
        dataType: 'float',
        initialValue: idleTemperature,
      }),
      defineWritableParam('Mode', {
        type: 'esp.param.ac-mode',
        dataType: 'string',
        validStrs: modes,
        uiType: 'esp.ui.dropdown',
        initialValue: modes[0],
      }),
    ],
    handleWrite: acceptWrite,
    handleBoot(device, node) {
      repeatTask(node, SAMPLE_INTERVAL_MS, () => {
        const temperature = Number(device.getValue('Temperature'));
        const direction = Math.sign(getFinalTemperature(device, idleTemperature) - temperature);
        if (direction === 0) return;
        node.reportValue(name, 'Temperature', temperature + direction * TEMPERATURE_STEP);
      });
    },
  };
}

export const THERMOSTAT = defineClimateDevice('Thermostat', {
  type: 'esp.device.thermostat',
  modes: ['Heat', 'Cool', 'Auto'],
  targetTemperature: 21,
  idleTemperature: 19.5,
});

export const AIR_CONDITIONER = defineClimateDevice('Air Conditioner', {
  type: 'esp.device.air-conditioner',
  modes: ['Cool', 'Dry', 'Fan'],
  targetTemperature: 23,
  idleTemperature: 26,
});
