import { EVENT_CLOSE_CODES } from '@sdc/contracts';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { expect, it, vi } from 'vitest';
import { createNodeApi } from '../../nodes/node-fixture';
import { connectEventClient } from '../../support/event-client';
import { startRedisServer } from '../../support/redis-server';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { getOutcome } from '../../support/sharing-fixtures';
import { createTestNode } from '../../support/test-node';
import { createTokenClient } from '../../support/token-fixtures';
import {
  expectWriteRoundTrip,
  listActivityTypes,
  listOnlineNodeIds,
  RECOVERY_POLL_OPTIONS,
  runInParallel,
} from './fault-fixtures';

const bundle = useServerBundle();

/** The node is connected to `nodeServer`; its owner's requests and WebSocket go to `appServer`. */
async function startTwoProcesses() {
  const redisPort = await findFreePort();
  const stopRedisServer = await startRedisServer(redisPort);
  const appServer = await startServerProcess(bundle, {
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
  });
  const nodeServer = await startServerProcess(bundle, appServer.settings);
  const owner = await appServer.createUser();
  const node = await createTestNode(nodeServer, owner);
  const events = await connectEventClient(appServer, owner);
  const ownerApi = createNodeApi(owner, node.nodeId);
  return { redisPort, stopRedisServer, appServer, nodeServer, owner, ownerApi, node, events };
}

async function sendUnconfirmedWrite({ node, ownerApi }) {
  node.isEchoEnabled = false;
  const write = await ownerApi.writeValue('Power', true);
  await expect.poll(() => node.receivedWrites).toEqual([{ Light: { Power: true } }]);
  node.isEchoEnabled = true;
  return write;
}

async function expectSignInLimit(servers) {
  const outcomes = [];
  for (let index = 0; index < 11; index++) {
    const { signIn } = servers[index % servers.length];
    outcomes.push(await getOutcome(signIn({ email: 'guest@example.com', password: 'wrong' })));
  }
  expect(outcomes).toEqual([...Array(10).fill('invalid_credentials'), 'rate_limited']);
}

it('carries reports in order and each write once while a node moves between processes', async () => {
  const scenario = await startTwoProcesses();
  const { appServer, nodeServer, ownerApi, node, events } = scenario;
  const servers = [appServer, nodeServer, appServer, nodeServer];
  const temperatures: number[] = [];

  for (const server of servers) {
    const previousClient = node.client;
    await node.connect(server);
    await previousClient.closed;
    await runInParallel(20, () => {
      temperatures.push(temperatures.length);
      return node.reportValues({ Light: { Temperature: temperatures.at(-1) } });
    });
    await expectWriteRoundTrip(nodeServer, scenario);
    await expectWriteRoundTrip(appServer, scenario);
  }

  await events.exchangePing();
  const reports = events.listEvents('params.reported');
  expect(reports.flatMap(({ values }) => values.Light.Temperature ?? [])).toEqual(temperatures);
  expect(node.receivedWrites).toHaveLength(servers.length * 2);
  expect(await listActivityTypes(ownerApi)).not.toContain('node.offline');
});

it('imports a scene once, runs it with a token and ends that token across processes', async () => {
  const { appServer, nodeServer, owner, node, events } = await startTwoProcesses();
  const token = await createTokenClient(nodeServer, owner);
  const tokenEvents = await token.connectEvents();
  const action = { Light: { Power: true } };

  await node.reportValues({ Scenes: { Scenes: [{ id: 'b1', name: 'Evening', action }] } });
  const { scene } = await events.waitForEvent('scene.updated');
  expect(await tokenEvents.waitForEvent('scene.updated')).toMatchObject({ scene });
  await appServer.createApi(() => token.token).runScene({ params: { id: scene.id } });
  await expect.poll(() => node.receivedWrites, RECOVERY_POLL_OPTIONS).toEqual([action]);
  expect(await token.api.listScenes()).toEqual({ scenes: [scene] });

  await owner.api.revokeApiToken({ params: { id: token.id } });
  expect(await tokenEvents.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
  expect(await getOutcome(token.api.listScenes())).toBe('unauthenticated');
});

it('shares a sign-out and a rate limit, and still limits without Redis', async () => {
  const { stopRedisServer, appServer, nodeServer, owner, events } = await startTwoProcesses();

  await nodeServer.bindUser(owner).api.signOut();
  expect(await events.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
  expect(await getOutcome(owner.api.listNodes())).toBe('unauthenticated');

  await expectSignInLimit([appServer, nodeServer]);
  await stopRedisServer();
  await expectSignInLimit([appServer]);
});

it("settles presence and writes when the node's process is killed", async () => {
  const scenario = await startTwoProcesses();
  const { appServer, nodeServer, owner, node, events } = scenario;
  const otherNode = await createTestNode(appServer, owner);
  const { id } = await sendUnconfirmedWrite(scenario);

  await nodeServer.stopProcess('SIGKILL');

  await events.waitForEvent('node.updated', (event) => !event.node.online);
  const { write } = await events.waitForEvent('write.updated');
  expect(write).toMatchObject({ id, status: 'rejected' });
  expect(await listOnlineNodeIds(owner)).toEqual(new Set([otherNode.nodeId]));
  await node.connect(appServer);
  await expectWriteRoundTrip(appServer, scenario);
  expect(node.receivedWrites).toHaveLength(2);
});

it("keeps the node online and its write valid when the app's process is killed", async () => {
  const scenario = await startTwoProcesses();
  const { appServer, nodeServer, ownerApi, node } = scenario;
  const write = await sendUnconfirmedWrite(scenario);

  await appServer.stopProcess('SIGKILL');
  await node.reportValues({ Light: { Power: true } });
  await expectWriteRoundTrip(nodeServer, scenario);
  await appServer.startProcess();

  expect(await ownerApi.getWriteStatus(write)).toBe('applied');
  expect(await listActivityTypes(ownerApi)).not.toContain('node.offline');
  await expectWriteRoundTrip(appServer, scenario);
});

it('resumes after a restart of Redis, and delivers no write of the outage', async () => {
  const scenario = await startTwoProcesses();
  const { appServer, nodeServer, owner, ownerApi, node, events } = scenario;
  const otherSession = await appServer.signIn(owner);

  await scenario.stopRedisServer();
  expect(await events.closeCode).toBe(EVENT_CLOSE_CODES.resynchronize);
  await node.reportValues({ Light: { Temperature: 21 } });
  expect(await createNodeApi(otherSession, node.nodeId).getValue('Temperature')).toBe(21);
  await nodeServer.bindUser(otherSession).api.signOut();
  await expect.poll(() => getOutcome(otherSession.api.listNodes())).toBe('unauthenticated');
  const write = await ownerApi.writeValue('Power', true);
  await startRedisServer(scenario.redisPort);

  await expect.poll(() => ownerApi.getWriteStatus(write), RECOVERY_POLL_OPTIONS).toBe('rejected');
  await vi.waitFor(() => expectWriteRoundTrip(appServer, scenario), RECOVERY_POLL_OPTIONS);
  expect(node.receivedWrites).not.toContainEqual({ Light: { Power: true } });
  expect(await listActivityTypes(ownerApi)).not.toContain('node.offline');
});
