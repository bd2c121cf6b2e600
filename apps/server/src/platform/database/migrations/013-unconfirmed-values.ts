import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // node_traffic is apart from node_states, so that saving it blocks no report.
  await sql`
    alter table param_values add is_unconfirmed boolean not null default false;

    alter table param_writes add is_delivered boolean not null default true;
    alter table param_writes alter is_delivered set default false;
    update param_writes set is_delivered = false where status <> 'applied';

    create table node_traffic (
      node_id text collate "C" primary key references node_states on delete cascade,
      received_at_ms bigint not null
    ) with (fillfactor = 50);
  `.execute(database);
}
