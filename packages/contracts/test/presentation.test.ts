import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  canPlayRole,
  DEVICE_ICONS,
  DEVICE_KINDS,
  deviceKindSchema,
  findRoleParam,
  formatQuantity,
  getAllOffParamName,
  listKindRoles,
  PARAM_TYPES,
  paramRoleSchema,
  presentDevice,
} from '../src';

function buildSetting(name, dataType, fields = {}) {
  const limits = { bounds: null, validStrs: null, maxItemCount: null };
  return {
    name,
    type: null,
    dataType,
    uiType: 'text',
    properties: ['read', 'write'],
    ...limits,
    ...fields,
  };
}

function buildReading(name, dataType = 'float', fields = {}) {
  return buildSetting(name, dataType, { uiType: 'label', properties: ['read'], ...fields });
}

function buildDevice(typeName, params, name = 'Device', displayName = name) {
  return {
    name,
    displayName,
    type: `esp.device.${typeName}`,
    declaredPrimaryParam: params[0]?.name ?? null,
    params,
  };
}

const POWER = buildSetting('Power', 'bool', { type: PARAM_TYPES.power });
const TEMPERATURE = buildReading('Temperature', 'float', { type: PARAM_TYPES.temperature });
const SETPOINT = buildSetting('Goal', 'float', { type: PARAM_TYPES.targetTemperature });
const PERCENT_RANGE = { bounds: { min: 0, max: 100, step: 1 } };

describe('default units', () => {
  it.each([
    ['Temperature Sensor', undefined, 'Temperature: 63 °C'],
    ['Temperature Sensor', 'Tool cupboard', 'Temperature: 63 °C'],
    ['Freezer', undefined, 'Temperature: 63 °C'],
    ['Living Room', undefined, 'Temperature: 63 °C'],
    ['soilTemp2', undefined, 'Temperature: 63 °C'],
    ['Battery temperature', undefined, 'Temperature: 63 °C'],
    ['Temp (°F)', undefined, 'Temperature: 63 °F'],
    ['TempF', 'Hall temperature', 'Temperature: 63 °F'],
    ['Humidity', undefined, 'Humidity: 63%'],
    ['Humidity', 'Bathroom', 'Humidity: 63%'],
    ['Temperature Sensor', 'Humidity', 'Humidity: 63%'],
    ['ROOM_HUMIDITY_1', undefined, 'ROOM_HUMIDITY_1: 63%'],
    ['LDR', undefined, 'LDR: 63'],
    ['LDR', 'Kitchen', 'LDR: 63'],
    ['MQ135', undefined, 'MQ135: 63'],
    ['Soil', undefined, 'Soil: 63'],
    ['Water level', undefined, 'Water level: 63'],
    ['Energy meter', undefined, 'Energy meter: 63'],
    ['Meter', undefined, 'Meter: 63'],
    ['Total usage', undefined, 'Total usage: 63'],
    ['Temp and humidity', undefined, 'Temperature: 63'],
    ['湿度', undefined, '湿度: 63'],
  ])('shows the stock sensor %s, renamed %s, as "%s"', (name, displayName, expectedText) => {
    const [param] = presentDevice(
      buildDevice('temperature-sensor', [TEMPERATURE], name, displayName),
    ).params;
    expect(`${param.label}: ${formatQuantity(param, 63)}`).toBe(expectedText);
  });

  it.each([
    ['Weather station', 'Humidity', '°C'],
    ['Humidity', 'Battery', '%'],
    ['LDR', 'Signal', null],
  ])(
    'gives the stock param of "%s" with a second param "%s" the unit %s',
    (name, paramName, expectedUnit) => {
      const device = buildDevice(
        'temperature-sensor',
        [TEMPERATURE, buildReading(paramName)],
        name,
      );
      expect(presentDevice(device).params[0].unit).toBe(expectedUnit);
    },
  );

  it.each([
    [buildReading('Power'), { unit: 'W', isCounter: false }],
    [buildReading('Energy'), { unit: 'kWh', isCounter: true }],
    [buildReading('Energy today (Wh)'), { label: 'Energy today', unit: 'Wh', isCounter: true }],
    [buildReading('power_kW'), { unit: 'kW' }],
    [buildReading('Power factor'), { unit: null }],
    [buildReading('Reactive power'), { unit: null }],
    [buildReading('Phase A'), { unit: null }],
    [buildReading('Battery'), { unit: null }],
    [buildReading('Battery', 'int', PERCENT_RANGE), { unit: '%', decimalCount: 0 }],
    [buildSetting('Power', 'int'), { unit: null }],
    [buildReading('Pressure', 'float', { type: PARAM_TYPES.temperature }), { unit: null }],
    [
      buildSetting('Dim', 'int', {
        type: PARAM_TYPES.brightness,
        bounds: { min: 0, max: 255, step: 1 },
      }),
      { unit: null },
    ],
  ])('presents the param $name', (param, expectedFields) => {
    expect(presentDevice(buildDevice('other', [POWER, param])).params[1]).toMatchObject(
      expectedFields,
    );
  });
});

