import { buildImage } from '@sdc/dev/simulator/update/application-image';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { expect, it } from 'vitest';
import { createUpdatableNode, IMAGE_FIELDS } from '../../firmware/firmware-fixture';
import { startRedisServer } from '../../support/redis-server';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { RECOVERY_POLL_OPTIONS, runInParallel } from './fault-fixtures';

const bundle = useServerBundle();
const runCli = (server, ...args) => bundle.runBundle(['dist/cli.js', ...args], server.settings);

/** Connects one node to each of `nodeServers`, and starts the rollout through `server`. */
async function startRollout(server, nodeServers, settings) {
  const admin = await server.createUser();
  const { api } = admin;
  await runCli(server, 'user', 'grant-admin', admin.email);
  const nodes = await runInParallel(nodeServers.length, (index) =>
    createUpdatableNode(nodeServers[index], admin),
  );
  const image = await api.uploadFirmwareImage({ query: {}, body: buildImage(IMAGE_FIELDS) });
  const nodeIds = nodes.map(({ nodeId }) => nodeId);
  const { id } = await api.createRollout({ body: { imageId: image.id, nodeIds, ...settings } });
  await nodes[0].waitForOffer();
  const expectCompletion = (apiServer = server) =>
    expect
      .poll(
        () => apiServer.bindUser(admin).api.getRollout({ params: { id } }),
        RECOVERY_POLL_OPTIONS,
      )
      .toMatchObject({ status: 'completed', nodes: nodes.map(() => ({ status: 'succeeded' })) });
  return { nodes, expectCompletion };
}

it('continues a rollout after a crash, in whichever step each node is', async () => {
  const server = await startServerProcess(bundle);
  const settings = { canaryCount: 3, maxDownloadCount: 1 };
  const { nodes, expectCompletion } = await startRollout(
    server,
    [server, server, server],
    settings,
  );
  const [restartingNode, downloadingNode, waitingNode] = nodes;
  await restartingNode.installImage();
  await downloadingNode.waitForOffer();
  await downloadingNode.reportStatus('in-progress', 'Downloading Firmware Image');

  await server.stopProcess('SIGKILL');
  await server.startProcess();

  await restartingNode.bootFirmware('2.0', { status: ['success'] });
  for (const node of [downloadingNode, waitingNode]) {
    await node.connect();
    await node.subscribeToOffers();
  }
  await downloadingNode.reportStatus(
    'failed',
    'OTA Attempt 3/3 failed: OTA Begin failed: ESP_FAIL',
  );
  await downloadingNode.waitForOffer(2);
  await downloadingNode.completeUpdate();
  await waitingNode.waitForOffer();
  await waitingNode.completeUpdate();
  await expectCompletion();
  expect(nodes.map(({ offers }) => offers.length)).toEqual([1, 2, 1]);
});

it('offers each update once across two processes, and outlives the one that started it', async () => {
  const redisPort = await findFreePort();
  await startRedisServer(redisPort);
  const first = await startServerProcess(bundle, { REDIS_URL: `redis://127.0.0.1:${redisPort}` });
  const second = await startServerProcess(bundle, first.settings);
  const settings = { canaryCount: 2, observationSeconds: 1 };
  const { nodes, expectCompletion } = await startRollout(first, [second, first, second], settings);
  await nodes[0].completeUpdate();
  await (await second.sendRequest(nodes[1].getDownloadPath())).arrayBuffer();

  await first.stopProcess('SIGKILL');
  await nodes[1].bootFirmware('2.0', { status: ['success'], targetServer: second });
  await nodes[2].waitForOffer();
  await nodes[2].completeUpdate();

  await expectCompletion(second);
  expect(nodes.map(({ offers }) => offers.length)).toEqual([1, 1, 1]);
});

it('warns before and at a shutdown during an update, and logs no download token', async () => {
  const server = await startServerProcess(bundle);
  expect((await runCli(server, 'firmware', 'check-shutdown')).exitCode).toBe(0);
  const { nodes } = await startRollout(server, [server], {});
  await nodes[0].installImage();

  const check = await runCli(server, 'firmware', 'check-shutdown');
  const { stdout } = await server.stopProcess('SIGTERM');

  expect(check).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('rolls back') });
  expect(stdout).toMatch(/rolls back.*nodeCount=1/);
  expect(stdout).toContain('/api/firmware-download');
  expect(stdout).not.toContain(nodes[0].getDownloadPath().slice(-40));
});
