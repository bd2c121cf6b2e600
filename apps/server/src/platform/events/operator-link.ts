import { setTimeout as waitForTimeout } from 'node:timers/promises';
import pg from 'pg';
import {
  deliverEnvelope,
  LINK_KEEPALIVE_DELAY_MS,
  serializeEnvelope,
  type LinkOptions,
} from './bus-envelope';
import { busInterruptionChannel } from './event-bus';

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 5000;

interface OperatorLinkOptions extends LinkOptions {
  databaseUrl: string;
}

async function connectListener(options: OperatorLinkOptions) {
  const { databaseUrl, namespace, logger } = options;
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: LINK_KEEPALIVE_DELAY_MS,
  });
  client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'));
  client.on('notification', ({ payload = '' }) => deliverEnvelope(payload, options));
  try {
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(namespace)}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Receives the messages of `OperatorEventBus` on a dedicated, reconnecting connection. */
export async function connectOperatorLink(options: OperatorLinkOptions) {
  const closeController = new AbortController();
  const { signal } = closeController;
  let client = await connectListener(options);
  let reconnection = Promise.resolve();

  async function reconnectListener(): Promise<void> {
    while (!signal.aborted) {
      try {
        await waitForTimeout(RECONNECT_DELAY_MS, undefined, { signal });
        client = await connectListener(options);
        client.once('end', startReconnection);
        options.localBus.publishMessage(busInterruptionChannel, null);
        return;
      } catch (error) {
        options.logger.debug({ err: error }, 'LISTEN connection was not restored');
      }
    }
  }

  function startReconnection(): void {
    reconnection = reconnectListener();
  }

  client.once('end', startReconnection);
  return {
    /** Reaches every server process without Redis. */
    async announceInterruption(): Promise<void> {
      const envelope = serializeEnvelope(busInterruptionChannel, null);
      await client.query('select pg_notify($1, $2)', [options.namespace, envelope]);
    },
    async close(): Promise<void> {
      closeController.abort();
      await reconnection;
      await client.end();
    },
  };
}
