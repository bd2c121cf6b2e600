import { PARAM_WRITE_TIMEOUT_MS } from '@sdc/contracts';
import { buildDevice, buildNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { buildParam, buildPowerParam, buildSliderParam } from '@sdc/dev/fakes/param-builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { captureDeviceState } from '../../src/features/action-editor/device-actions';
import { advanceTimers } from '../support/advance-timers';
import { buildLock, buildLockParam, renderAppliance } from '../support/appliances';
import { buildScene, renderScenes } from '../support/render-scenes';
import { pressButton, pressControl } from '../support/user-actions';

it('shows Locked only after the lock reports it', async () => {
  const { writes, listWrites } = await renderAppliance(buildLock(buildLockParam(0)));
  writes.suspendAcknowledgements();
  await pressButton('Lock Door');
  expect(listWrites()).toEqual([['State', 1]]);
  expect(screen.getByText('Locking…')).toBeOnTheScreen();
  expect(screen.queryByText('Locked')).toBeNull();

  await advanceTimers(PARAM_WRITE_TIMEOUT_MS);
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  expect(screen.getByText(/^Door: Lock failed/)).toBeOnTheScreen();
});

it.each([
  ['unconfirmed', { isUnconfirmed: true }, {}],
  ['offline', {}, { online: false }],
])('does not claim that an %s lock is locked', async (_title, paramFields, nodeFields) => {
  await renderAppliance(buildLock(buildLockParam(1, paramFields)), nodeFields);
  expect(screen.queryByText('Locked')).toBeNull();
  await pressButton(/^Door/);
  expect(screen.getByText('Last known: Locked')).toBeOnTheScreen();
});

it.each([
  [999, []],
  [1000, [['State', 0]]],
])('after a hold of %i ms writes %j', async (durationMs, expectedWrites) => {
  const { listWrites } = await renderAppliance(buildLock(buildLockParam(1)));
  await pressButton('Unlock Door…');
  const button = screen.getByRole('button', { name: 'Hold to unlock' });
  fireEvent(button, 'pressIn');
  await advanceTimers(400);
  fireEvent(button, 'longPress');
  await advanceTimers(durationMs - 400);
  fireEvent(button, 'pressOut');
  await advanceTimers(1000);
  expect(listWrites()).toEqual(expectedWrites);
  expect(screen.queryByText('Unlock Door?')).toBeNull();
});

it('confirms a tap on the hold button, and offers no one-tap retry', async () => {
  const { writes, listWrites } = await renderAppliance(buildLock(buildLockParam(1)));
  writes.suspendAcknowledgements();
  await pressButton('Unlock Door…');
  await pressButton('Hold to unlock');
  expect(listWrites()).toEqual([]);

  await pressButton('Unlock');
  await advanceTimers(PARAM_WRITE_TIMEOUT_MS);
  expect(listWrites()).toEqual([['State', 0]]);
  expect(screen.getByText(/^Door: Unlock failed/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

const UNTYPED_LOCK = buildDevice('Door', {
  type: 'esp.device.other',
  params: [buildLockParam(true, { dataType: 'bool', uiType: 'toggle', bounds: null })],
});
const GARAGE_DOOR = buildDevice('Door', {
  type: 'esp.device.garage-door',
  params: [buildSliderParam('Position'), buildLockParam(1)],
});

it.each([
  ['switch', 'Power', 'Send', buildLock(buildLockParam(1), buildPowerParam(true))],
  [
    'button',
    'Open',
    'Send',
    buildLock(buildLockParam(1), buildParam('Open', { uiType: 'trigger' })),
  ],
  ['button', 'Buzzer', 'Send', buildLock(buildParam('Buzzer', { uiType: 'trigger' }))],
  ['radio', 'Unlock', 'Unlock', GARAGE_DOOR],
  ['button', 'Hold to unlock', 'Unlock', UNTYPED_LOCK],
])('confirms the %s "%s", which may unlock', async (role, name, confirmLabel, device) => {
  const { listWrites } = await renderAppliance(device);
  await pressButton(/^Door/);
  await pressControl(role, name);
  expect(listWrites()).toEqual([]);
  await pressButton(confirmLabel);
  expect(listWrites()).toHaveLength(1);
});

it.each([0, 1, 2])('starts the action of a lock in state %i as Lock alone', (value) => {
  const { settings } = captureDeviceState(buildLock(buildLockParam(value), buildPowerParam(false)));
  expect(settings).toEqual([{ name: 'State', value: 1 }]);
});

it('summarizes a scene in the words of a lock', async () => {
  const nodes = [buildNode({ devices: [buildLock(buildParam('Locked'))] })];
  const actions = [{ nodeId: DEFAULT_NODE_ID, deviceName: 'Door', param: 'Locked', value: false }];
  await renderScenes(nodes, [buildScene(nodes, { actions })]);
  expect(screen.getByText('Door: Unlock')).toBeOnTheScreen();
});
