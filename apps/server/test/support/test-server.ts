import { loadConfig } from '../../src/platform/config/config';
import { createConnectionPool } from '../../src/platform/database/connection-pool';
import { createDatabase } from '../../src/platform/database/database';
import { createLogger } from '../../src/platform/logger';
import { startServer, type RunningServer, type ServerDependencies } from '../../src/start-server';
import { FakeNotifier } from './fake-notifier';
import { createManualClock, type ManualClock } from './manual-clock';
import { createTestClients } from './test-clients';
import { dropSchema, generateSchemaName, TEST_DATABASE_URL } from './test-database';
import { startTestMailbox } from './test-mailbox';

export { TEST_PASSWORD } from './test-clients';

type Settings = Record<string, string | undefined>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Settings for a server on free loopback ports and a new schema. */
export function createTestSettings(overrides: Settings = {}) {
  return {
    DATABASE_URL: TEST_DATABASE_URL,
    DATABASE_SCHEMA: generateSchemaName(),
    APP_SECRET: 'test-secret-of-at-least-32-characters',
    HOST: '127.0.0.1',
    PORT: '0',
    MQTT_PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...overrides,
  };
}

async function createRequestSender({ httpUrl, httpsPort, caCertificatePem }: RunningServer) {
  if (httpsPort === null) return (path: string, init?: RequestInit) => fetch(httpUrl + path, init);
  const undici = await import('undici');
  const dispatcher = new undici.Agent({ connect: { ca: caCertificatePem } });
  return (path: string, init = {}) =>
    undici.fetch(`https://127.0.0.1:${httpsPort}${path}`, { ...init, dispatcher });
}

/** Starts the real server in this process, with its own schema, SMTP server and manual clock. */
export async function startTestServer(
  options: ServerDependencies & { settings?: Settings; clock?: ManualClock } = {},
) {
  const { settings: overrides, clock = createManualClock(), logger } = options;
  const dependencies = { clock, logger, notifier: options.notifier ?? new FakeNotifier() };
  const mailbox = await startTestMailbox();
  const mailSettings = { SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'server@example.com' };
  const settings = createTestSettings({ ...mailSettings, ...overrides });
  const config = loadConfig(settings);
  const { schema } = config.database;
  let server = await startServer(config, dependencies);
  const pool = createConnectionPool({ url: TEST_DATABASE_URL, schema }, createLogger('silent'));

  return {
    ...server,
    settings,
    config,
    clock,
    pool,
    database: createDatabase(pool),
    mailbox,
    ...createTestClients(await createRequestSender(server), mailbox),
    /** Stops the server and starts it again on the same ports and data. */
    async restart() {
      const { httpPort: port, httpsPort, mqttPort } = server;
      await server.stop();
      server = await startServer({ ...config, port, httpsPort, mqttPort }, dependencies);
    },
    async stop() {
      await server.stop();
      await Promise.all([mailbox.stop(), pool.end()]);
      await dropSchema(schema);
    },
  };
}
