import { execa } from 'execa';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/infrastructure/logger';
import { connectEventBus } from '../../src/realtime/connect-event-bus';
import { busInterruptionChannel, defineChannel } from '../../src/realtime/event-bus';
import { generateSchemaName, TEST_DATABASE_URL } from '../support/test-database';

const WAIT_OPTIONS = { timeout: 30_000 };
const HOST = '127.0.0.1';
const channel = defineChannel<unknown>('test');

async function startRedisServer(port: number) {
  const options = ['--bind', HOST, '--port', String(port), '--save', ''];
  const subprocess = execa('redis-server', options, { reject: false });
  let output = '';
  subprocess.stdout.on('data', (chunk) => (output += chunk));
  async function stopServer() {
    subprocess.kill('SIGKILL');
    await subprocess;
  }
  onTestFinished(stopServer);
  await expect.poll(() => output, WAIT_OPTIONS).toContain('Ready to accept connections');
  return stopServer;
}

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
  const port = await getPort({ host: HOST });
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
