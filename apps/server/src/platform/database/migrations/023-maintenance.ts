import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table maintenance_tasks (
      name text primary key,
      settings_hash text not null,
      process_id integer,
      attempt_count integer not null,
      attempted_at timestamptz not null,
      min_retry_delay_ms integer not null,
      cause text,
      remedy text,
      notified_at timestamptz
    );
    create table acme_secrets (name text primary key, encrypted_value text not null);
  `.execute(database);
}
