import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rules (
      id text collate "C" primary key,
      sequence_number bigint generated always as identity,
      creator_id text not null,
      name text not null,
      is_enabled boolean not null,
      is_timed_write boolean not null,
      is_deleted boolean not null,
      definition json not null,
      node_ids text[] collate "C" not null,
      scene_ids text[] not null,
      version integer not null,
      revision bigint not null,
      saved_at_ms bigint not null
    );
    create index on rules (creator_id);
    create index on rules (revision);
    create index on rules using gin (node_ids) with (fastupdate = off);

    create table rule_revision (revision bigint not null);
    insert into rule_revision values (0);

    create table rule_states (
      rule_id text collate "C" primary key references rules on delete cascade,
      state json not null,
      state_version bigint not null default 0,
      evaluated_at_ms bigint not null default 0,
      due_at_ms bigint,
      run_node_ids text[] collate "C" not null default '{}',
      write_ids text[] collate "C" not null default '{}'
    );
    create index on rule_states (due_at_ms) where due_at_ms is not null;
    create index on rule_states (evaluated_at_ms) where due_at_ms is not null;
    create index on rule_states (rule_id) where run_node_ids <> '{}';

    create table rule_inputs (
      id bigint generated always as identity,
      rule_id text collate "C" not null,
      input json not null,
      primary key (rule_id, id)
    );

    create table rule_runs (
      rule_id text collate "C" not null references rules on delete cascade,
      id text collate "C" not null,
      sequence_number bigint not null,
      run json not null,
      primary key (rule_id, id)
    );

    alter table node_states add is_server_downtime boolean not null default false;
    alter table notifications add rule_id text;
    alter table param_writes
      alter ownership_id drop not null,
      add sequence_number bigint generated always as identity;
    drop index param_writes_ownership_id_idx;
    create index on param_writes (ownership_id, sequence_number);
  `.execute(database);
}
