import { describe, expect, it } from 'vitest';
import { useInstallation } from './support/installation';
import { REACHABLE, TRANSITION } from './support/kind-cases';
import { checkAllKinds } from './support/kind-checks';

const installation = useInstallation();

it('controls every simulated kind through both adapters, in both directions', async () => {
  await checkAllKinds(installation.household, installation);
  expect(installation.connector.lines.error).toEqual([]);
});

it.each([
  ['switch.Outlet', { device_class: 'outlet' }],
  ['light.Dimmer', { supported_color_modes: ['brightness'], brightness_scale: 100 }],
  ['fan.Fan', { speed_range_min: 1, speed_range_max: 5 }],
  ['cover.Garage Door', { device_class: 'garage', payload_stop: null }],
  ['climate.Thermostat', { modes: ['off', 'heat', 'cool', 'auto'], min_temp: 10, max_temp: 30 }],
  ['binary_sensor.Contact Sensor', { device_class: 'opening' }],
  ['sensor.Humidity', { device_class: 'humidity', unit_of_measurement: '%' }],
  ['sensor.Lock Battery', { device_class: 'battery', state_class: 'measurement' }],
  ['sensor.Energy Meter Energy', { device_class: 'energy', state_class: 'total_increasing' }],
  ['number.Irrigation Frost limit', { min: -(2 ** 31), step: 0.001 }],
])('describes %s to Home Assistant', async (id, expectedConfig) => {
  await expect
    .poll(() => installation.homeAssistant.findEntity(id)?.config)
    .toMatchObject(expectedConfig);
});

describe('Matter bridge', () => {
  it.each([
    [
      'Light',
      'colorControl.moveToColorTemperature',
      { colorTemperatureMireds: 370, ...TRANSITION },
      'Hue',
      expect.closeTo(30, -1.3),
    ],
    [
      'Light',
      'colorControl.moveToColor',
      { colorX: 9830, colorY: 3932, ...TRANSITION },
      'Hue',
      expect.closeTo(240, -1.5),
    ],
    ['Light', 'levelControl.moveToLevelWithOnOff', { level: 0, ...TRANSITION }, 'Power', false],
    ['Fan', 'fanControl.fanMode', 1, 'Speed', 1],
    ['Fan', 'fanControl.fanMode', 0, 'Power', false],
    ['Thermostat', 'thermostat.systemMode', 0, 'Power', false],
    ['Air Conditioner', 'thermostat.setpointRaiseLower', { mode: 1, amount: -10 }, 'Setpoint', 22],
    ['Blinds', 'windowCovering.downOrClose', undefined, 'Position', 0],
    ['Lock', 'doorLock.lockDoor', {}, 'Lock State', 1],
  ])('converts a request to %s: %s', async (label, path, argument, param, expectedValue) => {
    const { controller, household } = installation;
    await controller.sendRequest(label, path, argument);
    await expect.poll(() => household.devices[label].readValue(param)).toEqual(expectedValue);
  });

  it('omits the garage door, and refuses to unlock or switch on for a time', async () => {
    const { controller } = installation;
    expect(controller.findEndpoint('Garage Door')).toBeUndefined();
    await expect(
      controller.sendRequest('Lock', 'doorLock.unlockWithTimeout', { timeout: 5 }),
    ).rejects.toThrow();
    const request = { onOffControl: {}, onTime: 50, offWaitTime: 0 };
    await expect(controller.sendRequest('Switch', 'onOff.onWithTimedOff', request)).rejects.toThrow(
      /unsupported/i,
    );
  });

  it('follows a rename and a removal, and keeps the endpoint numbers', async () => {
    const { controller, household } = installation;
    const { Outlet: number, 'Motion Sensor': _, ...otherNumbers } = controller.getEndpointNumbers();
    const { api } = household.user;
    await api.updateNode({
      params: { nodeId: household.devices.Outlet.nodeId },
      body: { devices: [{ name: 'Outlet', displayName: 'Ö'.repeat(20) }] },
    });
    await api.removeNode({ params: { nodeId: household.devices['Motion Sensor'].nodeId } });
    await expect
      .poll(controller.getEndpointNumbers)
      .toEqual({ ...otherNumbers, ['Ö'.repeat(16)]: number });
  });

  it('fails commands and attribute writes for an unreachable device, with no change', async () => {
    const { controller, stack } = installation;
    await stack.stopServer();
    for (const [label, attribute, ...request] of [
      ['Switch', 'onOff.onOff', 'onOff.toggle'],
      [
        'Light',
        'colorControl.colorMode',
        'colorControl.moveToColorTemperature',
        { colorTemperatureMireds: 300, ...TRANSITION },
      ],
      ['Lock', 'doorLock.lockState', 'doorLock.unlockDoor', {}],
      ['Blinds', 'windowCovering.targetPositionLiftPercent100ths', 'windowCovering.upOrOpen'],
      ['Fan', 'fanControl.percentSetting', 'fanControl.percentSetting', 100],
      ['Thermostat', 'thermostat.systemMode', 'thermostat.systemMode', 3],
    ]) {
      await expect.poll(() => controller.readAttribute(label, REACHABLE)).toBe(false);
      const previousValue = await controller.readAttribute(label, attribute);
      await expect(controller.sendRequest(label, ...request), label).rejects.toThrow();
      expect(await controller.readAttribute(label, attribute)).toEqual(previousValue);
    }
  });
});
