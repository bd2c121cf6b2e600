import { PARAM_TYPES, type Device } from '@sdc/contracts';
import { buildDevice } from '../node-builders';
import {
  buildParam,
  buildPowerParam,
  buildReadOnlyParam,
  buildSliderParam,
} from '../param-builders';

interface PowerState {
  isOn: boolean;
}

export function buildDimmableLight(
  displayName: string,
  { isOn }: PowerState,
  brightness: number,
): Device {
  return buildDevice('Light', {
    displayName,
    type: 'esp.device.lightbulb',
    params: [
      buildPowerParam(isOn),
      buildSliderParam('Brightness', { type: PARAM_TYPES.brightness, value: brightness }),
    ],
  });
}

export function buildColorLight(
  displayName: string,
  state: PowerState,
  brightness: number,
): Device {
  const light = buildDimmableLight(displayName, state, brightness);
  const bounds = { min: 0, max: 360, step: 1 };
  return {
    ...light,
    attributes: [{ name: 'Model', value: 'RGB-9' }],
    params: [
      ...light.params,
      buildSliderParam('Hue', { type: PARAM_TYPES.hue, uiType: 'hue', bounds, value: 42 }),
      buildReadOnlyParam('Power draw (W)', { value: 6.5 }),
      buildReadOnlyParam('Energy today (Wh)', { dataType: 'int', value: 18 }),
    ],
  };
}

export function buildSwitch(name: string, displayName: string, { isOn }: PowerState): Device {
  return buildDevice(name, { displayName, params: [buildPowerParam(isOn)] });
}

export function buildOutlet(name: string, displayName: string, state: PowerState): Device {
  return { ...buildSwitch(name, displayName, state), type: 'esp.device.outlet' };
}

export function buildFan(displayName: string): Device {
  const bounds = { min: 0, max: 5, step: 1 };
  return buildDevice('Fan', {
    displayName,
    type: 'esp.device.fan',
    params: [
      buildPowerParam(false),
      buildSliderParam('Speed', { type: PARAM_TYPES.speed, uiType: 'stepper', bounds, value: 2 }),
      buildParam('Mode', {
        dataType: 'string',
        uiType: 'dropdown',
        validStrs: ['Normal', 'Breeze', 'Night'],
        value: 'Normal',
      }),
    ],
  });
}

export function buildThermometer(displayName: string, value: number): Device {
  return buildDevice('Sensor', {
    displayName,
    type: 'esp.device.temperature-sensor',
    params: [buildReadOnlyParam('Temperature', { type: PARAM_TYPES.temperature, value })],
  });
}

export function buildSprinkler(displayName: string): Device {
  return buildDevice('Sprinkler', {
    displayName,
    type: 'esp.device.other',
    params: [
      buildPowerParam(false),
      buildParam('Water now', { uiType: 'trigger' }),
      buildParam('Rain delay', { uiType: 'pushButton' }),
      buildParam('Zone', { dataType: 'string', uiType: 'text', value: 'Vegetable beds' }),
      buildParam('Frost limit', { dataType: 'float', uiType: 'text', value: -1.5 }),
      buildParam('Calibration', { dataType: 'int', uiType: 'hidden', value: 7 }),
    ],
  });
}
