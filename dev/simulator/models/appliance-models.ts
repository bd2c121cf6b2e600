import type { BoardModel, DeviceDefinition, NodeHandle } from '../node/definitions';
import { AIR_CONDITIONER, THERMOSTAT } from './climate-devices';
import {
  BLINDS,
  CONTACT_SENSOR,
  GARAGE_DOOR,
  LOCK,
  MOTION_SENSOR,
  SIMPLE_LOCK,
  toggleCover,
  toggleLockJam,
} from './entry-devices';
import {
  ENERGY_METER,
  MINIMAL_LIGHT,
  OUTLET,
  PLANT_SENSORS,
  RELAYS,
  STEPPER_MOTOR,
  TANK,
} from './maker-devices';
import { togglePower, toggleValue } from './standard-params';

function defineModel(
  nodeType: string,
  devices: DeviceDefinition[],
  handleButtonPress: (node: NodeHandle) => void,
): BoardModel {
  return {
    nodeType,
    projectName: nodeType.toLowerCase().replaceAll(' ', '_'),
    devices,
    services: devices.some(({ handleWrite }) => handleWrite) ? ['time', 'schedule', 'scenes'] : [],
    handleButtonPress,
  };
}

/** A board for each device kind, and for the ways in which makers depart from the standard types. */
export const APPLIANCE_MODELS = {
  outlet: defineModel('Outlet', [OUTLET], (node) => togglePower(node, OUTLET.name)),
  lock: defineModel('Lock', [LOCK], toggleLockJam),
  'simple-lock': defineModel('Simple Lock', [SIMPLE_LOCK], (node) =>
    toggleValue(node, SIMPLE_LOCK.name, 'Locked'),
  ),
  blinds: defineModel('Blinds', [BLINDS], (node) => toggleCover(node, BLINDS.name)),
  'garage-door': defineModel('Garage Door', [GARAGE_DOOR], (node) =>
    toggleCover(node, GARAGE_DOOR.name),
  ),
  thermostat: defineModel('Thermostat', [THERMOSTAT], (node) => togglePower(node, THERMOSTAT.name)),
  'air-conditioner': defineModel('Air Conditioner', [AIR_CONDITIONER], (node) =>
    togglePower(node, AIR_CONDITIONER.name),
  ),
  'contact-sensor': defineModel('Contact Sensor', [CONTACT_SENSOR], (node) =>
    toggleValue(node, CONTACT_SENSOR.name, 'Open'),
  ),
  'motion-sensor': defineModel('Motion Sensor', [MOTION_SENSOR], (node) =>
    toggleValue(node, MOTION_SENSOR.name, 'Motion'),
  ),
  tank: defineModel('Water Tank', [TANK], (node) => toggleValue(node, TANK.name, 'Pump')),
  'energy-meter': defineModel('Energy Meter', [ENERGY_METER], (node) =>
    node.reportValue(ENERGY_METER.name, 'Energy', 0),
  ),
  'plant-monitor': defineModel('Plant Monitor', PLANT_SENSORS, (node) =>
    node.reportValue('Plant', 'Moisture', 'Moist'),
  ),
  'relay-board': defineModel('Relay Board', RELAYS, (node) => togglePower(node, 'Relay 1')),
  'minimal-light': defineModel('Minimal Light', [MINIMAL_LIGHT], (node) =>
    togglePower(node, MINIMAL_LIGHT.name),
  ),
  'stepper-motor': defineModel('Stepper Motor', [STEPPER_MOTOR], (node) =>
    node.reportValue(STEPPER_MOTOR.name, 'Steps', 0),
  ),
};
