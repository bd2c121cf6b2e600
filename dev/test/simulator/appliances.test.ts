import { expect, it, onTestFinished } from 'vitest';
import { BoardClock } from '../../simulator/board/board-clock';
import { BOARD_MODELS } from '../../simulator/models/models';
import { RainMakerNode } from '../../simulator/node/rainmaker-node';

function bootModel(modelName) {
  const model = BOARD_MODELS[modelName];
  const clock = new BoardClock(() => 0);
  onTestFinished(() => clock.clearTimers());
  const flash = { nvs: { params: {} }, firmware: {} };
  const node = new RainMakerNode({
    model,
    services: [],
    flash,
    clock,
    publishMessage: () => undefined,
  });
  const [{ name }] = model.devices;
  return {
    clock,
    pressButton: () => model.handleButtonPress(node),
    writeValues: (values) => node.applyWrite(JSON.stringify({ [name]: values })),
    getValue: (paramName) => node.getDevice(name).getValue(paramName),
  };
}

it('ignores writes to a jammed lock until it is freed', () => {
  const lock = bootModel('lock');
  for (const expectedState of [2, 1]) {
    lock.pressButton();
    lock.writeValues({ 'Lock State': 1 });
    expect(lock.getValue('Lock State')).toBe(expectedState);
  }
});

it('moves a cover in steps, and reverses it for a new target', () => {
  const blinds = bootModel('blinds');
  blinds.writeValues({ Position: 100 });
  blinds.clock.advanceTime(400);
  expect(blinds.getValue('Position')).toBe(65);
  blinds.writeValues({ Position: 10 });
  blinds.clock.advanceTime(10_000);
  expect(blinds.getValue('Position')).toBe(10);
});

it.each([
  ['thermostat', {}, { Temperature: 21 }],
  ['thermostat', { Power: false }, { Temperature: 19.5 }],
  ['air-conditioner', {}, { Temperature: 23 }],
  ['tank', { Pump: true }, { Level: 100, Pump: false }],
  ['energy-meter', {}, { Energy: 0.144 }],
])('runs the %s for six minutes after the write %j', (modelName, values, expectedValues) => {
  const board = bootModel(modelName);
  board.writeValues(values);
  board.clock.advanceTime(6 * 60_000);
  expect(Object.keys(expectedValues).map(board.getValue)).toEqual(Object.values(expectedValues));
});
