import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE certificate_authority (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      certificate_pem text NOT NULL,
      encrypted_private_key text NOT NULL
    );

    CREATE TABLE node_identities (
      id text PRIMARY KEY,
      claimant_user_id text REFERENCES users ON DELETE SET NULL,
      mac_address text,
      certificate_pem text,
      certificate_fingerprint text UNIQUE,
      claimed_at timestamptz NOT NULL,
      revoked_at timestamptz,
      UNIQUE (claimant_user_id, mac_address)
    );
  `.execute(database);
}
