import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // history_samples has no foreign key and no unique index, because each would add an index lookup
  // to every report. The history repository deletes the samples of an ownership itself.
  await sql`
    create table history_samples (
      time_us bigint not null,
      value double precision not null,
      param_key bigint not null,
      ownership_id integer not null
    );
    create index on history_samples (ownership_id, param_key, time_us) include (value);

    create table history_aggregates (
      ownership_id integer not null references ownerships on delete cascade,
      param_key bigint not null,
      period_us bigint not null,
      time_us bigint not null,
      sample_count bigint not null,
      value_sum double precision not null,
      min_value double precision not null,
      max_value double precision not null,
      last_sample double precision[] not null,
      primary key (ownership_id, param_key, period_us, time_us)
    );

    create table history_watermark (aggregated_until_us bigint not null);
    insert into history_watermark values (0);

    create table offline_intervals (
      ownership_id integer not null references ownerships on delete cascade,
      start_time timestamptz not null,
      end_time timestamptz not null
    );
    create index on offline_intervals (ownership_id, end_time);

    create sequence activity_entry_ids;
    create table activity_entries (
      id bigint not null default nextval('activity_entry_ids'),
      ownership_id integer not null references ownerships on delete cascade,
      primary_user_id text not null,
      actor_user_id text,
      created_at timestamptz not null,
      detail json not null,
      primary key (ownership_id, id)
    );
    create index on activity_entries (primary_user_id, id);
    create index on activity_entries (actor_user_id, id) where actor_user_id <> primary_user_id;
    create index on activity_entries (actor_user_id, ownership_id, id)
      where actor_user_id <> primary_user_id;
  `.execute(database);
}
