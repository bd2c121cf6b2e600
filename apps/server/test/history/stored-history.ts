import { sql } from 'kysely';
import {
  storedAggregateColumns,
  unpackAggregates,
} from '../../src/modules/history/storage/stored-aggregates';

export async function countStoredSamples(pool): Promise<number> {
  const { rows } = await pool.query(`
    select (select count(*) from history_samples)
      + (select coalesce(sum(sample_count), 0) from history_packed_samples) as count`);
  return Number(rows[0].count);
}

export async function listStoredAggregates(database) {
  const { rows } = await sql<{ maxValue: number }>`
    select ${storedAggregateColumns} from history_aggregates
    union all
    select ${storedAggregateColumns}
    from (${unpackAggregates(sql`table history_packed_aggregates`)}) periods
  `.execute(database);
  return rows;
}

export async function listLegacyTableNames(pool): Promise<string[]> {
  const { rows } = await pool.query(`
    select tablename from pg_tables
    where schemaname = current_schema() and tablename like 'history%legacy'`);
  return rows.map(({ tablename }) => tablename);
}
