import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table alert_summaries add fingerprints integer[] not null default '{}';
  `.execute(database);
}
