import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { isUndefinedTableError } from '../../../platform/database/database-errors';
import { runWithWatermark } from './watermark-lock';

// The tables of release 0.1.0 are children of history_samples and history_aggregates. Their rows
// are read, packed and expired through the parent, and no row is inserted or updated in them.

const BATCH_PAGE_COUNT = 128;
/** More samples wait for a later packing, because the parent would keep their disk space. */
const MAX_MOVED_SAMPLE_COUNT = 1_000_000;
/** Readers queue behind a drop that waits, as it does for a running backup. */
const DROP_LOCK_TIMEOUT_MS = 300;

interface LegacyTable {
  name: string;
  parentName: string;
  pageCount: number;
}

async function listLegacyTables(database: Database): Promise<LegacyTable[]> {
  const { rows } = await sql<LegacyTable>`
    select inhrelid::regclass::text as name, inhparent::regclass::text as parent_name,
      pg_relation_size(inhrelid) / current_setting('block_size')::integer as page_count
    from pg_inherits
    where inhparent in ('history_samples'::regclass, 'history_aggregates'::regclass)
    order by inhparent <> 'history_samples'::regclass
  `.execute(database);
  return rows;
}

/** Shares the lock, because the scan of a table with millions of deleted rows is slow. */
function hasMoreRows(database: Database, { name }: LegacyTable, rowCount: number) {
  return runWithWatermark(database, 'share', async (transaction) => {
    const query = sql`select from ${sql.table(name)} offset ${rowCount} limit 1`;
    return (await query.execute(transaction)).rows.length > 0;
  });
}

async function movePages(database: Database, table: LegacyTable, pageIndex: number) {
  // The deletion of an ownership would miss a row that is moved meanwhile.
  const ownership = sql`select from ownerships where id = ownership_id`;
  await runWithWatermark(database, 'update', (transaction) =>
    sql`
      with moved as (
        delete from ${sql.table(table.name)}
        where ctid >= ${`(${pageIndex},0)`}::tid
          and ctid < ${`(${pageIndex + BATCH_PAGE_COUNT},0)`}::tid
          and (exists (${ownership} for key share skip locked) or not exists (${ownership}))
        returning *
      )
      insert into ${sql.table(table.parentName)} table moved
    `.execute(transaction),
  );
}

async function dropTable(database: Database, { name }: LegacyTable): Promise<void> {
  await runWithWatermark(database, 'update', async (transaction) => {
    await sql`set local lock_timeout = ${sql.lit(DROP_LOCK_TIMEOUT_MS)}`.execute(transaction);
    await transaction.schema.dropTable(name).execute();
  });
}

/** Moves the rows that packing has left to the parent tables, and drops the emptied tables. */
export async function dropLegacyTables(database: Database, stopSignal?: AbortSignal) {
  try {
    for (const table of await listLegacyTables(database)) {
      if (stopSignal?.aborted) return;
      const hasSamples = table.parentName === 'history_samples';
      if (hasSamples && (await hasMoreRows(database, table, MAX_MOVED_SAMPLE_COUNT))) return;
      for (let pageIndex = 0; pageIndex < table.pageCount; pageIndex += BATCH_PAGE_COUNT) {
        if (stopSignal?.aborted) return;
        await movePages(database, table, pageIndex);
      }
      if (!(await hasMoreRows(database, table, 0))) await dropTable(database, table);
    }
  } catch (error) {
    // Another process has dropped the table, and continues with the next.
    if (!isUndefinedTableError(error)) throw error;
  }
}
