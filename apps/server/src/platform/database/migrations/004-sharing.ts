import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table share_requests (
      id text primary key,
      sequence_number bigint generated always as identity,
      kind text not null check (kind in ('share', 'transfer')),
      from_user_id text not null references users on delete cascade,
      to_user_id text not null references users on delete cascade,
      node_ids text[] collate "C" not null,
      nodes json not null,
      access_level text not null check (access_level in ('control', 'view')),
      access_expires_at timestamptz,
      status text not null
        check (status in ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on share_requests (from_user_id);
    create index on share_requests (to_user_id);
    create index on share_requests (expires_at) where status = 'pending';
    create index on share_requests using gin (node_ids) where status = 'pending';

    create table notifications (
      id text primary key,
      sequence_number bigint generated always as identity,
      user_id text not null references users on delete cascade,
      type text not null,
      title text not null,
      body text not null,
      node_id text,
      share_request_id text,
      created_at timestamptz not null,
      is_read boolean not null
    );
    create index on notifications (user_id, sequence_number);

    create table push_tickets (
      id text primary key,
      push_token text not null,
      created_at timestamptz not null
    );
  `.execute(database);
}
