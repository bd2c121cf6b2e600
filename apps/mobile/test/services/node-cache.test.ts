import { DEFAULT_PREFERENCES } from '@sdc/contracts';
import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import { HOUSEHOLD_SCENES } from '@sdc/dev/fakes/household/scenes';
import { buildLightNode, buildSharedFields } from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { getTimestamp } from '@sdc/dev/fakes/relative-time';
import {
  buildService,
  buildStandardServices,
  buildTimeService,
} from '@sdc/dev/fakes/service-builders';
import { millisecondsInHour } from 'date-fns/constants';
import { NODES_PER_PAGE } from '../../src/services/cache/cache-format';
import { MAX_CACHE_LENGTH, MAX_PAGE_LENGTH } from '../../src/services/cache/cache-writer';
import { REPORT_SAVE_INTERVAL_MS } from '../../src/services/cache/node-cache';
import { REMAINING_PAGES_DELAY_MS } from '../../src/services/cache/restore-cache';
import { ACCESS_CHECK_INTERVAL_MS } from '../../src/services/nodes/access-expiry';
import { selectParam } from '../../src/services/nodes/node-selectors';
import {
  advanceTime,
  buildReport,
  enableFakeTimers,
  launchConnectedApp,
  POWER,
} from './support/test-client';

enableFakeTimers();

function buildNodes(nodeCount, fields = {}) {
  return Array.from({ length: nodeCount }, (_unused, index) =>
    buildLightNode({ id: `node-${1000 + index}`, ...fields }),
  );
}

function restartApp(client) {
  jest.clearAllTimers();
  return client.launchApp();
}

const listPageKeys = (keys) => keys.flatMap((key) => key.match(/nodes\/\d+$/) ?? []);
const waitForRemainingPages = () => advanceTime(REMAINING_PAGES_DELAY_MS + 100);

it('shows cached devices after an offline cold start', async () => {
  const node = buildLightNode();
  const { client } = await launchConnectedApp([node]);
  client.isOnline = false;
  const state = (await restartApp(client)).getNodeState();
  expect(state).toMatchObject({
    dataStatus: 'cached',
    isServerReachable: false,
    syncedAt: expect.any(String),
  });
  expect([...state.nodesById.values()]).toEqual([node]);
});

it('restores the preferences and the favourites with the first page', async () => {
  const { client } = await launchConnectedApp(buildNodes(100));
  const favorites = [{ nodeId: 'node-1099', deviceName: 'Light' }];
  const preferences = { ...DEFAULT_PREFERENCES, version: 1, temperatureUnit: '°F', favorites };
  client.getSocket().emitEvent({ type: 'preferences.updated', preferences });
  await advanceTime(100);

  const state = (await restartApp(client)).getNodeState();
  expect(state).toMatchObject({ dataStatus: 'partial', preferences });
  expect(state.nodesById.has('node-1099')).toBe(true);
});

it('reads one page for the first screen of 1,000 devices, and the rest afterwards', async () => {
  const nodes = buildNodes(1000, { services: buildStandardServices() });
  nodes[999].devices[0].room = 'Attic';
  const { client } = await launchConnectedApp(nodes);
  const getItem = jest.spyOn(client.storage, 'getItem');

  const app = await restartApp(client);
  const firstState = app.getNodeState();
  expect(listPageKeys(getItem.mock.calls.flat())).toEqual(['nodes/0']);
  expect(firstState).toMatchObject({
    dataStatus: 'partial',
    rooms: ['Attic'],
    summary: { deviceCount: 1000 },
  });
  expect(firstState.directory).toHaveLength(NODES_PER_PAGE);

  await waitForRemainingPages();
  expect(app.getNodeState().dataStatus).toBe('cached');
  expect(app.getNodeState().nodesById.size).toBe(1000);
  expect(app.getNodeState().nodesById.get('node-1000')).toBe(firstState.nodesById.get('node-1000'));
});

it('never adds cached nodes to a snapshot that arrived first', async () => {
  const { client } = await launchConnectedApp(buildNodes(60));
  const app = await restartApp(client);
  client.getSocket().openWithSnapshot([buildLightNode()]);
  await waitForRemainingPages();
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'live', directory: [{ id: 'node-1' }] });
  expect(listPageKeys([...client.storage.items.keys()])).toEqual(['nodes/0']);
});

it('throttles saving reports, and writes only the first and the changed pages', async () => {
  const { client } = await launchConnectedApp(buildNodes(100));
  const setItem = jest.spyOn(client.storage, 'setItem');
  for (let stateVersion = 2; stateVersion < 20; stateVersion++) {
    client
      .getSocket()
      .emitEvent(buildReport(stateVersion, { Light: { Brightness: stateVersion } }, 'node-1050'));
    await advanceTime(200);
  }
  expect(setItem).not.toHaveBeenCalled();
  await advanceTime(REPORT_SAVE_INTERVAL_MS);
  expect(listPageKeys(setItem.mock.calls.map(([key]) => key))).toEqual(['nodes/0', 'nodes/2']);
});

it('saves the latest reports without a timer when the app enters the background', async () => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  client.getSocket().emitEvent(buildReport(2, { Light: { Power: true } }));
  await advanceTime(100);
  app.lifecycle.emit('background');
  expect(selectParam((await restartApp(client)).getNodeState(), POWER).value).toBe(true);
});

