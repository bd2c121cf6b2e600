import { MAX_WRITES_PER_SECOND, PARAM_WRITE_TIMEOUT_MS } from '@sdc/contracts';
import {
  buildDevice,
  buildLightNode,
  buildNode,
  buildSharedFields,
} from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { buildSceneService } from '@sdc/dev/fakes/service-builders';
import { act, screen } from '@testing-library/react-native';
import { getWriteQueue, MAX_CONCURRENT_WRITES } from '../../src/features/action-editor/write-queue';
import { waitForDelay } from '../../src/services';
import { advanceTimers } from '../support/advance-timers';
import { measureLists, scrollList } from '../support/measure-lists';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressControl } from '../support/user-actions';

const EVENING = { id: 'b1', name: 'Evening', action: { Light: { Brightness: 10 } } };

function buildSceneNode(name, scenes, fields) {
  return buildLightNode({ id: name, name, services: [buildSceneService(scenes)], ...fields });
}

async function renderScenes(nodes) {
  const fakes = await renderApp({ nodes, initialUrl: '/scenes' });
  await measureLists();
  return fakes;
}

async function pressButton(name) {
  await pressControl('button', name);
  await measureLists();
}

function groupOperationsByNode({ receivedWrites }) {
  return Object.fromEntries(receivedWrites.map(({ nodeId, value }) => [nodeId, value]));
}

