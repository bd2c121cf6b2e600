import { z } from 'zod';
import type { BoardModel } from '../node/definitions';
import { APPLIANCE_MODELS } from './appliance-models';
import { IRRIGATION_CONTROLLER } from './irrigation-controller';
import { FAN, LIGHT, MAX_FAN_SPEED, SWITCH, TEMPERATURE_SENSOR } from './standard-devices';
import { togglePower } from './standard-params';

export const modelNameSchema = z.enum([
  'light',
  'switch',
  'fan',
  'sensor',
  'multi-device',
  'all-controls',
  'outlet',
  'lock',
  'simple-lock',
  'blinds',
  'garage-door',
  'thermostat',
  'air-conditioner',
  'contact-sensor',
  'motion-sensor',
  'tank',
  'energy-meter',
  'plant-monitor',
  'relay-board',
  'minimal-light',
  'stepper-motor',
]);
export type ModelName = z.infer<typeof modelNameSchema>;

/** The light, switch and sensor have the params and services of Espressif's examples. */
export const BOARD_MODELS: Record<ModelName, BoardModel> = {
  light: {
    nodeType: 'Lightbulb',
    projectName: 'led_light',
    devices: [LIGHT],
    services: ['time', 'schedule', 'scenes', 'system'],
    handleButtonPress: (node) => togglePower(node, LIGHT.name),
  },
  switch: {
    nodeType: 'Switch',
    projectName: 'switch',
    devices: [SWITCH],
    services: ['time', 'schedule', 'scenes'],
    handleButtonPress: (node) => togglePower(node, SWITCH.name),
  },
  fan: {
    nodeType: 'Fan',
    projectName: 'fan',
    devices: [FAN],
    services: ['time', 'schedule', 'scenes'],
    handleButtonPress(node) {
      const speed = (Number(node.getDevice(FAN.name).getValue('Speed')) + 1) % (MAX_FAN_SPEED + 1);
      node.reportValue(FAN.name, 'Speed', speed);
      node.reportValue(FAN.name, 'Power', speed > 0);
    },
  },
  sensor: {
    nodeType: 'Temperature Sensor',
    projectName: 'temperature_sensor',
    devices: [TEMPERATURE_SENSOR],
    services: [],
    handleButtonPress(node) {
      const temperature = Number(node.getDevice(TEMPERATURE_SENSOR.name).getValue('Temperature'));
      node.reportValue(TEMPERATURE_SENSOR.name, 'Temperature', temperature + 1);
    },
  },
  'multi-device': {
    nodeType: 'Multi Device',
    projectName: 'multi_device',
    devices: [SWITCH, LIGHT, FAN, TEMPERATURE_SENSOR],
    services: ['time', 'schedule', 'scenes', 'system'],
    handleButtonPress: (node) => togglePower(node, SWITCH.name),
  },
  'all-controls': {
    nodeType: 'Irrigation Controller',
    projectName: 'irrigation',
    devices: [IRRIGATION_CONTROLLER],
    services: ['time', 'schedule', 'scenes', 'system'],
    handleButtonPress(node) {
      const isTankEmpty = !node.getDevice(IRRIGATION_CONTROLLER.name).getValue('Tank empty');
      node.reportValue(IRRIGATION_CONTROLLER.name, 'Tank empty', isTankEmpty);
      if (isTankEmpty) node.raiseAlert('The water tank is empty');
    },
  },
  ...APPLIANCE_MODELS,
};
