import { execa } from 'execa';
import { expect, it } from 'vitest';
import { MAX_DAILY_SAMPLE_COUNT } from '../../../src/modules/history/sample-quota';
import { DAY_MS, HOUR_MS } from '../../../src/platform/clock';
import { countStoredSamples } from '../../history/stored-history';
import { createNodeApi } from '../../nodes/node-fixture';
import { buildParam } from '../../support/node-configs';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { cycleSubscription } from '../../support/subscription-loop';
import { createTestNode, waitUntil } from '../../support/test-node';

const bundle = useServerBundle();

/** Preloads libfaketime directly, because the faketime command does not forward signals. */
async function restartWithOffset(server, offsetMs: number) {
  const { stdout: previousLog } = await server.stopProcess('SIGTERM');
  Object.assign(server.settings, {
    LD_PRELOAD: (await execa`faketime -m -f +0 printenv LD_PRELOAD`).stdout,
    FAKETIME: `+${Math.round(offsetMs / 1000)}`,
    FAKETIME_DONT_FAKE_MONOTONIC: '1',
  });
  await server.startProcess();
  return previousLog;
}

async function startWithNode(nodeOptions = {}) {
  const server = await startServerProcess(bundle);
  const owner = await server.createUser();
  const node = await createTestNode(server, owner, nodeOptions);
  const countRows = async (table: string) =>
    Number((await server.pool.query(`select count(*) from ${table}`)).rows[0].count);
  return { server, owner, node, ownerApi: createNodeApi(owner, node.nodeId), countRows };
}

it('loses nothing in a start 400 days ahead, and aggregates again afterwards', async () => {
  const { server, owner, node, ownerApi, countRows } = await startWithNode();
  await node.reportValues({ Light: { Temperature: -1 } });
  await restartWithOffset(server, 400 * DAY_MS);
  expect(await restartWithOffset(server, 0)).toContain('System clock deviates');

  await node.connect();
  const values = Array.from({ length: 600 }, (_, index) => index);
  await Promise.all(values.map((Temperature) => node.reportValues({ Light: { Temperature } })));
  await restartWithOffset(server, HOUR_MS);
  await owner.refreshAccessToken();
  await waitUntil(async () => expect(await countRows('history_aggregates')).toBeGreaterThan(0));
  const { points } = await ownerApi.getHistory(
    'Temperature',
    Date.now() - DAY_MS,
    Date.now() + HOUR_MS,
  );
  expect([points[0].min, points.at(-1)!.max]).toEqual([-1, 599]);
  expect((await ownerApi.listActivity()).at(-1)!.detail.type).toBe('node.added');
});

it('stores 500,000 samples of one node in a day, also across a restart, then aggregates, and tells the owner', async () => {
  const paramNames = Array.from({ length: 100 }, (_, index) => `P${index}`);
  const params = paramNames.map((name) => buildParam(name, 'int', { properties: ['read'] }));
  // The quota starts again at midnight UTC, which must not fall within the test.
  const remainingDayMs = DAY_MS - (Date.now() % DAY_MS);
  const { server, owner, node, ownerApi } = await startWithNode({
    config: { devices: [{ name: 'Meter', params }] },
  });
  if (remainingDayMs < HOUR_MS / 4) {
    await restartWithOffset(server, remainingDayMs);
    await node.connect();
  }
  const reportCount = MAX_DAILY_SAMPLE_COUNT / params.length + 1000;
  for (let firstValue = 0; firstValue < reportCount; firstValue += 50) {
    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        node.reportValues({
          Meter: Object.fromEntries(paramNames.map((name) => [name, firstValue + index])),
        }),
      ),
    );
  }

  await server.stopProcess('SIGTERM');
  await server.startProcess();
  await node.connect();
  await node.reportValues({ Meter: { P0: 0 } });

  expect(await countStoredSamples(server.pool)).toBe(MAX_DAILY_SAMPLE_COUNT);
  await waitUntil(async () => {
    const { points } = await ownerApi.getHistory(
      'P7',
      Date.now() - HOUR_MS,
      Date.now() + HOUR_MS,
      'Meter',
    );
    expect([points[0].min, points.at(-1)!.max]).toEqual([0, reportCount - 1]);
    expect((await owner.api.listNotifications()).notifications).toMatchObject([
      { type: 'node.historyLimited' },
    ]);
  });
}, 180_000);

it('stores a bounded number of rows for a node in a subscribe loop and a reboot loop', async () => {
  const { node, countRows } = await startWithNode();
  await cycleSubscription(node, 200);
  for (let index = 0; index < 30; index++) {
    await node.disconnect();
    await node.connect();
    await node.publishBootMessages();
  }
  expect(await countRows('offline_intervals')).toBeLessThan(25);
  expect(await countRows('activity_entries')).toBeLessThan(50);
});

it('erases the name from an online board that the operator releases', async () => {
  const { server, node } = await startWithNode({ values: { Light: { Name: 'Porch' } } });
  await bundle.runBundle(['dist/cli.js', 'node', 'release', node.nodeId], server.settings);
  await waitUntil(() => expect(node.receivedWrites).toEqual([{ Light: { Name: 'Light' } }]));
});
