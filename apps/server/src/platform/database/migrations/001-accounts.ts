import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id text PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      password_hash text NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id text PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
      refresh_token_hash bytea NOT NULL UNIQUE,
      client_name text,
      push_token text UNIQUE,
      created_at timestamptz NOT NULL,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE verification_codes (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      email text NOT NULL,
      purpose text NOT NULL CHECK (purpose IN ('signUp', 'passwordReset')),
      code_hash bytea,
      attempt_count integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON verification_codes (email, purpose);
  `.execute(database);
}
