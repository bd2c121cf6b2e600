import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Database } from './database';
import { applySessionSettings, KEEPALIVE_SETTINGS } from './session-settings';

/** First key of the two-key advisory locks that stand for server processes. */
const LOCK_CLASS_ID = 0x53444350;
const TIMEOUT_MS = 4000;

/**
 * Proves to the other server processes that this one runs. PostgreSQL releases the session-level
 * lock as soon as the process dies, so a restarted server need not wait for a heartbeat to expire.
 */
export class ProcessLock {
  readonly processId = randomInt(1, 2 ** 31);
  private client: pg.Client | null = null;

  constructor(
    private readonly dependencies: { config: Config; database: Database; logger: Logger },
  ) {}

  async acquireLock(): Promise<void> {
    const { config, logger } = this.dependencies;
    await this.releaseLock();
    this.client = new pg.Client({
      connectionString: config.database.url,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client.on('error', (error) => logger.warn({ err: error }, 'Process lock was lost'));
    await this.client.connect();
    await applySessionSettings(this.client, KEEPALIVE_SETTINGS);
    // The lock is shared, because PostgreSQL may not have noticed the end of the previous session.
    await this.client.query('select pg_advisory_lock_shared($1, $2)', [
      LOCK_CLASS_ID,
      this.processId,
    ]);
  }

  async releaseLock(): Promise<void> {
    const { client } = this;
    this.client = null;
    const completion = client?.end();
    // end() waits for PostgreSQL to close the connection, which it cannot while it is unreachable.
    client?.connection.stream.destroy();
    await completion;
  }

  async isLockHeld(): Promise<boolean> {
    return (await this.selectDeadProcessIds([this.processId])).length === 0;
  }

  async selectDeadProcessIds(processIds: number[]): Promise<number[]> {
    if (processIds.length === 0) return [];
    // pg_locks covers all databases, and a restored backup names the processes of its original.
    const { rows } = await sql<{ processId: number }>`
      select unnest(${processIds}::integer[]) as process_id
      except
      select objid::integer from pg_locks
      where locktype = 'advisory' and objsubid = 2 and classid = ${LOCK_CLASS_ID}
        and database = (select oid from pg_database where datname = current_database())
    `.execute(this.dependencies.database);
    return rows.map(({ processId }) => processId);
  }
}
