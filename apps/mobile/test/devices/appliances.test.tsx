import { PARAM_TYPES } from '@sdc/contracts';
import { buildDevice } from '@sdc/dev/fakes/node-builders';
import {
  buildParam,
  buildPowerParam,
  buildReadOnlyParam,
  buildSliderParam,
} from '@sdc/dev/fakes/param-builders';
import { act, screen } from '@testing-library/react-native';
import { describeKindChange, getStateIcon } from '../../src/features/controls';
import { advanceTimers } from '../support/advance-timers';
import { buildLock, buildLockParam, renderAppliance } from '../support/appliances';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

function buildThermostat(targetFields = {}) {
  const bounds = { min: 10, max: 30, step: 0.5 };
  const targetType = { type: PARAM_TYPES.targetTemperature, dataType: 'float', bounds };
  const modeType = { dataType: 'string', uiType: 'dropdown', validStrs: ['Heat', 'Cool'] };
  return buildDevice('Heating', {
    type: 'esp.device.thermostat',
    params: [
      buildSliderParam('Target', { ...targetType, value: 21, ...targetFields }),
      buildReadOnlyParam('Temperature', { type: PARAM_TYPES.temperature, value: 20 }),
      buildParam('Mode', { ...modeType, value: 'Heat' }),
      buildPowerParam(true),
    ],
  });
}

function buildSensor(type, paramFields?) {
  const params = [buildReadOnlyParam('State', { dataType: 'bool', ...paramFields })];
  return buildDevice('Hall', { type: `esp.device.${type}-sensor`, params });
}

const INVERTED_BLINDS = buildDevice('Blinds', {
  type: 'esp.device.blinds-internal',
  params: [buildSliderParam('Position', { bounds: { min: 0, max: 200, step: 1 }, value: 120 })],
  overrides: { isInverted: true },
});

async function typeValue(text) {
  await fillFields({ Value: text });
  await pressButton('Set');
  await advanceTimers(1000);
}

it('shows and takes temperatures in °F, and refuses one out of range', async () => {
  const { account, listWrites } = await renderAppliance(buildThermostat());
  act(
    () => void account.updatePreferences([{ type: 'setTemperatureUnit', temperatureUnit: '°F' }]),
  );
  await pressButton(/^Heating/);
  expect(screen.getByText('Now 68°')).toBeOnTheScreen();
  await pressButton('69.8°, Type a value for Target');
  await typeValue('20');
  expect(screen.getByText('The lowest value is 50 °F')).toBeOnTheScreen();
  await typeValue('77 °f');
  expect(listWrites()).toEqual([['Target', 25]]);
});

it('switches a thermostat off and on again with its modes', async () => {
  const { listWrites } = await renderAppliance(buildThermostat());
  await pressButton(/^Heating/);
  await pressControl('radio', 'Off');
  expect(screen.getByText('Off · Set to')).toBeOnTheScreen();
  await pressControl('radio', 'Cool');
  expect(listWrites()).toEqual([
    ['Power', false],
    ['Mode', 'Cool'],
    ['Power', true],
  ]);
});

it('steps a target that has no bounds', async () => {
  const { listWrites } = await renderAppliance(buildThermostat({ bounds: null, uiType: 'text' }));
  await pressButton('Decrease Heating');
  expect(listWrites()).toEqual([['Target', 20.5]]);
});

it('does not step from an unconfirmed target', async () => {
  await renderAppliance(buildThermostat({ isUnconfirmed: true }));
  expect(screen.getByText('Last known target: 21°')).toBeOnTheScreen();
  await pressButton(/^Heating/);
  expect(screen.getByRole('button', { name: 'Increase Heating' })).toBeDisabled();
  expect(screen.queryByText('Heating to')).toBeNull();
});

it('converts the range and direction of a cover', async () => {
  const { listWrites } = await renderAppliance(INVERTED_BLINDS);
  expect(screen.getByText('40%')).toBeOnTheScreen();
  await pressButton('Close Blinds');
  await advanceTimers(1000);
  await pressButton(/^Blinds/);
  await pressButton('Type a value for How far open');
  await typeValue('75%');
  expect(listWrites()).toEqual([
    ['Position', 200],
    ['Position', 50],
  ]);
});

it("applies the owner's labels, units, decimals and visibility", async () => {
  const params = [buildPowerParam(true), buildSliderParam('p1'), buildSliderParam('p2')];
  const overrides = {
    params: [
      { name: 'p1', label: 'Flow', unit: 'L/min', decimalCount: 1 },
      { name: 'p2', isHidden: true },
    ],
  };
  await renderAppliance(buildDevice('Pump', { params, overrides }));
  await pressButton(/^Pump/);
  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Flow');
  expect(screen.getByText('50.0 L/min')).toBeOnTheScreen();
});

it.each([
  ['You unlocked Door', buildLock(buildParam('Locked')), false, 'You'],
  ['Door jammed', buildLock(buildLockParam(1)), 2, 'You'],
  ['You set Blinds to 75% open', INVERTED_BLINDS, 50, 'You'],
  ['Hall opened', buildSensor('contact'), true, null],
  ['Hall detected motion', buildSensor('motion'), true, null],
  [undefined, buildDevice('Switch'), true, 'You'],
])('words a change as "%s"', (expectedText, device, value, actor) => {
  expect(describeKindChange(device, device.params[0], value, actor)).toBe(expectedText);
});

it.each([
  [1, 'lock'],
  [0, 'lock-open-variant'],
  [2, 'lock-alert'],
  [null, 'lock-question'],
])('draws a lock with the value %s as %s', (value, expectedIcon) => {
  const device = buildLock(buildLockParam(1));
  expect(getStateIcon(device, device.params[0], value)).toBe(expectedIcon);
});

it('does not claim that an offline contact sensor is closed', async () => {
  await renderAppliance(buildSensor('contact', { value: false }), { online: false });
  expect(screen.queryByText('Closed')).toBeNull();
  await pressButton(/^Hall/);
  expect(screen.getByText('Last known: Closed')).toBeOnTheScreen();
  expect(screen.queryByText('Closed')).toBeNull();
});
