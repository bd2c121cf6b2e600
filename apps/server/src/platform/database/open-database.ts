import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { CleanupStack } from '../cleanup-stack';
import type { DatabaseConfig } from '../config/config';
import { createConnectionError } from '../config/config-error';
import { createConnectionPool } from './connection-pool';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate-database';
import { requireDedicatedSessions } from './session-settings';

/** Connects to the database and migrates it. */
export async function openDatabase(
  config: DatabaseConfig,
  logger: Logger,
  cleanupStack: CleanupStack,
): Promise<{ database: Database; pool: Pool }> {
  const pool = createConnectionPool(config, logger);
  cleanupStack.addCleanup(() => pool.end());
  try {
    await requireDedicatedSessions(pool);
  } catch (error) {
    throw createConnectionError('DATABASE_URL', config.url, error);
  }
  const database = createDatabase(pool);
  await migrateDatabase(database, config.schema);
  return { database, pool };
}
