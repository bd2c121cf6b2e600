import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table activity_entries add open_param_key bigint;
    create index on activity_entries (ownership_id) where open_param_key is not null;
  `.execute(database);
}
