import { buildApiRequest, endpoints } from '@sdc/contracts';
import { expect, it } from 'vitest';
import { computeParamKey } from '../../../src/modules/nodes/configs/node-config';
import { connectEventClient } from '../../support/event-client';
import { buildParam } from '../../support/node-configs';
import { useServerBundle } from '../../support/server-bundle';
import { getOutcome } from '../../support/sharing-fixtures';
import { createTestNode } from '../../support/test-node';
import { MAX_MEMORY_MIB, RECOVERY_POLL_OPTIONS } from '../faults/fault-fixtures';
import { startFloodScenario } from './isolation-fixtures';

/** What the server's cache of parsed configs occupies when it is full. */
const CONFIG_CACHE_MIB = 80;
const bundle = useServerBundle();

it('refuses all but 16 of 150 unread node lists, until their connections close', async () => {
  const { owner, addLargeNodes, expectIsolation, sendRequests, stopFlood } =
    await startFloodScenario(bundle);
  // More than the socket buffers of the kernel take, so that no unread response ends.
  await addLargeNodes(60);

  await expectIsolation(async () => {
    const statusCounts = await sendRequests(150, '/api/nodes', () => ({ isUnread: true }));
    expect(statusCounts).toEqual({ 200: 16, 429: 134 });
  });

  stopFlood();
  await expect.poll(() => getOutcome(owner.api.listNodes()), RECOVERY_POLL_OPTIONS).toBe('ok');
});

it('also limits the lists of nodes with small configs and large values', async () => {
  const { server, owner, expectIsolation, sendRequests } = await startFloodScenario(bundle);
  const paramNames = ['First', 'Second'];
  const config = {
    devices: [{ name: 'Log', params: paramNames.map((name) => buildParam(name, 'string')) }],
  };
  for (let count = 0; count < 50; count++) {
    const node = await createTestNode(server, owner, { config, values: {} });
    for (const name of paramNames)
      await node.reportValues({ Log: { [name]: 'x'.repeat(120_000) } });
    await node.disconnect();
  }

  await expectIsolation(async () => {
    const statusCounts = await sendRequests(20, '/api/nodes', () => ({ isUnread: true }));
    expect(statusCounts).toEqual({ 200: 16, 429: 4 });
  });
});

it('refuses all but 16 of 50 CSV exports, and still serves that user', async () => {
  const { server, node, ownerApi, expectIsolation, sendRequests } =
    await startFloodScenario(bundle);
  const endMs = Date.now();
  await server.pool.query(
    `insert into history_samples (ownership_id, param_key, time_us, value)
     select id, $2, $3::bigint - index, index from ownerships, generate_series(1, 250000) as index
     where node_id = $1`,
    [node.nodeId, computeParamKey('Light', 'Temperature'), endMs * 1000],
  );
  const [startTime, endTime] = [endMs - 1000, endMs].map((timeMs) =>
    new Date(timeMs).toISOString(),
  );
  const { path } = buildApiRequest(endpoints.getHistory, {
    params: { nodeId: node.nodeId },
    query: { deviceName: 'Light', param: 'Temperature', startTime, endTime, format: 'csv' },
  });

  await expectIsolation(async () => {
    expect(await sendRequests(50, path, () => ({ isUnread: true }))).toEqual({ 200: 16, 429: 34 });
    await ownerApi.writeValue('Brightness', 7);
    await expect.poll(() => ownerApi.getValue('Brightness'), RECOVERY_POLL_OPTIONS).toBe(7);
  });
});

it('sends 12 lists of 200 large nodes', async () => {
  const { addLargeNodes, expectIsolation, sendRequests } = await startFloodScenario(bundle, {
    maxHeapMib: 128 + CONFIG_CACHE_MIB,
  });
  await addLargeNodes(200);

  await expectIsolation(
    async () => {
      expect(await sendRequests(12, '/api/nodes')).toEqual({ 200: 12 });
    },
    MAX_MEMORY_MIB + 2 * CONFIG_CACHE_MIB,
  );
});

it('sends a list and a snapshot of several batches whole and in order', async () => {
  const { server, owner, node, addLargeNodes } = await startFloodScenario(bundle);
  const expectedNodeIds = [node.nodeId, ...(await addLargeNodes(3))];

  const { nodes } = await owner.api.listNodes();
  const { snapshot } = await connectEventClient(server, owner);

  expect(nodes.map(({ id }) => id)).toEqual(expectedNodeIds);
  expect(snapshot.nodes.map(({ devices }) => devices)).toEqual(nodes.map(({ devices }) => devices));
});
