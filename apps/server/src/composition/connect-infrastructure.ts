import { Registry } from 'prom-client';
import { openDatabase } from '../database/open-database';
import type { CleanupStack } from '../infrastructure/cleanup-stack';
import { connectRedis } from '../infrastructure/connect-redis';
import type { Infrastructure } from '../infrastructure/infrastructure';
import { createRateLimiterFactory } from '../infrastructure/rate-limiter';
import { connectEventBus } from '../realtime/connect-event-bus';

export async function connectInfrastructure(
  { config, logger, clock }: Pick<Infrastructure, 'config' | 'logger' | 'clock'>,
  cleanupStack: CleanupStack,
): Promise<Infrastructure> {
  const { redisUrl } = config;
  const { url: databaseUrl, schema: namespace } = config.database;
  const { database, pool } = await openDatabase(config.database, logger, cleanupStack);

  const redis = redisUrl === null ? null : await connectRedis(redisUrl, logger);
  cleanupStack.addCleanup(() => redis?.disconnect());

  const eventBus = await connectEventBus({ databaseUrl, redisUrl, namespace, logger });
  cleanupStack.addCleanup(() => eventBus.close());

  const createRateLimiter = createRateLimiterFactory(redis, namespace);
  const metrics = new Registry();
  return { config, logger, clock, database, pool, eventBus, createRateLimiter, metrics };
}
