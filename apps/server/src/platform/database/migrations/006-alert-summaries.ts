import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alert_summaries (
      node_id text collate "C" primary key references node_states on delete cascade,
      summary json,
      last_sent_at timestamptz
    );
  `.execute(database);
}
