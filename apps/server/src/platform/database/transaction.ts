import { sql } from 'kysely';
import type { Database } from './database';

/** A running transaction, with callbacks that run only if it commits. */
export interface TransactionScope {
  transaction: Database;
  addCommitCallback: (callback: () => void) => void;
}

export async function runTransaction<Result>(
  database: Database,
  changeRows: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  const result = await database
    .transaction()
    .execute((transaction) =>
      changeRows({ transaction, addCommitCallback: (callback) => commitCallbacks.push(callback) }),
    );
  for (const callback of commitCallbacks) callback();
  return result;
}

/** Serializes, across processes, the transactions that lock the same `name`. */
export async function acquireAdvisoryLock(transaction: Database, name: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
