import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConfig } from '../config/config';
import { isReadOnlyError } from './database-errors';
import { monitorReachability } from './reachability-monitor';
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

function prepareSession(client: pg.ClientBase, settings: Record<string, string>): Promise<void> {
  // A connection in use reports its failure to the running query and also emits it, which would
  // end the process if the event had no listener.
  client.on('error', () => undefined);
  return applySessionSettings(client, {
    ...REQUIRED_DEFAULT_SETTINGS,
    ...KEEPALIVE_SETTINGS,
    ...settings,
    // JIT compilation takes longer than any of the queries that it would accelerate.
    jit: 'off',
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}

export function createConnectionPool(
  { url, schema }: DatabaseConfig,
  logger: Logger,
  sessionSettings: Record<string, string> = {},
): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    // The pool awaits the result, which its type declares as void.
    onConnect: (client): unknown =>
      prepareSession(client, { ...sessionSettings, search_path: schema }),
    application_name: 'smart-device-control',
    types,
    // The first report after a pause then needs no new connection.
    min: 1,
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
