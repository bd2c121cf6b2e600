import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The watermark is the time of the last run, unless a wrong clock has moved it to the future.
  await sql`
    create table clock_checkpoint (expected_at timestamptz, deviation_duration_ms integer not null);
    insert into clock_checkpoint
    select case when aggregated_until_us > 0
      then least(to_timestamp(aggregated_until_us / 1000000), now()) end, 0
    from history_watermark;
  `.execute(database);
}
