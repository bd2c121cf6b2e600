import { sql } from 'kysely';
import type { Database } from './database';

/** Serializes, across processes, the transactions that lock the same `name`. */
export async function acquireAdvisoryLock(transaction: Database, name: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
