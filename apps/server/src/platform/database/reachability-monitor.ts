import { Socket } from 'node:net';
import pg from 'pg';
import { isDatabaseUnavailableError } from './database-errors';

const INACTIVITY_TIMEOUT_MS = 1500;
/** The timeout counts intervals, so that a blocked event loop does not look like a silent database. */
const PROBE_TIMEOUT = { intervalMs: 100, intervalCount: 30 };

async function isDatabaseUnreachable(connectionString: string): Promise<boolean> {
  const client = new pg.Client({ connectionString });
  let intervalCount = 0;
  const timer = setInterval(() => {
    if (++intervalCount === PROBE_TIMEOUT.intervalCount) client.connection.stream.destroy();
  }, PROBE_TIMEOUT.intervalMs);
  try {
    await client.on('error', () => undefined).connect();
    await client.end();
    return false;
  } catch (error) {
    // A refusal by PostgreSQL, or a local failure such as EMFILE, leaves open connections usable.
    return !(error instanceof pg.DatabaseError) && isDatabaseUnavailableError(error);
  } finally {
    clearInterval(timer);
  }
}

function setInactivityTimeout({ connection: { stream } }: pg.PoolClient, timeoutMs: number): void {
  if (stream instanceof Socket) stream.setTimeout(timeoutMs);
}

/**
 * Fails the running queries within seconds when the network drops packets. A connection without
 * traffic may also be running a slow statement, so a new connection tells the two cases apart.
 */
export function monitorReachability(pool: pg.Pool, url: string): void {
  const clients = new Set<pg.PoolClient>();
  let isProbing = false;

  async function probeDatabase(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    if (await isDatabaseUnreachable(url)) {
      for (const { connection } of clients) connection.stream.destroy();
    }
    isProbing = false;
  }

  pool.on('connect', (client) => {
    const { stream } = client.connection;
    clients.add(client);
    stream.once('close', () => clients.delete(client));
    stream.on('timeout', () => {
      // The network can also fail later in the same statement.
      setInactivityTimeout(client, INACTIVITY_TIMEOUT_MS);
      void probeDatabase();
    });
  });
  pool.on('acquire', (client) => setInactivityTimeout(client, INACTIVITY_TIMEOUT_MS));
  pool.on('release', (_error, client) => setInactivityTimeout(client, 0));
}
