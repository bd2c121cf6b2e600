import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Earlier removals left no record, so any existing node may have had an owner.
  await sql`
    alter table node_states add has_former_owner boolean not null default true;
    alter table node_states alter has_former_owner set default false;
  `.execute(database);
}
