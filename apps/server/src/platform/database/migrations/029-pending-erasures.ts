import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pending_erasures (
      id integer primary key generated always as identity,
      node_id text collate "C" not null references node_states on delete cascade,
      writes json not null
    );
    create index on pending_erasures (node_id);
  `.execute(database);
}
