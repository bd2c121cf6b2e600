import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { Home } from '../../src/home/home';
import { startMatterBridge } from '../../src/matter/matter-bridge';
import { TRANSITION } from '../support/kind-cases';
import { createMatterNetwork, startController } from '../support/matter-network';
import { buildNode, buildParam } from '../support/node-builders';

const POWER = buildParam('power', true);
const buildFan = (max) =>
  buildNode(
    'fan',
    [
      POWER,
      buildParam('speed', 1, { bounds: { min: 1, max, step: 1 } }),
      buildParam('direction', 0),
    ],
    { name: 'Fan' },
  );

/** Devices that the simulator has no model for. */
const NODES = [
  buildFan(3),
  buildNode('fan', [POWER], { name: 'Vent' }),
  buildNode('lightbulb', [POWER], { name: 'Plain' }),
  buildNode('lightbulb', [POWER, buildParam('brightness', 0), buildParam('cct', 4000)], {
    name: 'White',
  }),
  buildNode(
    'lightbulb',
    [{ ...POWER, value: null }, buildParam('brightness', null), buildParam('hue', null)],
    { name: 'New' },
  ),
  buildNode(
    'water-heater',
    [buildParam('setpoint-temperature', 140, { bounds: { min: 100, max: 180, step: 1 } })],
    {
      name: 'Boiler',
      params: [{ name: 'setpoint-temperature', unit: '°F' }],
    },
  ),
  buildNode('sensor', [buildParam('toggle', true)], {
    name: 'Leak',
    kind: 'binarySensor',
    icon: 'water-alert',
  }),
  buildNode('temperature-sensor', [buildParam('temperature', 900, { properties: ['read'] })], {
    name: 'Oven',
  }),
];

const logger = { info: vi.fn(), error: vi.fn() };
const createWriteGroup = vi.fn(async () => ({ results: [] }));
const home = new Home('user', { createWriteGroup });
let bridge, controller;

beforeAll(async () => {
  const addHost = createMatterNetwork();
  home.applyEvent({ type: 'snapshot', nodes: NODES, scenes: [] });
  bridge = await startMatterBridge(home, await addHost()(), logger);
  controller = await startController(await addHost()());
  await controller.pairBridge(/\d{11}/.exec(logger.info.mock.lastCall[0])[0]);
  expect(logger.error.mock.calls).toEqual([]);
});
afterAll(async () => {
  await controller?.stop();
  await bridge?.stop();
});

it.each([
  ['Plain', 'onOff.onOff', true],
  ['Vent', 'fanControl.percentCurrent', 100],
  ['White', 'colorControl.colorTemperatureMireds', 250],
  ['White', 'levelControl.currentLevel', 1],
  ['New', 'bridgedDeviceBasicInformation.reachable', false],
  ['Boiler', 'thermostat.occupiedHeatingSetpoint', 6000],
  ['Leak', 'booleanState.stateValue', true],
  ['Oven', 'temperatureMeasurement.measuredValue', null],
])('gives %s the attribute %s = %s', async (label, path, expectedValue) => {
  expect(await controller.readAttribute(label, path)).toBe(expectedValue);
});

it.each([
  [
    'White',
    'colorControl.moveToColorTemperature',
    { colorTemperatureMireds: 200, ...TRANSITION },
    [5000],
  ],
  ['Fan', 'fanControl.airflowDirection', 1, [1]],
  ['Vent', 'fanControl.percentSetting', 0, [false]],
  ['Boiler', 'thermostat.occupiedHeatingSetpoint', 5000, [122]],
])('converts a request to %s: %s', async (label, path, argument, expectedValues) => {
  await controller.sendRequest(label, path, argument);
  await expect
    .poll(() => createWriteGroup.mock.lastCall?.[0].body.writes.map(({ value }) => value))
    .toEqual(expectedValues);
});

it('undoes an attribute write that the server refuses or the node does not confirm', async () => {
  const expectPercent = () =>
    expect.poll(() => controller.readAttribute('Fan', 'fanControl.percentSetting'));
  createWriteGroup.mockRejectedValueOnce(new Error('Node is offline'));
  await controller.sendRequest('Fan', 'fanControl.percentSetting', 100);
  await expectPercent().toBe(33);

  await controller.sendRequest('Fan', 'fanControl.percentSetting', 66);
  await expectPercent().toBe(66);
  home.applyEvent({ type: 'write.updated', write: { nodeId: 'Fan', status: 'rejected' } });
  await expectPercent().toBe(33);
});

it('keeps the endpoint number when new firmware changes the bounds', async () => {
  const expectedNumbers = controller.getEndpointNumbers();
  home.applyEvent({ type: 'node.updated', node: buildFan(4) });
  await expect.poll(() => controller.readAttribute('Fan', 'fanControl.speedMax')).toBe(4);
  expect(controller.getEndpointNumbers()).toEqual(expectedNumbers);
});

it('prints a new code after its last ecosystem has left, and serves the next one', async () => {
  const node = buildNode('lightbulb', [{ ...POWER, value: false }], { name: 'Plain' });
  home.applyEvent({ type: 'node.updated', node });
  logger.info.mockClear();
  await controller.getBridge().decommission();
  await expect.poll(() => logger.info.mock.lastCall?.[0]).toContain('pairing code');
  await controller.pairBridge(/\d{11}/.exec(logger.info.mock.lastCall[0])[0]);
  expect(await controller.readAttribute('Plain', 'onOff.onOff')).toBe(false);
  createWriteGroup.mockClear();
  await controller.sendRequest('Fan', 'fanControl.percentSetting', 100);
  await controller.sendRequest('Fan', 'onOff.off');
  expect(createWriteGroup).toHaveBeenCalledTimes(2);
});
