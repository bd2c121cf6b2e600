import { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConfig } from '../config/config';
import { isReadOnlyError } from './database-errors';
import {
  applySessionSettings,
  KEEPALIVE_SETTINGS,
  REQUIRED_DEFAULT_SETTINGS,
} from './session-settings';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 60_000;
/** A transaction whose connection was lost in a network partition would keep its nodes locked. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 1500;
const PROBE_TIMEOUT_MS = 3000;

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

/** A session can stay read-only after the database has become writable, as after a failover. */
function discardReadOnlySessions(pool: pg.Pool): void {
  const readOnlyClients = new WeakSet<pg.PoolClient>();
  pool.on('connect', (client) => {
    client.connection.on('errorMessage', (error) => {
      if (isReadOnlyError(error)) readOnlyClients.add(client);
    });
  });
  pool.on('release', (_error, client) => {
    if (readOnlyClients.has(client)) void client.end();
  });
}

function prepareSession(client: pg.ClientBase, schema: string): Promise<void> {
  // A connection in use reports its failure to the running query and also emits it, which would
  // end the process if the event had no listener.
  client.on('error', () => undefined);
  return applySessionSettings(client, {
    ...REQUIRED_DEFAULT_SETTINGS,
    ...KEEPALIVE_SETTINGS,
    search_path: schema,
    // JIT compilation takes longer than any of the queries that it would accelerate.
    jit: 'off',
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}

export function createConnectionPool({ url, schema }: DatabaseConfig, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    // The pool awaits the result, which its type declares as void.
    onConnect: (client): unknown => prepareSession(client, schema),
    application_name: 'smart-device-control',
    types,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  discardReadOnlySessions(pool);
  monitorReachability(pool, url);
  return pool;
}