it('makes a scene from the current state, with only the power of a device that is off', async () => {
  const fullList = Array.from({ length: 10 }, (_, index) => ({ ...EVENING, id: `b${index}` }));
  const { writes } = await renderScenes([
    buildSceneNode('Desk', [], { power: true, brightness: 150 }),
    buildSceneNode('Hall', [], { power: false }),
    buildSceneNode('Porch', fullList),
    buildSceneNode('Shed', [], { services: [] }),
  ]);
  await pressButton('New scene');
  await pressButton('Save');
  expect(screen.getByText('Choose at least one device')).toBeOnTheScreen();
  await fillFields({ Name: 'Reading' });
  await pressButton('Choose devices');
  expect(screen.getByRole('checkbox', { name: /at most 10 scenes/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /doesn't support scenes/ })).toBeDisabled();
  await pressControl('checkbox', 'Select all');
  await pressButton('Done');
  await pressButton('Save');

  const fields = { id: writes.receivedWrites[0].value[0].id, operation: 'add', name: 'Reading' };
  expect(groupOperationsByNode(writes)).toEqual({
    Desk: [{ ...fields, action: { Light: { Power: true, Brightness: 100 } } }],
    Hall: [{ ...fields, action: { Light: { Power: false } } }],
  });
  expect(screen.getByText('Desk: On, 100% Hall: Off')).toBeOnTheScreen();
});

it('drops the brightness of a light that the editor switches off', async () => {
  const scene = { ...EVENING, action: { Light: { Power: true, Brightness: 10 } } };
  const { writes } = await renderScenes([buildSceneNode('Desk', [scene])]);
  await pressButton('Edit Evening');
  await pressControl('switch', 'Power');
  await pressButton('Save');
  expect(writes.receivedWrites[0].value[0].action).toEqual({ Light: { Power: false } });
});

it('treats device and param names as opaque keys', async () => {
  const devices = [buildDevice('__proto__', { params: [buildParam('constructor')] })];
  const { writes } = await renderScenes([buildNode({ devices, services: [buildSceneService()] })]);
  await pressButton('New scene');
  await fillFields({ Name: 'Keys' });
  await pressButton('Choose devices');
  await pressControl('checkbox', '__proto__');
  await pressButton('Done');
  await pressButton('Save');
  expect(JSON.stringify(writes.receivedWrites[0].value[0].action)).toBe(
    '{"__proto__":{"constructor":false}}',
  );
  expect(screen.getByText('Scene saved')).toBeOnTheScreen();
});

it('writes only the nodes that an edit changes', async () => {
  const { writes } = await renderScenes([
    buildSceneNode('Desk', [EVENING]),
    buildSceneNode('Hall', [EVENING], { online: false }),
  ]);
  await pressButton('Edit Evening');
  await pressButton('Remove Desk');
  await pressButton('Save');
  expect(groupOperationsByNode(writes)).toEqual({ Desk: [{ id: 'b1', operation: 'remove' }] });
  expect(screen.getByText('Hall: 10%')).toBeOnTheScreen();
});

it('retries an unconfirmed addition as an edit, which a node that stored it accepts too', async () => {
  const { writes } = await renderScenes([
    buildSceneNode('Desk', [EVENING]),
    buildSceneNode('Hall', []),
  ]);
  writes.suspendAcknowledgements();
  await pressButton('Edit Evening');
  await pressButton('Choose devices');
  await pressControl('checkbox', 'Hall');
  await pressButton('Done');
  await pressButton('Save');
  await advanceTimers(PARAM_WRITE_TIMEOUT_MS);
  expect(screen.getByRole('heading', { name: 'Not saved' })).toBeOnTheScreen();

  await pressButton('Retry');
  act(() => writes.settleWrite(writes.receivedWrites[1].id, 'applied'));
  await advanceTimers(0);
  expect(writes.receivedWrites.map(({ value }) => value[0].operation)).toEqual(['add', 'edit']);
  expect(screen.getByText('Desk: 10% Hall: Off')).toBeOnTheScreen();
});

it('keeps a scene listed for the offline node from which it could not be deleted', async () => {
  const { account } = await renderScenes([
    buildSceneNode('Desk', [EVENING]),
    buildSceneNode('Hall', [EVENING], { online: false }),
  ]);
  await pressButton('Edit Evening');
  await pressButton('Delete scene');
  await pressButton('Delete');
  expect(screen.getByRole('listitem', { name: 'Desk' })).toHaveTextContent(/Deleted/);
  expect(screen.getByRole('listitem', { name: 'Hall' })).toHaveTextContent(/Offline/);
  await pressButton('Done');
  expect(screen.getByText('Hall: 10%')).toBeOnTheScreen();

  act(() => account.setNodeOnline('Hall', true));
  await advanceTimers(200);
  await pressButton('Edit Evening');
  await pressButton('Delete scene');
  await pressButton('Delete');
  expect(screen.getByText('No scenes yet')).toBeOnTheScreen();
});

it('edits a large scene through a search and saves it within the write rate limit', async () => {
  const nodes = Array.from({ length: MAX_WRITES_PER_SECOND + 10 }, (_, index) =>
    buildSceneNode(`Lamp ${index}`, [], { online: index !== 205 }),
  );
  const { writes } = await renderApp({ nodes, initialUrl: '/scenes/edit' });
  await fillFields({ Name: 'All off' });
  await pressButton('Choose devices');
  await pressControl('checkbox', 'Select all');
  await pressButton('Done');
  expect(screen.getAllByLabelText(/^Remove Lamp/).length).toBeLessThan(50);

  await fillFields({ 'Search devices': 'lamp 209' });
  await measureLists();
  await pressButton('Remove Lamp 209');
  await pressButton('Save');
  expect(writes.receivedWrites.length).toBeLessThan(MAX_WRITES_PER_SECOND);
  expect(screen.getByText(/^Saved on \d+ of 209$/)).toBeOnTheScreen();
  await advanceTimers(2000);
  expect(screen.getByText('Saved on 208 of 209')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Try again when it is back online.')).toBeOnTheScreen();
  expect(screen.getByText('204 more devices')).toBeOnTheScreen();
});

it('starts no further write while the earlier ones are pending', async () => {
  jest.useFakeTimers();
  const queue = getWriteQueue({});
  const nodeIds = Array.from({ length: 1000 }, (_, index) => String(index));
  const writeNode = jest.fn(() => waitForDelay(5000));
  for (const nodeId of nodeIds) queue.addTask(() => writeNode(nodeId));
  await advanceTimers(4999);
  expect(writeNode).toHaveBeenCalledTimes(MAX_CONCURRENT_WRITES);
  await advanceTimers(100_000);
  expect(writeNode.mock.calls.flat()).toEqual(nodeIds);
});

it('runs two large scenes in order, and together within the write rate limit', async () => {
  const scenes = [EVENING, { ...EVENING, id: 'b2', name: 'Night' }];
  const nodes = Array.from({ length: 120 }, (_, index) => buildSceneNode(`Lamp ${index}`, scenes));
  const { writes } = await renderScenes(nodes);
  await pressControl('button', 'Run Evening');
  await pressControl('button', 'Run Night');
  await advanceTimers(900);
  expect(writes.receivedWrites.length).toBeLessThanOrEqual(MAX_WRITES_PER_SECOND);
  await advanceTimers(2000);
  expect(writes.receivedWrites.map(({ value }) => value[0].id)).toEqual(
    scenes.flatMap(({ id }) => nodes.map(() => id)),
  );
});

it('sets the power of all devices that match the search and may be changed', async () => {
  const { writes } = await renderScenes([
    ...Array.from({ length: 7 }, (_, index) => buildSceneNode(`Lamp ${index}`, [EVENING])),
    buildSceneNode('Spot 1', [EVENING]),
    buildSceneNode('Spot 2', [EVENING]),
    buildSceneNode('Spot 3', [EVENING], buildSharedFields({ accessLevel: 'view' })),
  ]);
  await pressButton('Edit Evening');
  await pressButton('Set all 9 to on');
  await fillFields({ 'Search devices': 'spot' });
  await pressButton('Set all 2 to off');
  await pressButton('Save');
  const operations = groupOperationsByNode(writes);
  expect(operations['Lamp 0'][0].action).toEqual({ Light: { Power: true, Brightness: 10 } });
  expect(operations['Spot 2'][0].action).toEqual({ Light: { Power: false } });
  expect(screen.getByText('Scene saved')).toBeOnTheScreen();
});

it('ends a search that hides the device for which saving is refused', async () => {
  await renderScenes(
    Array.from({ length: 10 }, (_, index) => buildSceneNode(`Lamp ${index}`, [EVENING])),
  );
  await pressButton('Edit Evening');
  await fillFields({ 'Search devices': 'lamp 3' });
  await pressControl('checkbox', 'Set Brightness');
  await fillFields({ 'Search devices': 'lamp 7' });
  await pressButton('Save');
  expect(screen.getByText('Choose at least one setting for each device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Lamp 3')).toBeOnTheScreen();
});

it('renders only nearby scenes, and keeps the results of a run that is scrolled away', async () => {
  const names = Array.from({ length: 200 }, (_, index) => `Scene ${100 + index}`);
  await renderScenes(
    names.map((name) => buildSceneNode(name, [{ ...EVENING, id: name, name }], { online: false })),
  );
  await pressButton('Run Scene 100');
  await scrollList(10_000);
  expect(screen.queryByLabelText('Run Scene 101')).toBeNull();
  await scrollList(0);
  expect(screen.getByText('Ran on 0 of 1')).toBeOnTheScreen();
});

it('explains to a view-only user why a scene cannot be run or edited', async () => {
  await renderScenes([
    buildSceneNode('Desk', [EVENING], buildSharedFields({ accessLevel: 'view' })),
  ]);
  expect(screen.getByText(/you can't run or edit this scene/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Evening|New scene/ })).toBeNull();
});
