import { createApiError } from '@sdc/dev/fakes/fake-request';
import { buildDevice, buildNode, buildSharedFields } from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { act, screen } from '@testing-library/react-native';
import {
  buildAction,
  buildLight,
  buildScene,
  pressButton,
  renderScenes,
} from '../support/render-scenes';
import { fillFields, pressControl } from '../support/user-actions';

const VIEW_ONLY = buildSharedFields({ accessLevel: 'view' });

const getLastBody = (request) => request.mock.lastCall[0].body;
const buildLamps = (length) => Array.from({ length }, (_, index) => buildLight(`Lamp ${index}`));

async function fillNewScene(checkboxName) {
  await pressButton('New scene');
  await fillFields({ Name: 'Reading' });
  await pressButton('Choose devices');
  await pressControl('checkbox', checkboxName);
  await pressButton('Done');
}

it('makes a scene from the current state of all writable devices, also of an offline one', async () => {
  const nodes = [
    buildLight('Desk', { power: true, brightness: 150 }),
    buildLight('Hall', { power: false, online: false }),
    buildLight('Porch', VIEW_ONLY),
  ];
  const { api } = await renderScenes(nodes, []);
  await fillNewScene('Select all');
  await pressControl('radio', 'Film');
  await pressButton('Save');

  expect(getLastBody(api.createScene)).toMatchObject({
    name: 'Reading',
    icon: 'film',
    actions: [
      buildAction('Desk', 'Power', true),
      buildAction('Desk', 'Brightness', 100),
      buildAction('Hall', 'Power', false),
    ],
  });
  expect(screen.getByText('Desk: On, 100% Hall: Off')).toBeOnTheScreen();
});

it('repeats an unanswered creation under the same key, with names as opaque keys', async () => {
  const devices = [buildDevice('__proto__', { params: [buildParam('constructor')] })];
  const { api } = await renderScenes([buildNode({ devices })], []);
  api.createScene.mockRejectedValueOnce(createApiError('server_unreachable'));
  await fillNewScene('__proto__');
  await pressButton('Save');
  const body = getLastBody(api.createScene);
  await pressButton('Retry');

  expect(body).toMatchObject({
    idempotencyKey: expect.any(String),
    actions: [{ deviceName: '__proto__', param: 'constructor', value: false }],
  });
  expect(api.createScene.mock.calls).toEqual([[{ body }], [{ body }]]);
  expect(screen.getByText('Scene saved')).toBeOnTheScreen();
});

it('renames and deletes a scene with an offline node, without a write to any node', async () => {
  const { api, writes } = await renderScenes([
    buildLight('Desk'),
    buildLight('Hall', { online: false }),
  ]);
  await pressButton('Edit Evening');
  await fillFields({ Name: 'Night' });
  await pressButton('Save');
  await pressButton('Edit Night');
  await pressButton('Save');
  expect(getLastBody(api.updateScene)).toMatchObject({
    name: 'Night',
    version: 2,
    actions: [{}, {}],
  });

  await pressButton('Edit Night');
  await pressButton('Delete scene');
  await pressButton('Delete');
  expect(screen.getByText('No scenes yet')).toBeOnTheScreen();
  expect(writes.receivedWrites).toEqual([]);
});

it('does not claim to have saved after a share has ended', async () => {
  const { account, api } = await renderScenes([buildLight('Desk', buildSharedFields())]);
  api.updateScene.mockRejectedValue(createApiError('forbidden', "You don't have access to this"));
  await pressButton('Edit Evening');
  await pressButton('Save');
  expect(screen.getByText("You don't have access to this")).toBeOnTheScreen();

  act(() => account.publishEvent({ type: 'scene.removed', sceneId: 'b1' }));
  expect(screen.getByText('This scene is no longer available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.queryByText('Scene saved')).toBeNull();
});

it.each([
  ['Keep mine', 'Mine'],
  ['Use this', 'Theirs'],
])('resolves a change from elsewhere with "%s"', async (buttonName, name) => {
  const nodes = [buildLight('Desk')];
  const { account, api } = await renderScenes(nodes);
  await pressButton('Edit Evening');
  await fillFields({ Name: 'Mine' });
  const scene = buildScene(nodes, { name: 'Theirs', version: 2 });
  act(() => account.publishEvent({ type: 'scene.updated', scene }));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await pressButton(buttonName);
  await pressButton('Save');
  expect(getLastBody(api.updateScene)).toMatchObject({ name, version: 2 });
});

it('drops the brightness of a light that the editor switches off', async () => {
  const actions = [buildAction('Desk', 'Power', true), buildAction('Desk')];
  const { api } = await renderScenes([buildLight('Desk')], [buildScene([], { actions })]);
  await pressButton('Edit Evening');
  await pressControl('switch', 'Power');
  await pressButton('Save');
  expect(getLastBody(api.updateScene).actions).toEqual([buildAction('Desk', 'Power', false)]);
});

it('sets the power of all devices that match the search and may be changed', async () => {
  const spots = [buildLight('Spot 1'), buildLight('Spot 2'), buildLight('Spot 3', VIEW_ONLY)];
  const { api } = await renderScenes([...buildLamps(7), ...spots]);
  await pressButton('Edit Evening');
  await pressButton('Set all 9 to on');
  await fillFields({ 'Search devices': 'spot' });
  await pressButton('Set all 2 to off');
  await pressButton('Save');
  expect(getLastBody(api.updateScene).actions.slice(-5)).toEqual([
    buildAction('Lamp 6'),
    buildAction('Lamp 6', 'Power', true),
    buildAction('Spot 1', 'Power', false),
    buildAction('Spot 2', 'Power', false),
    buildAction('Spot 3'),
  ]);
});

it('ends a search that hides the device for which saving is refused', async () => {
  await renderScenes(buildLamps(10));
  await pressButton('Edit Evening');
  await fillFields({ 'Search devices': 'lamp 3' });
  await pressControl('checkbox', 'Set Brightness');
  await fillFields({ 'Search devices': 'lamp 7' });
  await pressButton('Save');
  expect(screen.getByText('Choose at least one setting for each device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Lamp 3')).toBeOnTheScreen();
});

it('renders few cards of a large scene, and refuses more than 1,000 settings', async () => {
  const nodes = Array.from({ length: 501 }, (_, index) =>
    buildLight(`Lamp ${index}`, { power: true }),
  );
  await renderScenes(nodes, []);
  await fillNewScene('Select all');
  expect(screen.getAllByLabelText(/^Remove Lamp/).length).toBeLessThan(50);
  await pressButton('Save');
  expect(screen.getByText(/at most 1,?000 settings. This one has 1,?002/)).toBeOnTheScreen();
});
