import type { DeviceDefinition } from '../node/definitions';
import {
  acceptWrite,
  defineNameParam,
  definePowerParam,
  defineReadOnlyParam,
  defineWritableParam,
  repeatTask,
} from './standard-params';

const SAMPLE_INTERVAL_MS = 60_000;
const WATT_MS_PER_KWH = 3.6e9;
const TANK_PERCENT_PER_SAMPLE = { filling: 6, draining: -1 };

/** The pump fills the tank, and a float switch stops it. */
export const TANK: DeviceDefinition = {
  name: 'Water Tank',
  type: 'esp.device.other',
  primary: 'Level',
  params: [
    defineNameParam('Water Tank'),
    defineReadOnlyParam('Level', {
      dataType: 'int',
      bounds: { min: 0, max: 100 },
      initialValue: 64,
    }),
    defineWritableParam('Pump', { dataType: 'bool', uiType: 'esp.ui.toggle', initialValue: false }),
  ],
  handleWrite: acceptWrite,
  handleBoot(tank, node) {
    repeatTask(node, SAMPLE_INTERVAL_MS, () => {
      const change = TANK_PERCENT_PER_SAMPLE[tank.getValue('Pump') ? 'filling' : 'draining'];
      const level = Math.max(0, Math.min(100, Number(tank.getValue('Level')) + change));
      if (level === 100) tank.updateValue('Pump', false);
      node.reportValue(tank.definition.name, 'Level', level);
    });
  },
};

/** The counter is in RAM, so it restarts from 0 at boot. */
export const ENERGY_METER: DeviceDefinition = {
  name: 'Energy Meter',
  type: 'esp.device.other',
  primary: 'Power',
  params: [
    defineNameParam('Energy Meter'),
    defineReadOnlyParam('Power', { dataType: 'int', initialValue: 1433 }),
    defineReadOnlyParam('Energy', { dataType: 'float', initialValue: 0 }),
    defineReadOnlyParam('Voltage', { dataType: 'float', initialValue: 231.8 }),
    defineReadOnlyParam('Current', { dataType: 'float', initialValue: 6.18 }),
  ],
  handleBoot(meter, node) {
    repeatTask(node, SAMPLE_INTERVAL_MS, () => {
      const increase = (Number(meter.getValue('Power')) * SAMPLE_INTERVAL_MS) / WATT_MS_PER_KWH;
      const energy = Number(meter.getValue('Energy')) + increase;
      node.reportValue(meter.definition.name, 'Energy', Number(energy.toFixed(3)));
    });
  },
};

/** The stock temperature sensor, which makers reuse for any reading. */
function defineStockSensor(name: string, initialValue: number): DeviceDefinition {
  return {
    name,
    type: 'esp.device.temperature-sensor',
    primary: 'Temperature',
    params: [
      defineNameParam(name),
      defineReadOnlyParam('Temperature', {
        type: 'esp.param.temperature',
        dataType: 'float',
        initialValue,
      }),
    ],
  };
}

export const PLANT_SENSORS: DeviceDefinition[] = [
  defineStockSensor('Humidity', 63),
  defineStockSensor('LDR', 812),
  {
    name: 'Plant',
    type: 'esp.device.other',
    primary: 'Moisture',
    params: [
      defineNameParam('Plant'),
      defineReadOnlyParam('Moisture', { dataType: 'string', initialValue: 'Needs watering' }),
    ],
  },
];

function defineRelay(name: string, type: string): DeviceDefinition {
  return {
    name,
    type,
    primary: 'Power',
    params: [defineNameParam(name), definePowerParam(false)],
    handleWrite: acceptWrite,
  };
}

export const OUTLET = defineRelay('Outlet', 'esp.device.outlet');
export const RELAYS = [1, 2, 3, 4].map((number) =>
  defineRelay(`Relay ${number}`, 'esp.device.switch'),
);

/** Declares no primary param, and no bounds for its brightness. */
export const MINIMAL_LIGHT: DeviceDefinition = {
  name: 'Light',
  type: 'esp.device.lightbulb',
  params: [
    definePowerParam(true),
    defineWritableParam('Brightness', {
      type: 'esp.param.brightness',
      dataType: 'int',
      initialValue: 60,
    }),
  ],
  handleWrite: acceptWrite,
};

export const STEPPER_MOTOR: DeviceDefinition = {
  name: 'Motor',
  type: 'esp.device.other',
  primary: 'Steps',
  params: [
    defineNameParam('Motor'),
    defineWritableParam('Steps', {
      type: 'esp.param.range',
      dataType: 'int',
      bounds: { min: 0, max: 4000, step: 1 },
      uiType: 'esp.ui.slider',
      initialValue: 1200,
    }),
  ],
  handleWrite: acceptWrite,
};
