import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column display_name text;

    create table invitations (
      id text primary key,
      sequence_number bigint generated always as identity,
      token_hash bytea not null unique,
      inviter_id text not null references users on delete cascade,
      node_ids text[] collate "C",
      excluded_node_ids text[] collate "C" not null,
      access_level text not null check (access_level in ('control', 'view')),
      access_expires_at timestamptz,
      label text,
      email text,
      has_admitted_user boolean not null default false,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on invitations (inviter_id);
    create index on invitations using gin (node_ids);

    create table memberships (
      owner_id text not null references users on delete cascade,
      member_id text not null references users on delete cascade,
      access_level text not null check (access_level in ('control', 'view')),
      access_expires_at timestamptz,
      primary key (owner_id, member_id)
    );
    create index on memberships (member_id);

    create table membership_exclusions (
      owner_id text not null,
      member_id text not null,
      node_id text collate "C" not null,
      primary key (owner_id, member_id, node_id),
      foreign key (owner_id, member_id) references memberships on delete cascade
    );
  `.execute(database);
}
