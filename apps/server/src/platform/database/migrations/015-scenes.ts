import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The insert keeps the scenes on removed nodes from their next owners. PostgreSQL cannot take
  // apart JSON that holds NUL or a lone surrogate.
  await sql`
    create table scenes (
      id text primary key,
      sequence_number bigint generated always as identity,
      creator_id text not null references users on delete cascade,
      name text not null,
      icon text,
      actions json not null,
      node_ids text[] collate "C" not null,
      version integer not null
    );
    create index on scenes (creator_id);
    create index on scenes ((node_ids[1]));

    create table scene_imports (
      node_id text collate "C" not null references node_states on delete cascade,
      entry_key text not null,
      user_id text references users on delete set null,
      scene_id text references scenes on delete set null,
      primary key (node_id, entry_key)
    );
    create index on scene_imports (user_id, entry_key);
    create index on scene_imports (scene_id);

    insert into scene_imports (node_id, entry_key)
      select distinct node_id, (entry -> 'id')::text
      from param_values join node_states using (node_id),
        json_array_elements(case
          when json_typeof(value) = 'array' and value::text !~ '\\\\u(0000|d[89a-f])' then value
        end) as entry
      where ownership_id is null and length((entry -> 'id')::text) <= 128;
  `.execute(database);
}
