import { once } from 'node:events';
import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { createConnectionError } from './config/config-error';

const COMMAND_TIMEOUT_MS = 1000;

/** While Redis is unreachable the client reconnects, and its commands fail instead of waiting. */
export async function connectRedis(redisUrl: string, logger: Logger): Promise<Redis> {
  const { default: ioredis } = await import('ioredis');
  const redis = new ioredis(redisUrl, {
    enableOfflineQueue: false,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  try {
    await once(redis, 'ready');
  } catch (error) {
    redis.disconnect();
    throw createConnectionError('REDIS_URL', redisUrl, error);
  }
  return redis.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
}
