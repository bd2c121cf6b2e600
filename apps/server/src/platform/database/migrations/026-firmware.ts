import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Existing nodes count as subscribers until a connection shows otherwise.
  await sql`
    create table firmware_images (
      id text primary key,
      label text not null,
      sha256 text not null unique,
      md5 text not null,
      size integer not null,
      chip text not null,
      project_name text not null,
      version text not null,
      is_arduino boolean not null,
      created_at timestamptz not null,
      content bytea
    );
    alter table firmware_images alter content set storage external;

    create table rollouts (
      id text primary key,
      sequence_number bigint generated always as identity,
      idempotency_key text unique,
      image_id text not null references firmware_images,
      canary_count integer not null,
      observation_seconds integer not null,
      max_failure_count integer not null,
      max_download_count integer not null,
      requires_approval boolean not null,
      time_window jsonb,
      release_notes text not null,
      status text not null check (status in ('running', 'stopped', 'completed')),
      stop_reason text,
      creator_id text references users on delete set null,
      created_at timestamptz not null,
      canaries_passed_at timestamptz
    );

    create table firmware_updates (
      id integer generated always as identity primary key,
      rollout_id text not null references rollouts,
      node_id text collate "C" not null references node_identities on delete cascade,
      status text not null
        check (status in ('waiting', 'updating', 'succeeded', 'failed', 'cancelled')),
      reason text,
      is_canary boolean not null default false,
      is_counted_failure boolean not null default false,
      approved_ownership_id integer,
      is_dismissed boolean not null default false,
      job jsonb,
      started_at timestamptz,
      changed_at timestamptz not null,
      unique (node_id, rollout_id)
    );
    create index on firmware_updates (rollout_id, status);
    create unique index on firmware_updates (node_id) where status = 'updating';

    create table firmware_subscriptions (
      node_id text collate "C" primary key references node_states on delete cascade,
      connected_at timestamptz
    );
    insert into firmware_subscriptions (node_id) select node_id from node_states;
  `.execute(database);
}
