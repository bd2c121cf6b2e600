import pg from 'pg';

const QUERY_TIMEOUT_MS = 4000;

/** Makes PostgreSQL end a session within 20 s if the host of its client is unreachable. */
export const KEEPALIVE_SETTINGS = {
  tcp_keepalives_idle: 10,
  tcp_keepalives_interval: 5,
  tcp_keepalives_count: 2,
};

/** PostgreSQL's defaults that pg's parsers and the queries need. A role may have other values. */
export const REQUIRED_DEFAULT_SETTINGS = {
  datestyle: 'ISO, MDY',
  intervalstyle: 'postgres',
  extra_float_digits: 1,
  standard_conforming_strings: 'on',
  default_transaction_isolation: 'read committed',
};

/** Uses statements, because a connection pooler refuses or discards startup parameters. */
export async function applySessionSettings(
  client: pg.ClientBase,
  settings: Record<string, string | number>,
): Promise<void> {
  const statements = Object.entries(settings).map(
    ([name, value]) => `set ${name} = ${pg.escapeLiteral(String(value))}`,
  );
  const query = { text: statements.join(';'), query_timeout: QUERY_TIMEOUT_MS };
  await client.query(query);
}

async function getBackendId(client: pg.ClientBase): Promise<number | undefined> {
  return (await client.query<{ id: number }>('select pg_backend_pid() as id')).rows[0]?.id;
}

/** Without a session per connection, a statement could run in another schema. */
export async function requireDedicatedSessions(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  let otherClient: pg.PoolClient | undefined;
  try {
    otherClient = await pool.connect();
    const backendId = await getBackendId(client);
    const isShared = backendId === (await getBackendId(otherClient));
    if (isShared || backendId !== (await getBackendId(client))) {
      throw new Error('a connection pooler shares sessions; set its pool_mode to session');
    }
  } finally {
    otherClient?.release();
    client.release();
  }
}
