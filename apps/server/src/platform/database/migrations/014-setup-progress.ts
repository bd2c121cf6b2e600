import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table node_states add connected_at timestamptz;
    alter table associations add settings json;
    alter table ownerships add setup_started_at timestamptz, add first_connected_at timestamptz;

    update ownerships set setup_started_at = created_at
    where node_id not in (select node_id from node_configs);

    create table pending_settings (
      ownership_id integer primary key references ownerships on delete cascade,
      former_device_names json,
      time_zone text
    );
  `.execute(database);
}
