import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add is_admin boolean not null default false,
      add is_disabled boolean not null default false;
    create index on users (id) where is_admin;

    create table server_settings (
      is_singleton boolean primary key default true check (is_singleton),
      first_run_nonce text not null default gen_random_uuid(),
      signup_policy text check (signup_policy in ('invitedOnly', 'open'))
    );
    insert into server_settings default values;

    create table admin_actions (
      id bigint generated always as identity primary key,
      type text not null,
      admin_email text,
      target text not null,
      created_at timestamptz not null
    );
  `.execute(database);
}
