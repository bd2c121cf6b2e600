import { canOpenDoor, normalizeParamValue } from '@sdc/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listEntities } from '../src/home-assistant/device-entities';
import { Home } from '../src/home/home';
import { buildDeviceModel } from '../src/model/device-model';
import { buildNode, buildParam } from './support/node-builders';

const POWER = buildParam('power', true);

function buildModel(...input) {
  const node = buildNode(...input);
  return buildDeviceModel(node, node.devices[0], true);
}

const buildEntity = (...input) => listEntities(buildModel(...input))[0];
const listValues = (command) => command.map(({ value }) => value);

it.each(['reboot', 'wifi-reset', 'factory-reset', 'ota_url'])(
  'never exposes a %s param',
  (type) => {
    const model = buildModel('switch', [buildParam(type, false)], { kind: 'switch' });
    expect(model).toMatchObject({ capability: undefined, params: [] });
  },
);

it.each([
  ['a relay shown as a lock', true, 'switch', [POWER], { kind: 'lock' }],
  ['a lock shown as a switch', true, 'lock', [POWER], { kind: 'switch' }],
  ['a garage door shown as a cover', true, 'garage-door', [POWER], { kind: 'cover' }],
  ['a garage door with only a trigger', true, 'garage-door', [{ ...POWER, uiType: 'trigger' }], {}],
  ['a light with a door opener', true, 'lightbulb', [POWER, buildParam('lockstate', 1)], {}],
  ['blinds', false, 'blinds-internal', [buildParam('blinds-position', 0)], {}],
])('counts %s as a door: %s', (_description, expectedResult, ...input) => {
  expect(canOpenDoor(buildNode(...input).devices[0])).toBe(expectedResult);
});

it('reads back each fan speed that it sets, for any bounds', () => {
  const inputs = [
    fc.nat(50),
    fc.integer({ min: 1, max: 25 }),
    fc.integer({ min: 1, max: 300 }),
    fc.nat(),
  ];
  fc.assert(
    fc.property(...inputs, (min, step, stepCount, index) => {
      const param = buildParam('speed', min, {
        bounds: { min, max: min + step * stepCount, step },
      });
      const buildSpeed = (value) =>
        buildModel('fan', [POWER, { ...param, value }]).capability.speed;
      const { max, buildCommand } = buildSpeed(min);
      const speed = 1 + (index % max);
      const [isOn, value] = listValues(buildCommand(speed));
      expect([isOn, buildSpeed(normalizeParamValue(param, value).value).value]).toEqual([
        true,
        speed,
      ]);
    }),
  );
});

it('applies the inversion of a cover in both directions', () => {
  const position = buildParam('blinds-position', 30);
  const { states, commands } = buildEntity('blinds-internal', [position], { isInverted: true });
  expect(states.position_topic).toBe('70');
  expect(listValues(commands.command_topic('CLOSE'))).toEqual([100]);
});

it('writes the light mode with a colour, and only the power to switch off', () => {
  const params = [
    POWER,
    buildParam('hue', 10),
    buildParam('cct', 3000),
    buildParam('light-mode', 2),
  ];
  const { options, states, commands } = buildEntity('lightbulb', params);
  const parseValues = (command) => listValues(commands.command_topic(JSON.stringify(command)));
  expect(options).toMatchObject({ supported_color_modes: ['hs', 'color_temp'], min_kelvin: 2700 });
  expect(JSON.parse(states.state_topic)).toEqual({
    state: 'ON',
    color_mode: 'color_temp',
    color_temp: 3000,
  });
  expect(parseValues({ state: 'ON', color: { h: 90, s: 5 } })).toEqual([true, 90, 1]);
  expect(parseValues({ state: 'ON', color_temp: 4000 })).toEqual([true, 4000, 2]);
  expect(parseValues({ state: 'OFF', color_temp: 4000 })).toEqual([false]);
});

it.each([
  [2, 'JAMMED'],
  [null, 'None'],
])('shows the lock state %s as %s', (value, expectedState) => {
  const { states } = buildEntity('lock', [buildParam('lockstate', value)]);
  expect(states.state_topic).toBe(expectedState);
});

it("keeps a maker's own thermostat modes reachable", () => {
  const mode = buildParam('ac-mode', 'Eco', { validStrs: ['OFF', 'heating', 'Eco'] });
  const [climate, select] = listEntities(
    buildModel('thermostat', [buildParam('setpoint-temperature', 20), mode]),
  );
  expect(climate).toMatchObject({
    options: { modes: ['off', 'heat'] },
    states: { mode_state_topic: 'None' },
  });
  expect(listValues(climate.commands.mode_command_topic('off'))).toEqual(['OFF']);
  expect(select).toMatchObject({ platform: 'select', states: { state_topic: 'Eco' } });
});

it('rings for each reported press of a doorbell, and not for a snapshot or another param', () => {
  const home = new Home('user', {});
  const events = [];
  home.on('deviceEvent', (_deviceId, { type }) => events.push(type));
  const node = buildNode('doorbell', [buildParam('bell-pressed', true), buildParam('range', 1)]);
  home.applyEvent({ type: 'snapshot', nodes: [node], scenes: [] });
  const reports = [
    { 'bell-pressed': true },
    { range: 2 },
    { 'bell-pressed': true },
    { 'bell-pressed': false },
  ];
  for (const [index, values] of reports.entries()) {
    home.applyEvent({
      type: 'params.reported',
      nodeId: node.id,
      stateVersion: index + 2,
      values: { Device: values },
      reportedAt: new Date(index).toISOString(),
    });
  }
  expect(events).toEqual(['ring', 'ring']);
});
