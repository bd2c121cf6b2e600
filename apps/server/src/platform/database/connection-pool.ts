import { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConfig } from '../config/config';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 60_000;
/** A transaction whose connection was lost in a network partition would keep its nodes locked. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 1500;
const PROBE_TIMEOUT_MS = 3000;

/** Makes PostgreSQL end a session within 20 s if the host of its client is unreachable. */
export const KEEPALIVE_SESSION_OPTIONS =
  '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=2';

async function isDatabaseReachable(connectionString: string): Promise<boolean> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: PROBE_TIMEOUT_MS });
  try {
    await client.connect();
    await client.end();
    return true;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  }
}

function setInactivityTimeout({ connection: { stream } }: pg.PoolClient, timeoutMs: number): void {
  if (stream instanceof Socket) stream.setTimeout(timeoutMs);
}

/**
 * Fails the running queries within seconds when the network drops packets. A connection without
 * traffic may also be running a slow statement, so a new connection tells the two cases apart.
 */
function monitorReachability(pool: pg.Pool, url: string): void {
  const sockets = new Set<Duplex>();
  let isProbing = false;

  async function probeDatabase(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    if (!(await isDatabaseReachable(url))) sockets.forEach((socket) => socket.destroy());
    isProbing = false;
  }

  pool.on('connect', (client) => {
    const { stream } = client.connection;
    sockets.add(stream);
    stream.once('close', () => sockets.delete(stream));
    stream.on('timeout', () => {
      // The network can also fail later in the same statement.
      setInactivityTimeout(client, INACTIVITY_TIMEOUT_MS);
      void probeDatabase();
    });
  });
  pool.on('acquire', (client) => setInactivityTimeout(client, INACTIVITY_TIMEOUT_MS));
  pool.on('release', (_error, client) => setInactivityTimeout(client, 0));
}

function buildSessionSettings({ url, schema }: DatabaseConfig) {
  const parsedUrl = new URL(url);
  const urlOptions = parsedUrl.searchParams.get('options') ?? '';
  // pg would let this parameter replace all of the options below, including the schema.
  parsedUrl.searchParams.delete('options');
  return {
    connectionString: parsedUrl.href,
    // JIT compilation takes longer than any of the queries that it would accelerate.
    options: `${urlOptions} -c search_path=${schema} -c jit=off ${KEEPALIVE_SESSION_OPTIONS}`,
  };
}

export function createConnectionPool({ url, schema }: DatabaseConfig, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...buildSessionSettings({ url, schema }),
    application_name: 'smart-device-control',
    types,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  // A connection in use reports its failure to the running query and also emits it, which would
  // end the process if the event had no listener.
  pool.on('connect', (client) => client.on('error', () => undefined));
  monitorReachability(pool, url);
  return pool;
}
