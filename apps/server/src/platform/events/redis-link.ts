import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import { createConnectionError } from '../config/config-error';
import {
  deliverEnvelope,
  LINK_KEEPALIVE_DELAY_MS,
  serializeEnvelope,
  type LinkOptions,
} from './bus-envelope';
import { busInterruptionChannel } from './event-bus';

const PUBLISH_REPLY_TIMEOUT_MS = 10_000;

export interface RedisLink {
  sendEnvelope(envelope: string): void;
  close(): Promise<void>;
}

interface RedisLinkOptions extends LinkOptions {
  redisUrl: string;
}

/** Exchanges bus messages with the other server processes through Redis publish/subscribe. */
export async function connectRedisLink(options: RedisLinkOptions): Promise<RedisLink> {
  const { redisUrl, namespace, localBus, logger } = options;
  // No command is queued or resent, because a delayed message could carry an expired param write.
  const subscriber = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    autoResubscribe: false,
    maxRetriesPerRequest: 0,
    keepAlive: LINK_KEEPALIVE_DELAY_MS,
  });
  const publisher = subscriber.duplicate({ socketTimeout: PUBLISH_REPLY_TIMEOUT_MS });
  const clients = [subscriber, publisher];
  const redisChannelName = `${namespace}:events`;
  const senderId = randomUUID();

  function sendEnvelope(envelope: string): void {
    if (publisher.status !== 'ready') return;
    publisher.publish(redisChannelName, senderId + envelope).catch(logFailure);
  }

  function receivePayload(payload: string): void {
    if (!payload.startsWith(senderId)) deliverEnvelope(payload.slice(senderId.length), options);
  }

  function reportInterruption(): void {
    localBus.publishMessage(busInterruptionChannel, null);
  }

  async function restoreLink(): Promise<void> {
    if (clients.some((client) => client.status !== 'ready')) return;
    await subscriber.subscribe(redisChannelName);
    reportInterruption();
    // The other processes did not receive what this process published during the outage.
    sendEnvelope(serializeEnvelope(busInterruptionChannel, null));
  }

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'Redis link of the event bus failed');
  }

  async function closeConnections(): Promise<void> {
    subscriber.off('close', reportInterruption);
    await Promise.allSettled(clients.map((client) => client.quit()));
    for (const client of clients) client.disconnect();
  }

  for (const client of clients) client.on('error', logFailure);
  subscriber.on('message', (_redisChannelName, payload) => receivePayload(payload));
  try {
    await Promise.all(clients.map((client) => client.connect()));
    await subscriber.subscribe(redisChannelName);
  } catch (error) {
    await closeConnections();
    throw createConnectionError('REDIS_URL', redisUrl, error);
  }
  // Each failed reconnection attempt also emits `close`, which limits the age of derived state.
  subscriber.on('close', reportInterruption);
  for (const client of clients) client.on('ready', () => void restoreLink().catch(logFailure));
  return { sendEnvelope, close: closeConnections };
}
