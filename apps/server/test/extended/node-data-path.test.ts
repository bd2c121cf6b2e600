import { findFreePort } from '@sdc/dev/stack/free-port';
import { generate } from 'mqtt-packet';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../src/start-server';
import { createNodeApi } from '../nodes/node-fixture';
import { startRedisServer } from '../support/redis-server';
import { startTcpProxy } from '../support/tcp-proxy';
import { TEST_DATABASE_URL } from '../support/test-database';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer } from '../support/test-server';

async function startServerWithNode(settings = {}) {
  const server = await startTestServer({ settings });
  onTestFinished(server.stop);
  const owner = await server.createUser();
  const node = await createTestNode(server, owner);
  return { server, owner, node, ownerApi: createNodeApi(owner, node.nodeId) };
}

it('moves a connection to another server and delivers a write there once', async () => {
  const port = await findFreePort();
  await startRedisServer(port);
  const { server, node, ownerApi } = await startServerWithNode({
    REDIS_URL: `redis://127.0.0.1:${port}`,
  });
  const otherServer = await startServer(server.config, { clock: server.clock });
  onTestFinished(otherServer.stop);
  const previousClient = node.client;
  await node.connect(otherServer);
  await previousClient.closed;

  const write = await ownerApi.writeValue('Power', true);
  await waitUntil(async () => expect(await ownerApi.getWriteStatus(write)).toBe('applied'));
  expect(node.receivedWrites).toEqual([{ Light: { Power: true } }]);
  expect((await ownerApi.listActivity()).map(({ detail }) => detail.type)).not.toContain(
    'node.offline',
  );
});

it.each(['drop', 'reset'])(
  'acknowledges no report during a database outage (%s), then recovers',
  async (mode) => {
    const proxy = await startTcpProxy(TEST_DATABASE_URL);
    onTestFinished(proxy.stop);
    const { server, node, ownerApi } = await startServerWithNode({ DATABASE_URL: proxy.url });
    proxy.setMode(mode);
    await expect(node.reportValues({ Light: { Brightness: 1 } })).rejects.toThrow('closed');
    await expect(node.connect()).rejects.toThrow('returnCode=3');

    proxy.setMode('forward');
    await waitUntil(async () => {
      await server.clock.advanceTime(500);
      expect((await ownerApi.getNode()).online).toBe(false);
    });
    await node.connect();
    await node.reportValues({ Light: { Brightness: 2 } });
    expect([(await ownerApi.getNode()).online, await ownerApi.getValue('Brightness')]).toEqual([
      true,
      2,
    ]);
  },
);

it('stops reading from a node that floods, and serves the others', async () => {
  const { server, owner, node } = await startServerWithNode();
  const topic = `node/${node.nodeId}/params/local`;
  const payload = '{"Light":{"Brightness":1}}'.padEnd(8000);
  const packet = generate({
    cmd: 'publish',
    topic,
    payload,
    qos: 1,
    messageId: 1,
    dup: false,
    retain: false,
  });
  let sentCount = 0;
  function sendNextPacket() {
    node.client.socket.write(packet, (error) => {
      sentCount++;
      if (!error) setImmediate(sendNextPacket);
    });
  }
  sendNextPacket();

  const otherNode = await createTestNode(server, owner);
  await waitUntil(async () => {
    const previousCount = sentCount;
    await otherNode.connect();
    await otherNode.reportValues({ Light: { Power: true } });
    expect(sentCount).toBe(previousCount);
  });
  expect(node.client.socket.closed).toBe(false);
  // What was sent beyond the rate limit is in the kernel's socket buffers.
  expect(sentCount * packet.length).toBeLessThan(64 * 1024 * 1024);
});
