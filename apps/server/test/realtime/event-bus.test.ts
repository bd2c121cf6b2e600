import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createConnectionPool } from '../../src/platform/database/connection-pool';
import { createDatabase } from '../../src/platform/database/database';
import { createLogger } from '../../src/platform/logger';
import { connectEventBus } from '../../src/platform/events/connect-event-bus';
import { busInterruptionChannel, defineChannel } from '../../src/platform/events/event-bus';
import { InProcessEventBus } from '../../src/platform/events/in-process-event-bus';
import { OperatorEventBus } from '../../src/platform/events/operator-event-bus';
import { generateSchemaName, TEST_DATABASE_URL } from '../support/test-database';

const WAIT_OPTIONS = { timeout: 15_000 };
const textChannel = defineChannel<string>('text');
const logger = createLogger('silent');
const pool = createConnectionPool({ url: TEST_DATABASE_URL, schema: generateSchemaName() }, logger);
afterAll(() => pool.end());

async function connectServerBus(namespace: string) {
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('application_name', namespace);
  const bus = await connectEventBus({ databaseUrl: url.href, redisUrl: null, namespace, logger });
  onTestFinished(() => bus.close());
  const messages: string[] = [];
  bus.addListener(textChannel, (text) => messages.push(text));
  bus.addListener(busInterruptionChannel, () => messages.push('interruption'));
  return messages;
}

async function publishAsOperator(namespace: string, ...texts: string[]) {
  const bus = new OperatorEventBus(createDatabase(pool), namespace);
  for (const text of texts) bus.publishMessage(textChannel, text);
  await bus.flushMessages();
}

describe('in-process bus', () => {
  it('calls the current listeners of the channel before it returns', () => {
    const bus = new InProcessEventBus(logger);
    const [listener, otherListener] = [vi.fn(), vi.fn()];
    const removeListener = bus.addListener(textChannel, listener);
    bus.addListener(defineChannel('other'), otherListener);

    bus.publishMessage(textChannel, 'first');
    removeListener();
    bus.publishMessage(textChannel, 'second');

    expect(listener.mock.calls).toEqual([['first']]);
    expect(otherListener).not.toHaveBeenCalled();
  });

  it('isolates the publisher and the other listeners from a failing listener', () => {
    const bus = new InProcessEventBus(logger);
    const listener = vi.fn();
    bus.addListener(textChannel, () => {
      throw new Error('Listener failure');
    });
    bus.addListener(textChannel, listener);

    bus.publishMessage(textChannel, 'text');

    expect(listener).toHaveBeenCalledWith('text');
  });
});

describe('operator bus', () => {
  it('reaches every server process of its namespace in order, and no other', async () => {
    const [namespace, otherNamespace] = [generateSchemaName(), generateSchemaName()];
    const messageLists = await Promise.all(
      [namespace, namespace, otherNamespace].map(connectServerBus),
    );

    await publishAsOperator(namespace, 'first', `'quoted' \0 ü`);
    await publishAsOperator(otherNamespace, 'other');

    const expectedMessages = ['first', `'quoted' \0 ü`];
    await expect
      .poll(() => messageLists, WAIT_OPTIONS)
      .toEqual([expectedMessages, expectedMessages, ['other']]);
  });

  it('replaces a message that exceeds the NOTIFY limit with an interruption', async () => {
    const namespace = generateSchemaName();
    const messages = await connectServerBus(namespace);

    await publishAsOperator(namespace, 'ü'.repeat(4000));

    await expect.poll(() => messages, WAIT_OPTIONS).toEqual(['interruption']);
  });

  it('ignores a notification of another program', async () => {
    const namespace = generateSchemaName();
    const messages = await connectServerBus(namespace);

    await pool.query(`select pg_notify($1, 'not JSON')`, [namespace]);
    await publishAsOperator(namespace, 'text');

    await expect.poll(() => messages, WAIT_OPTIONS).toEqual(['text']);
  });

  it('reports an interruption and listens again after its connection ended', async () => {
    const namespace = generateSchemaName();
    const messages = await connectServerBus(namespace);

    await pool.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1',
      [namespace],
    );
    await expect.poll(() => messages, WAIT_OPTIONS).toEqual(['interruption']);
    await publishAsOperator(namespace, 'text');

    await expect.poll(() => messages, WAIT_OPTIONS).toEqual(['interruption', 'text']);
  });
});
