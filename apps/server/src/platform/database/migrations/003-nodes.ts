import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Every report updates node_states and param_values. Their half-empty pages and the absence of
  // secondary indexes let PostgreSQL update a row in place (HOT).
  await sql`
    create table node_states (
      node_id text collate "C" primary key references node_identities on delete cascade,
      ownership_id integer,
      state_version bigint not null default 0,
      is_online boolean not null default false,
      online_changed_at timestamptz not null,
      process_id integer
    ) with (fillfactor = 50);

    create table param_values (
      node_id text collate "C" not null references node_states on delete cascade,
      param_key bigint not null,
      value json not null,
      updated_at_ms bigint not null,
      primary key (node_id, param_key)
    ) with (fillfactor = 50);

    create table node_configs (
      node_id text collate "C" primary key references node_states on delete cascade,
      config_hash text not null,
      document text not null
    );

    create table ownerships (
      id integer generated always as identity primary key,
      node_id text collate "C" not null references node_states,
      primary_user_id text references users on delete set null,
      name text,
      room text,
      device_names json not null default '[]',
      created_at timestamptz not null,
      retained_until timestamptz,
      check (primary_user_id is not null or retained_until is not null)
    );
    create unique index on ownerships (node_id) where retained_until is null;
    create index on ownerships (primary_user_id, node_id);
    create index on ownerships (retained_until) where retained_until is not null;

    create table shares (
      ownership_id integer not null references ownerships on delete cascade,
      user_id text not null references users on delete cascade,
      access_level text not null check (access_level in ('control', 'view')),
      access_expires_at timestamptz,
      primary key (ownership_id, user_id)
    );
    create index on shares (user_id);
    create index on shares (access_expires_at) where access_expires_at is not null;

    create view node_accesses as
      select primary_user_id as user_id, id as ownership_id, node_id, 'primary' as role,
        'control' as access_level, null::timestamptz as access_expires_at
      from ownerships
      where retained_until is null
      union all
      select user_id, ownership_id, node_id, 'secondary', access_level, access_expires_at
      from shares join ownerships on ownerships.id = ownership_id
      where retained_until is null;

    create table offline_alerts (
      ownership_id integer not null references ownerships on delete cascade,
      user_id text not null references users on delete cascade,
      last_sent_at timestamptz,
      primary key (ownership_id, user_id)
    );
    create index on offline_alerts (user_id);

    create table associations (
      id text primary key,
      user_id text not null references users on delete cascade,
      node_id text collate "C",
      secret_hash text,
      challenge text,
      status text not null check (status in ('pending', 'confirmed', 'conflict')),
      expires_at timestamptz not null
    );
    create index on associations (node_id) where status = 'pending';

    create table reported_secrets (
      id bigint generated always as identity,
      node_id text collate "C" not null references node_states on delete cascade,
      secret_hash text not null,
      is_used boolean not null default false,
      expires_at timestamptz not null,
      primary key (node_id, secret_hash)
    );

    create table param_writes (
      id text collate "C" primary key,
      node_id text not null,
      ownership_id integer not null references ownerships on delete cascade,
      user_id text not null,
      device_name text not null,
      param text not null,
      value json not null,
      status text not null default 'pending',
      process_id integer not null,
      created_at timestamptz not null
    );
    create index on param_writes (ownership_id);
    create index on param_writes (created_at) where status = 'pending';
  `.execute(database);
}
