import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table api_tokens (
      id text primary key default gen_random_uuid(),
      user_id text not null references users on delete cascade,
      token_hash bytea not null unique,
      name text not null,
      scopes text[] not null,
      node_ids text[],
      expires_at timestamptz,
      created_at timestamptz not null,
      last_used_at timestamptz
    );
    create index on api_tokens (user_id);
  `.execute(database);
}