describe('kinds', () => {
  it.each([
    ['lightbulb light', [POWER], 'light'],
    ['switch', [POWER], 'switch'],
    ['outlet plug socket', [POWER], 'outlet'],
    ['fan', [POWER], 'fan'],
    ['temperature-sensor', [TEMPERATURE], 'sensor'],
    [
      'lock garage-door-lock',
      [buildSetting('State', 'int', { type: PARAM_TYPES.lockState })],
      'lock',
    ],
    ['lock', [buildSetting('Locked', 'bool')], 'lock'],
    [
      'blinds-internal blinds-external',
      [buildSetting('Lift', 'int', { type: PARAM_TYPES.blindsPosition })],
      'cover',
    ],
    [
      'garage-door',
      [buildSetting('Door', 'int', { type: PARAM_TYPES.garagePosition })],
      'garageDoor',
    ],
    ['thermostat air-conditioner water-heater', [POWER, SETPOINT, TEMPERATURE], 'thermostat'],
    ['contact-sensor motion-sensor doorbell', [buildReading('State', 'bool')], 'binarySensor'],
    [
      'speaker tv set-top remote washer security-panel zigbee_gateway thread-br other',
      [POWER],
      'other',
    ],
    ['lock lightbulb thermostat', [buildSetting('Volume', 'int', PERCENT_RANGE)], 'other'],
  ])('maps %s to its kind (%#)', (typeNames, params, expectedKind) => {
    for (const typeName of typeNames.split(' ')) {
      const { kind, icon } = presentDevice(buildDevice(typeName, params));
      expect(kind, typeName).toBe(expectedKind);
      expect(icon === 'chip', typeName).toBe(typeName === 'other');
    }
  });

  it('recognises a tank and a meter by their names, but not the thermometer of a tank', () => {
    const tank = buildDevice(
      'other',
      [buildReading('Level', 'int', PERCENT_RANGE), buildSetting('Pump', 'bool')],
      'Tank',
    );
    expect(presentDevice(tank)).toMatchObject({
      kind: 'tank',
      roles: { level: 'Level', power: 'Pump' },
    });
    expect(getAllOffParamName(presentDevice(tank))).toBeUndefined();
    const meter = buildDevice(
      'other',
      [buildReading('Power'), buildReading('Energy')],
      'EnergyMeter',
    );
    expect(presentDevice(meter)).toMatchObject({
      kind: 'meter',
      roles: { reading: 'Power', counter: 'Energy' },
    });
    expect(
      presentDevice(buildDevice('temperature-sensor', [TEMPERATURE], 'Tank temperature')).kind,
    ).toBe('sensor');
  });

  it('gives an untyped target the unit of the current temperature', () => {
    const { params } = presentDevice(
      buildDevice('thermostat', [TEMPERATURE, buildSetting('Target', 'int')]),
    );
    expect(params.map(({ unit }) => unit)).toEqual(['°C', '°C']);
  });

  it('supplies the primary param and the bounds of a standard light', () => {
    const brightness = buildSetting('Brightness', 'int', { type: PARAM_TYPES.brightness });
    const light = presentDevice({
      ...buildDevice('lightbulb', [brightness, POWER]),
      declaredPrimaryParam: null,
    });
    expect(light).toMatchObject({
      primaryParam: 'Power',
      params: [{ unit: '%', ...PERCENT_RANGE }, {}],
    });
    expect(getAllOffParamName(light)).toBe('Power');
  });

  it.each(['pump', 'lock', 'garageDoor'])(
    'keeps a relay that is shown as a %s out of "All off"',
    (kind) => {
      const relay = presentDevice(buildDevice('switch', [POWER]), { kind });
      expect(relay.kind).toBe(kind);
      expect(getAllOffParamName(relay)).toBeUndefined();
    },
  );

  it.each(['switch', 'garage-door', 'other'])(
    'presents a %s whose only param is a lock state as a lock',
    (typeName) => {
      const params = [buildSetting('Bolt', 'bool', { type: PARAM_TYPES.lockState })];
      const device = buildDevice(typeName, params);
      expect(presentDevice(device)).toMatchObject({ kind: 'lock', roles: { lock: 'Bolt' } });
      expect(getAllOffParamName(presentDevice(device, { kind: 'switch' }))).toBeUndefined();
    },
  );

  it('gives no other param the role of one that a reflash removed', () => {
    const overrides = { kind: 'lock', roles: { lock: 'Bolt' } };
    expect(presentDevice(buildDevice('switch', [POWER]), overrides).kind).toBe('other');
  });
});

