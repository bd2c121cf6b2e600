import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create view node_grants as
      select *, grants::text as fingerprint
      from (
        select node_accesses.*, is_online, process_id, config_hash
        from node_accesses
        join node_states using (node_id)
        left join node_configs using (node_id)
      ) grants;
  `.execute(database);
}
