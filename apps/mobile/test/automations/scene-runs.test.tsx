import { buildSharedFields } from '@sdc/dev/fakes/node-builders';
import { act, screen } from '@testing-library/react-native';
import { WRITE_GROUP_TIMEOUT_MS } from '../../src/services/nodes/write-group-tracker';
import { advanceTimers } from '../support/advance-timers';
import { scrollList } from '../support/measure-lists';
import { buildLight, buildScene, pressButton, renderScenes } from '../support/render-scenes';

const NODES = [buildLight('Desk'), buildLight('Hall', { online: false })];

it('shows a result per device, and retries only the failed one', async () => {
  const { account, writes } = await renderScenes(NODES);
  await pressButton('Run Evening');
  expect(screen.getByText('Ran on 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: 'Hall' })).toHaveTextContent(/Offline/);

  act(() => account.setNodeOnline('Hall', true));
  await pressButton('Retry');
  expect(writes.receivedWrites.map(({ nodeId }) => nodeId)).toEqual(['Desk', 'Hall']);
  expect(screen.getByText('Evening ran')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('offers no Retry once the scene has changed', async () => {
  const { account } = await renderScenes(NODES);
  await pressButton('Run Evening');
  expect(screen.getByText('Retry')).toBeOnTheScreen();
  const scene = buildScene(NODES.slice(0, 1), { version: 2 });
  act(() => account.publishEvent({ type: 'scene.updated', scene }));
  await advanceTimers(0);
  expect(screen.queryByText(/Retry|Ran on|Evening ran/)).toBeNull();
});

it('runs 1,000 nodes with one request for two taps, and sends nothing later', async () => {
  const nodes = Array.from({ length: 1000 }, (_, index) => buildLight(`Lamp ${index}`));
  const { api, writes, emitLifecycleEvent } = await renderScenes(nodes);
  writes.suspendAcknowledgements();
  await pressButton('Run Evening');
  await pressButton('Run Evening');
  expect(writes.receivedWrites).toHaveLength(1000);

  act(() => emitLifecycleEvent('background'));
  for (const write of writes.receivedWrites) write.status = 'applied';
  act(() => emitLifecycleEvent('foreground'));
  await advanceTimers(0);
  expect(screen.getByText('Evening ran')).toBeOnTheScreen();
  expect(api.runScene).toHaveBeenCalledTimes(1);
  expect(writes.receivedWrites).toHaveLength(1000);
});

it('ends a run whose server falls silent', async () => {
  const { account, writes } = await renderScenes(NODES.slice(0, 1));
  writes.suspendAcknowledgements();
  await pressButton('Run Evening');
  act(() => account.setServerReachable(false));
  await advanceTimers(WRITE_GROUP_TIMEOUT_MS);
  expect(screen.getByRole('listitem', { name: 'Desk' })).toHaveTextContent(/can't be reached/);
});

it('renders only nearby scenes, and keeps the results of a run that is scrolled away', async () => {
  const names = Array.from({ length: 200 }, (_, index) => `Scene ${100 + index}`);
  await renderScenes(
    NODES,
    names.map((name) => buildScene(NODES.slice(1), { id: name, name })),
  );
  await pressButton('Run Scene 100');
  await scrollList(10_000);
  expect(screen.queryByLabelText('Run Scene 101')).toBeNull();
  await scrollList(0);
  expect(screen.getByText('Ran on 0 of 1')).toBeOnTheScreen();
});

it.each([
  ['view', []],
  ['control', ['Run Evening']],
])("offers a user with %s access to another's scene %j", async (accessLevel, expectedLabels) => {
  const nodes = [buildLight('Desk', buildSharedFields({ accessLevel }))];
  await renderScenes(nodes, [buildScene(nodes, { creatorId: 'other' })]);
  expect(['Run Evening', 'Edit Evening'].filter((label) => screen.queryByLabelText(label))).toEqual(
    expectedLabels,
  );
  expect(screen.queryByText(/you can't run this scene/) !== null).toBe(accessLevel === 'view');
});
