import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table jobs (
      id bigint generated always as identity primary key,
      type text not null,
      payload json not null,
      due_at timestamptz not null,
      attempt_count integer not null default 0,
      process_id integer
    );
    create index on jobs (type, due_at, id) where process_id is null;
    create index on jobs (process_id) where process_id is not null;
  `.execute(database);
}
