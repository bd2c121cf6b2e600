import { EVENT_CLOSE_CODES } from '@sdc/contracts';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/platform/logger';
import { connectEventBus } from '../../src/platform/events/connect-event-bus';
import { busInterruptionChannel, defineChannel } from '../../src/platform/events/event-bus';
import { startServer } from '../../src/start-server';
import { connectEventClient } from '../support/event-client';
import { FakeNotifier } from '../support/fake-notifier';
import { startRedisServer } from '../support/redis-server';
import { insertUsers, shareNodes } from '../support/sharing-fixtures';
import { generateSchemaName, TEST_DATABASE_URL } from '../support/test-database';
import { createTestNode } from '../support/test-node';
import { startTestServer } from '../support/test-server';

const WAIT_OPTIONS = { timeout: 30_000 };
const HOST = '127.0.0.1';
const channel = defineChannel<unknown>('test');

async function connectProcess(port: number, namespace: string) {
  const bus = await connectEventBus({
    databaseUrl: TEST_DATABASE_URL,
    redisUrl: `redis://${HOST}:${port}`,
    namespace,
    logger: createLogger('silent'),
  });
  onTestFinished(() => bus.close());
  const state = { bus, messages: [] as unknown[], interruptionCount: 0 };
  bus.addListener(channel, (message) => state.messages.push(message));
  bus.addListener(busInterruptionChannel, () => state.interruptionCount++);
  return state;
}

async function startTwoProcesses() {
  const port = await findFreePort();
  const stopRedisServer = await startRedisServer(port);
  const namespace = generateSchemaName();
  const sender = await connectProcess(port, namespace);
  return { port, stopRedisServer, sender, receiver: await connectProcess(port, namespace) };
}

it('delivers each message once and in order to every process of the namespace', async () => {
  const { port, sender, receiver } = await startTwoProcesses();
  const otherInstallation = await connectProcess(port, generateSchemaName());
  const messages = Array.from({ length: 2000 }, (_value, index) => ({ index }));

  for (const message of messages) sender.bus.publishMessage(channel, message);
  expect(sender.messages).toEqual(messages);
  await expect.poll(() => receiver.messages, WAIT_OPTIONS).toEqual(messages);
  receiver.bus.publishMessage(channel, 'reply');

  await expect.poll(() => sender.messages, WAIT_OPTIONS).toEqual([...messages, 'reply']);
  expect(otherInstallation.messages).toEqual([]);
  expect(sender.interruptionCount + receiver.interruptionCount).toBe(0);
});

it('preserves the key __proto__', async () => {
  const { sender, receiver } = await startTwoProcesses();
  const text = '{"__proto__":{"constructor":1}}';

  sender.bus.publishMessage(channel, JSON.parse(text));

  await expect.poll(() => JSON.stringify(receiver.messages[0]), WAIT_OPTIONS).toBe(text);
});

it('works locally during an outage, reports it, and resumes without a replay', async () => {
  const { port, stopRedisServer, sender, receiver } = await startTwoProcesses();

  await stopRedisServer();
  await expect.poll(() => receiver.interruptionCount, WAIT_OPTIONS).toBeGreaterThan(1);
  sender.bus.publishMessage(channel, 'during outage');
  expect(sender.messages).toEqual(['during outage']);

  const interruptionCount = receiver.interruptionCount;
  await startRedisServer(port);
  await expect
    .poll(() => {
      sender.bus.publishMessage(channel, 'after outage');
      return receiver.messages;
    }, WAIT_OPTIONS)
    .toContain('after outage');
  expect(receiver.messages).not.toContain('during outage');
  expect(receiver.interruptionCount).toBeGreaterThan(interruptionCount);
});

it('names REDIS_URL when the server is not running at the start', async () => {
  const { port, stopRedisServer } = await startTwoProcesses();
  await stopRedisServer();

  await expect(connectProcess(port, generateSchemaName())).rejects.toThrow('REDIS_URL');
});

it('applies shares, reports and revocations to a WebSocket on another server', async () => {
  const port = await findFreePort();
  await startRedisServer(port);
  const server = await startTestServer({ settings: { REDIS_URL: `redis://${HOST}:${port}` } });
  onTestFinished(server.stop);
  const dependencies = { clock: server.clock, notifier: new FakeNotifier() };
  const otherServer = await startServer(server.config, dependencies);
  onTestFinished(otherServer.stop);
  const [owner, guest] = await insertUsers(server, 2);
  const node = await createTestNode(server, owner);
  const client = await connectEventClient(otherServer, {
    accessToken: await guest.signAccessToken(),
  });

  await shareNodes(owner, guest, [node.nodeId]);
  await client.waitForEvent('notification.created');
  await client.waitForEvent('node.updated');
  await node.reportValues({ Light: { Brightness: 1 }, 'Local Control': { POP: 'secret' } });
  await client.waitForEvent('params.reported');
  await owner.api.removeShare({ params: { nodeId: node.nodeId, userId: guest.id } });
  await node.reportValues({ Light: { Brightness: 2 } });
  await client.waitForEvent('node.removed');
  await guest.api.signOut();

  expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
  const reportedValues = client.listEvents('params.reported').map(({ values }) => values);
  expect(reportedValues).toEqual([{ Light: { Brightness: 1 } }]);
});
