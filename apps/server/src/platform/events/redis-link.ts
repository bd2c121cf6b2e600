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

const REPLY_TIMEOUT_MS = 5000;
/** The host of a frozen Redis process still answers TCP keepalives. */
const PING_INTERVAL_MS = 1000;

export interface RedisLink {
  sendEnvelope(envelope: string): void;
  isReady(): boolean;
  close(): Promise<void>;
}

interface RedisLinkOptions extends LinkOptions {
  redisUrl: string;
  /** Informs the processes whose own link still works that they miss messages of this one. */
  announceInterruption(): Promise<void>;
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
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  const publisher = subscriber.duplicate();
  const clients = [subscriber, publisher];
  const redisChannelName = `${namespace}:events`;
  const senderId = randomUUID();
  const pingTimer = setInterval(sendPings, PING_INTERVAL_MS);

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

  function announceInterruption(): void {
    options.announceInterruption().catch(logFailure);
  }

  function isReady(): boolean {
    return clients.every((client) => client.status === 'ready');
  }

  function sendPings(): void {
    for (const client of clients) if (client.status === 'ready') client.ping().catch(logFailure);
  }

  async function restoreLink(): Promise<void> {
    if (!isReady()) return;
    await subscriber.subscribe(redisChannelName);
    reportInterruption();
    // The other processes did not receive what this process published during the outage.
    sendEnvelope(serializeEnvelope(busInterruptionChannel, null));
  }

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'Redis link of the event bus failed');
  }

  async function closeConnections(): Promise<void> {
    clearInterval(pingTimer);
    subscriber.off('close', reportInterruption);
    publisher.off('close', announceInterruption);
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
  publisher.on('close', announceInterruption);
  for (const client of clients) client.on('ready', () => void restoreLink().catch(logFailure));
  return { sendEnvelope, isReady, close: closeConnections };
}