it('purges a node as soon as access to it is revoked', async () => {
  const { client } = await launchConnectedApp(buildNodes(NODES_PER_PAGE + 1));
  expect(client.dumpStorage()).toContain('node-1024');
  client.getSocket().emitEvent({ type: 'node.removed', nodeId: 'node-1024' });
  await advanceTime(10);
  expect(client.dumpStorage()).not.toContain('node-1024');
});

it('omits a cached node whose share has ended', async () => {
  const { client } = await launchConnectedApp([
    buildLightNode(buildSharedFields({ accessExpiresAt: getTimestamp(1) })),
  ]);
  jest.setSystemTime(Date.now() + millisecondsInHour);
  expect((await client.launchApp()).getNodeState()).toMatchObject({
    dataStatus: 'cached',
    directory: [],
  });
});

describe('a share that ends while the app is open', () => {
  function createFixture() {
    const { services, account } = createFakeServices({
      nodes: [
        buildLightNode({
          id: 'one-hour',
          ...buildSharedFields({ accessExpiresAt: getTimestamp(1) }),
        }),
        buildLightNode({ id: 'owned' }),
        buildLightNode({
          id: 'two-hours',
          ...buildSharedFields({ accessExpiresAt: getTimestamp(2) }),
        }),
      ],
    });
    const { getState } = services.nodeStore.state;
    return { account, getState, listNodeIds: () => getState().directory.map(({ id }) => id) };
  }

  it('removes each node at its end time while the server is unreachable', async () => {
    const { account, getState, listNodeIds } = createFixture();
    account.setServerReachable(false);
    jest.advanceTimersByTime(millisecondsInHour - 1);
    expect(listNodeIds()).toEqual(['one-hour', 'owned', 'two-hours']);
    await advanceTime(1);
    expect(listNodeIds()).toEqual(['owned', 'two-hours']);

    // The clock advances without the timers, as on a sleeping phone.
    jest.setSystemTime(Date.now() + millisecondsInHour);
    await advanceTime(ACCESS_CHECK_INTERVAL_MS);
    expect([...getState().nodesById.keys()]).toEqual(['owned']);
    expect(getState().summary.deviceCount).toBe(1);
  });

  it('leaves the removal to the server until the connection is lost', async () => {
    const { account, listNodeIds } = createFixture();
    await advanceTime(millisecondsInHour);
    expect(listNodeIds()).toContain('one-hour');
    account.setServerReachable(false);
    expect(listNodeIds()).toEqual(['owned', 'two-hours']);
  });
});

it('does not store restricted services', async () => {
  const secretParam = buildParam('POP', { dataType: 'string', value: 'local-secret' });
  const services = [
    buildTimeService(),
    buildService('Local Control', 'esp.service.local_control', [secretParam]),
  ];
  const { client } = await launchConnectedApp([buildLightNode({ services })]);
  expect(client.dumpStorage()).toContain('Europe/London');
  expect(client.dumpStorage()).not.toContain('local-secret');
});

it('stays within the row and total size limits and restores the pages that fit', async () => {
  const nodes = buildNodes(12 * NODES_PER_PAGE, { model: 'x'.repeat(20_000) });
  nodes[30].model = 'x'.repeat(MAX_PAGE_LENGTH);
  const { client } = await launchConnectedApp(nodes);
  const lengths = [...client.storage.items.values()].map((text) => text.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_PAGE_LENGTH);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThanOrEqual(MAX_CACHE_LENGTH);

  const app = await restartApp(client);
  await waitForRemainingPages();
  expect(app.getNodeState().nodesById.size).toBe(7 * NODES_PER_PAGE);
});

it('empties a page that a full storage refuses', async () => {
  const { client } = await launchConnectedApp(buildNodes(2));
  jest.spyOn(client.storage, 'setItem').mockRejectedValueOnce(new Error('QuotaExceededError'));
  client.getSocket().emitEvent({ type: 'node.removed', nodeId: 'node-1001' });
  await advanceTime(10);
  expect(client.dumpStorage()).not.toContain('node-1001');
});

it.each(['{"nodes":', '{"nodes":[{"id":1}]}'])('ignores the corrupt page %s', async (text) => {
  const { client } = await launchConnectedApp([buildLightNode()]);
  const pageKey = [...client.storage.items.keys()].find((key) => key.endsWith('nodes/0'));
  client.storage.items.set(pageKey, text);
  expect((await restartApp(client)).getNodeState()).toMatchObject({
    dataStatus: 'loading',
    directory: [],
  });
});

it('caches the scenes that fit, and drops a removed one at once', async () => {
  const { client } = await launchConnectedApp([buildLightNode()]);
  const socket = client.getSocket();
  const [keptScene, removedScene] = HOUSEHOLD_SCENES;
  const largeScene = { ...keptScene, id: 'large', name: 'a'.repeat(MAX_PAGE_LENGTH) };
  for (const scene of [keptScene, removedScene, largeScene]) {
    socket.emitEvent({ type: 'scene.updated', scene });
  }
  socket.emitEvent({ type: 'scene.removed', sceneId: removedScene.id });
  await advanceTime(10);
  client.isOnline = false;
  expect((await restartApp(client)).getNodeState().scenes).toEqual([keptScene]);
});
