import type { DeviceDefinition } from '../node/definitions';
import {
  acceptWrite,
  defineNameParam,
  definePowerParam,
  defineSliderParam,
  repeatTask,
} from './standard-params';

const SAMPLE_INTERVAL_MS = 60_000;
/** Espressif's example sweeps from 1 to 99 °C; these bounds keep the value plausible for a room. */
const TEMPERATURE_SWEEP = { min: 23, max: 26, step: 0.5 };

export const LIGHT: DeviceDefinition = {
  name: 'Light',
  type: 'esp.device.lightbulb',
  primary: 'Power',
  params: [
    defineNameParam('Light'),
    definePowerParam(true),
    defineSliderParam('Brightness', { max: 100, initialValue: 25 }),
    defineSliderParam('Hue', { max: 360, initialValue: 180 }),
    defineSliderParam('Saturation', { max: 100, initialValue: 100 }),
  ],
  handleWrite(write, light, node) {
    // Espressif's example switches the light on for any colour or brightness write, even if the
    // same message sets Power to false.
    if (write.paramName !== 'Power' && !light.getValue('Power')) {
      node.reportValue('Light', 'Power', true);
    }
    acceptWrite(write, light);
  },
};

export const SWITCH: DeviceDefinition = {
  name: 'Switch',
  type: 'esp.device.switch',
  primary: 'Power',
  params: [defineNameParam('Switch'), definePowerParam(true)],
  handleWrite: acceptWrite,
};

export const MAX_FAN_SPEED = 5;

export const FAN: DeviceDefinition = {
  name: 'Fan',
  type: 'esp.device.fan',
  primary: 'Power',
  params: [
    defineNameParam('Fan'),
    definePowerParam(false),
    defineSliderParam('Speed', { max: MAX_FAN_SPEED, initialValue: 3 }),
  ],
  handleWrite: acceptWrite,
};

export const TEMPERATURE_SENSOR: DeviceDefinition = {
  name: 'Temperature Sensor',
  type: 'esp.device.temperature-sensor',
  primary: 'Temperature',
  params: [
    defineNameParam('Temperature Sensor'),
    {
      name: 'Temperature',
      type: 'esp.param.temperature',
      dataType: 'float',
      properties: ['read', 'time_series'],
      uiType: 'esp.ui.text',
      initialValue: 25,
    },
  ],
  handleBoot(sensor, node) {
    const { min, max, step } = TEMPERATURE_SWEEP;
    let delta = step;
    repeatTask(node, SAMPLE_INTERVAL_MS, () => {
      const temperature = Number(sensor.getValue('Temperature')) + delta;
      if (temperature >= max) delta = -step;
      if (temperature <= min) delta = step;
      node.reportValue(sensor.definition.name, 'Temperature', temperature);
    });
  },
};
