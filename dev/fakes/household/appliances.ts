import { PARAM_TYPES, PERCENT_BOUNDS, type Device, type Node, type Param } from '@sdc/contracts';
import { buildDevice } from '../node-builders';
import {
  buildParam,
  buildPowerParam,
  buildReadOnlyParam,
  buildSliderParam,
} from '../param-builders';

function buildAppliance(name: string, typeName: string, params: Param[]): Device {
  return buildDevice(name, { type: `esp.device.${typeName}`, params });
}

function buildTemperatureParam(value: number): Param {
  return buildReadOnlyParam('Temperature', { type: PARAM_TYPES.temperature, value });
}

function buildPercentageParam(name: string, value: number): Param {
  return buildReadOnlyParam(name, { dataType: 'int', bounds: PERCENT_BOUNDS, value });
}

export function listApplianceNodeFields(): Partial<Node>[] {
  const lock = buildAppliance('Front door', 'lock', [
    buildParam('Locked', { type: PARAM_TYPES.lockState, value: true }),
    buildPercentageParam('Battery', 82),
  ]);
  const thermostat = buildAppliance('Thermostat', 'thermostat', [
    buildSliderParam('Setpoint', {
      type: PARAM_TYPES.targetTemperature,
      dataType: 'float',
      bounds: { min: 10, max: 30, step: 0.5 },
      value: 21,
    }),
    buildTemperatureParam(19.5),
    buildPowerParam(true),
    buildParam('Mode', {
      type: PARAM_TYPES.airConditionerMode,
      dataType: 'string',
      uiType: 'dropdown',
      validStrs: ['Heat', 'Cool', 'Auto'],
      value: 'Heat',
    }),
  ]);
  const blinds = buildAppliance('Blinds', 'blinds-internal', [
    buildSliderParam('Position', { type: PARAM_TYPES.blindsPosition, value: 40 }),
  ]);
  const meter = buildAppliance('Energy meter', 'other', [
    buildReadOnlyParam('Power', { dataType: 'int', value: 1433 }),
    buildReadOnlyParam('Energy', { value: 5208.4 }),
    buildReadOnlyParam('Voltage', { value: 231.8 }),
    buildReadOnlyParam('Current', { value: 6.18 }),
  ]);
  const plantSensors = [
    buildAppliance('Water tank', 'other', [buildPercentageParam('Level', 64), buildParam('Pump')]),
    buildAppliance('Humidity', 'temperature-sensor', [buildTemperatureParam(58)]),
  ];
  return [
    { id: 'front-door', type: 'Lock', room: 'Hallway', devices: [lock] },
    { id: 'energy-meter', type: 'Energy Meter', room: 'Hallway', devices: [meter], services: [] },
    { id: 'thermostat', type: 'Thermostat', room: 'Living room', devices: [thermostat] },
    { id: 'blinds', type: 'Blinds', room: 'Living room', devices: [blinds] },
    {
      id: 'plant-monitor',
      name: 'Plant monitor',
      type: 'Plant Monitor',
      room: 'Garden',
      devices: plantSensors,
    },
  ];
}
