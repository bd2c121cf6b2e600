import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table jobs add column group_key text;
    create index on jobs (group_key, due_at, id) where group_key is not null;

    create table notification_channels (
      id text primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id text not null references users on delete cascade,
      session_id text unique references sessions on delete cascade,
      type text not null,
      destination_key text unique,
      encrypted_destination text,
      is_enabled boolean not null,
      is_fallback boolean,
      last_result json,
      version integer not null default 1
    );
    create index on notification_channels (user_id);

    create table notification_mails (
      notification_id text primary key,
      sequence_number bigint generated always as identity,
      user_id text not null references users on delete cascade,
      notification json not null,
      node_ids text[] not null,
      created_at timestamptz not null,
      sent_at timestamptz,
      mail_id text
    );
    create index on notification_mails (user_id, sent_at, sequence_number);

    create table push_results (
      session_id text primary key references sessions on delete cascade,
      push_token text not null,
      result json not null
    );

    create table web_push_keys (
      is_singleton boolean primary key default true check (is_singleton),
      public_key text not null,
      encrypted_private_key text not null
    );
  `.execute(database);
}
