import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';

/** A backlog that exceeded the statement timeout once would exceed it on every later run. */
export const disableStatementTimeout = sql`set local statement_timeout = 0`;

/**
 * Runs a transaction that holds the lock of the watermark's row. Adding and expiring data share
 * that lock. Aggregating and moving data hold it alone, across all processes.
 */
export function runWithWatermark<Result>(
  database: Database,
  lockMode: 'share' | 'update',
  changeRows: (transaction: Database, aggregatedUntilUs: number) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await disableStatementTimeout.execute(transaction);
    const { aggregatedUntilUs } = await transaction
      .selectFrom('historyWatermark')
      .selectAll()
      .modifyEnd(sql`for ${sql.raw(lockMode)}`)
      .executeTakeFirstOrThrow();
    return changeRows(transaction, aggregatedUntilUs);
  });
}