describe('any device with any overrides', () => {
  const nameArbitrary = fc.oneof(
    fc.constantFrom('Power', 'Temperature', 'Humidity', 'Tank', 'Energy (Wh)', '__proto__'),
    fc.string(),
  );
  const paramArbitrary = fc
    .tuple(
      fc.constantFrom(buildSetting, buildReading),
      nameArbitrary,
      fc.constantFrom('bool', 'int', 'float', 'string', 'array'),
      fc.constantFrom(null, ...Object.values(PARAM_TYPES)),
    )
    .map(([buildParam, name, dataType, type]) => buildParam(name, dataType, { type }));
  const deviceArbitrary = fc
    .tuple(
      fc.constantFrom('light', 'lock', 'thermostat', 'temperature-sensor', 'garage-door', 'other'),
      fc.uniqueArray(paramArbitrary, { selector: ({ name }) => name }),
      nameArbitrary,
      nameArbitrary,
    )
    .map((fields) => buildDevice(...fields));
  const overridesArbitrary = fc.record(
    {
      kind: fc.constantFrom(...deviceKindSchema.options),
      roles: fc.dictionary(fc.constantFrom(...paramRoleSchema.options), fc.option(nameArbitrary)),
      isInverted: fc.boolean(),
      params: fc.array(
        fc.record({
          name: nameArbitrary,
          unit: fc.constantFrom(null, '°F', 'kWh'),
          isHidden: fc.boolean(),
        }),
      ),
    },
    { requiredKeys: [] },
  );

  it('has the main role of its kind, and only params that can play their roles', () => {
    fc.assert(
      fc.property(deviceArbitrary, overridesArbitrary, (definition, overrides) => {
        const device = presentDevice(definition, overrides);
        expect(DEVICE_ICONS).toContain(device.icon);
        expect(device.kind === 'other' || DEVICE_KINDS[device.kind].mainRole in device.roles).toBe(
          true,
        );
        for (const role of Object.keys(device.roles)) {
          expect(listKindRoles(device.kind)).toContain(role);
          expect(canPlayRole(findRoleParam(device, role), role)).toBe(true);
        }
      }),
    );
  });

  it('keeps no trace of former overrides', () => {
    fc.assert(
      fc.property(
        deviceArbitrary,
        overridesArbitrary,
        overridesArbitrary,
        (definition, formerOverrides, overrides) => {
          const formerDevice = { ...definition, ...presentDevice(definition, formerOverrides) };
          expect(presentDevice(formerDevice, overrides)).toEqual(
            presentDevice(definition, overrides),
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});
