import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table history_aggregates add has_omitted_samples boolean not null default false;

    create table history_unknown_intervals (
      ownership_id integer not null references ownerships on delete cascade,
      param_key bigint not null,
      start_us bigint not null,
      end_us bigint
    );
    create index on history_unknown_intervals (ownership_id, param_key, start_us);

    insert into history_unknown_intervals (ownership_id, param_key, start_us)
    select ownership_id, param_key, updated_at_ms * 1000
    from param_values join node_states using (node_id)
    where ownership_id is not null and json_typeof(value) = 'null';
  `.execute(database);
}
