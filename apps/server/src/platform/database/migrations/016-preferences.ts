import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table user_preferences (
      user_id text primary key references users on delete cascade,
      content json not null,
      node_ids text[] not null
    );
    create index on user_preferences using gin (node_ids);
  `.execute(database);
}
