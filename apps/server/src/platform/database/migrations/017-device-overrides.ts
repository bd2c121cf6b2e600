import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table ownerships add device_overrides jsonb not null default '[]';
  `.execute(database);
}
