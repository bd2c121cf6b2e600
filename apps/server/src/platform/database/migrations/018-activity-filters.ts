import { sql, type Kysely } from 'kysely';

/** The JSON operators reject a document that has a NUL or a lone surrogate in any of its strings. */
const readableDetail = sql.raw(
  String.raw`replace(replace(detail::text, '\u0000', '\ufffd'), '\ud', '\uf')::json`,
);

export async function up(database: Kysely<unknown>): Promise<void> {
  // A device name can be longer than an index key.
  await sql`
    alter table activity_entries
      add entry_type text generated always as (${readableDetail} ->> 'type') stored,
      add device_key bigint
        generated always as (hashtextextended(${readableDetail} ->> 'deviceName', 0)) stored;

    create index on activity_entries (primary_user_id, entry_type, id);
    create index on activity_entries (primary_user_id, actor_user_id, entry_type, id)
      where actor_user_id is not null;
    create index on activity_entries (ownership_id, device_key, id) where device_key is not null;
    create index on activity_entries (ownership_id, entry_type, id)
      where entry_type <> 'param.changed';
    analyze activity_entries;
  `.execute(database);
}
