import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The existing tables become children of the new ones, so no row is copied here and every query
  // includes them. The history module empties and drops them, which returns their disk space.
  // A vacuum of them would be wasted, and its lock would delay the drop.
  await sql`
    alter table history_samples rename to history_samples_legacy;
    alter table history_aggregates rename to history_aggregates_legacy;
    alter table history_samples_legacy set (autovacuum_enabled = false);
    alter table history_aggregates_legacy set (autovacuum_enabled = false);
    alter index history_aggregates_pkey rename to history_aggregates_legacy_pkey;

    create table history_samples (like history_samples_legacy);
    create index on history_samples (ownership_id, param_key, time_us);
    alter table history_samples_legacy inherit history_samples;

    create table history_aggregates (
      like history_aggregates_legacy including defaults,
      primary key (ownership_id, param_key, period_us, time_us),
      foreign key (ownership_id) references ownerships on delete cascade
    ) with (autovacuum_vacuum_scale_factor = 0.02);
    alter table history_aggregates_legacy inherit history_aggregates;

    create table history_packed_samples (
      param_key bigint not null,
      base_time_us bigint not null,
      last_time_us bigint not null,
      step_us bigint not null,
      ownership_id integer not null references ownerships on delete cascade,
      sample_count integer not null,
      deviations_ms smallint[] not null,
      remainders_us bigint[],
      sample_values double precision[] not null,
      primary key (ownership_id, param_key, last_time_us)
    ) with (autovacuum_vacuum_scale_factor = 0.02, toast.autovacuum_vacuum_scale_factor = 0.02);

    create table history_packed_aggregates (
      param_key bigint not null,
      hour_us bigint not null,
      ownership_id integer not null references ownerships on delete cascade,
      sample_counts integer[] not null,
      value_sums double precision[] not null,
      min_values double precision[] not null,
      max_values double precision[] not null,
      last_times_us bigint[] not null,
      last_values double precision[] not null,
      omission_flags boolean[] not null,
      primary key (ownership_id, param_key, hour_us)
    ) with (autovacuum_vacuum_scale_factor = 0.02);
  `.execute(database);

  // With its latest sample in the parent, each series can be listed without reading the child,
  // whose index fills with deleted entries.
  await sql`
    with recursive latest as (
      (select ctid, ownership_id, param_key from history_samples_legacy
        order by ownership_id desc, param_key desc, time_us desc limit 1)
      union all
      select previous.* from latest, lateral (
        select ctid, ownership_id, param_key from history_samples_legacy
        where (ownership_id, param_key) < (latest.ownership_id, latest.param_key)
        order by ownership_id desc, param_key desc, time_us desc limit 1
      ) previous
    ),
    moved as (
      delete from history_samples_legacy where ctid = any(array(select latest.ctid from latest))
      returning *
    )
    insert into history_samples table moved;

    do $$ begin
      if not exists (select from history_samples) and not exists (select from history_aggregates)
      then drop table history_samples_legacy, history_aggregates_legacy;
      end if;
    end $$;
  `.execute(database);
}
