import { expect } from 'vitest';

export const REACHABLE = 'bridgedDeviceBasicInformation.reachable';
export const TRANSITION = { transitionTime: 0, optionsMask: {}, optionsOverride: {} };

/**
 * A case has two `values` of one param. The device reports the first, and a command sets the
 * second; without a command, the device reports that too. `states` are the same two values as an
 * adapter shows them.
 */
function definePowerCase(device, entity = `switch.${device}`, param = 'Power', label = device) {
  return {
    device,
    param,
    values: [false, true],
    homeAssistant: { entity, states: ['OFF', 'ON'], command: 'ON' },
    matter: { label, attribute: 'onOff.onOff', states: [false, true], request: ['onOff.on'] },
  };
}

function defineBrightnessCase(device) {
  return {
    device,
    param: 'Brightness',
    values: [10, 50],
    homeAssistant: {
      entity: `light.${device}`,
      states: [10, 50].map((value) => expect.stringContaining(`"brightness":${value},`)),
      command: '{"state":"ON","brightness":50}',
    },
    matter: {
      attribute: 'levelControl.currentLevel',
      states: [25, 127],
      request: ['levelControl.moveToLevelWithOnOff', { level: 127, ...TRANSITION }],
    },
  };
}

function defineLockCase(device, param, values) {
  return {
    device,
    param,
    values,
    homeAssistant: { entity: `lock.${device}`, states: ['LOCKED', 'UNLOCKED'], command: 'UNLOCK' },
    matter: {
      attribute: 'doorLock.lockState',
      states: [1, 2],
      request: ['doorLock.unlockDoor', {}],
    },
  };
}

function defineCoverCase(device, matter?) {
  return {
    device,
    param: 'Position',
    values: [0, 20],
    homeAssistant: {
      entity: `cover.${device}`,
      options: ['position_topic', 'set_position_topic'],
      states: ['0', '20'],
      command: '20',
    },
    matter,
  };
}

function defineReadingCase(device, param, entity, matter?) {
  const homeAssistant = { entity, states: ['30', '41'] };
  return { device, param, values: [30, 41], homeAssistant, matter };
}

function defineBinaryCase(device, param, attribute, states) {
  const homeAssistant = { entity: `binary_sensor.${device}`, states: ['OFF', 'ON'] };
  return { device, param, values: [false, true], homeAssistant, matter: { attribute, states } };
}

function defineSettingCase(device, param, platform, values) {
  const states = values.map(String);
  const entity = `${platform}.${device} ${param}`;
  return { device, param, values, homeAssistant: { entity, states, command: states[1] } };
}

function defineTopicPair(entity, prefix, states) {
  const options = [`${prefix}_state_topic`, `${prefix}_command_topic`];
  return { entity, options, states, command: states[1] };
}

function defineWritableAttribute(attribute, states) {
  return { attribute, states, request: [attribute, states[1]] };
}

export const KIND_CASES = [
  ...['Switch', 'Outlet', 'Irrigation', 'Relay 1', 'Relay 2', 'Relay 3', 'Relay 4'].map((device) =>
    definePowerCase(device),
  ),
  definePowerCase('Water Tank', 'switch.Water Tank Pump', 'Pump', 'Water Tank Pump'),
  definePowerCase('Fan', 'fan.Fan'),
  {
    device: 'Fan',
    param: 'Speed',
    values: [1, 4],
    homeAssistant: defineTopicPair('fan.Fan', 'percentage', ['1', '4']),
    matter: defineWritableAttribute('fanControl.percentSetting', [20, 80]),
  },
  defineBrightnessCase('Light'),
  defineBrightnessCase('Dimmer'),
  {
    device: 'Light',
    param: 'Hue',
    values: [0, 180],
    homeAssistant: {
      entity: 'light.Light',
      states: [0, 180].map((hue) => expect.stringContaining(`"color":{"h":${hue},`)),
      command: '{"state":"ON","color":{"h":180.2,"s":99.6}}',
    },
    matter: {
      attribute: 'colorControl.currentHue',
      states: [0, 127],
      request: [
        'colorControl.moveToHueAndSaturation',
        { hue: 127, saturation: 254, ...TRANSITION },
      ],
    },
  },
  defineLockCase('Lock', 'Lock State', [1, 0]),
  defineLockCase('Door', 'Locked', [true, false]),
  defineCoverCase('Garage Door'),
  defineCoverCase('Blinds', {
    attribute: 'windowCovering.currentPositionLiftPercent100ths',
    states: [10_000, 8000],
    request: ['windowCovering.goToLiftPercentage', { liftPercent100thsValue: 8000 }],
  }),
  {
    device: 'Thermostat',
    param: 'Setpoint',
    values: [18, 22.5],
    homeAssistant: defineTopicPair('climate.Thermostat', 'temperature', ['18', '22.5']),
    matter: defineWritableAttribute('thermostat.occupiedHeatingSetpoint', [1800, 2250]),
  },
  {
    device: 'Air Conditioner',
    param: 'Mode',
    values: ['Cool', 'Fan'],
    homeAssistant: defineTopicPair('climate.Air Conditioner', 'mode', ['cool', 'fan_only']),
    matter: defineWritableAttribute('thermostat.systemMode', [3, 7]),
  },
  defineBinaryCase('Contact Sensor', 'Open', 'booleanState.stateValue', [true, false]),
  defineBinaryCase('Motion Sensor', 'Motion', 'occupancySensing.occupancy', [
    { occupied: false },
    { occupied: true },
  ]),
  defineReadingCase('Temperature Sensor', 'Temperature', 'sensor.Temperature Sensor', {
    attribute: 'temperatureMeasurement.measuredValue',
    states: [3000, 4100],
  }),
  defineReadingCase('Humidity', 'Temperature', 'sensor.Humidity', {
    attribute: 'relativeHumidityMeasurement.measuredValue',
    states: [3000, 4100],
  }),
  defineReadingCase('LDR', 'Temperature', 'sensor.LDR'),
  defineReadingCase('Water Tank', 'Level', 'sensor.Water Tank Level'),
  defineReadingCase('Energy Meter', 'Power', 'sensor.Energy Meter Power'),
  {
    device: 'Plant',
    param: 'Moisture',
    values: ['Dry', 'Moist'],
    homeAssistant: { entity: 'sensor.Plant Moisture', states: ['Dry', 'Moist'] },
  },
  defineSettingCase('Motor', 'Steps', 'number', [5, 3000]),
  defineSettingCase('Irrigation', 'Mode', 'select', ['Auto', 'Eco']),
  defineSettingCase('Irrigation', 'Note', 'text', ['Roses', '{{ "Äpfel" }}']),
];
