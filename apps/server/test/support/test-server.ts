import { createApiClient } from '@sdc/contracts';
import { loadConfig } from '../../src/config/config';
import { createConnectionPool } from '../../src/database/connection-pool';
import { createDatabase } from '../../src/database/database';
import { createLogger } from '../../src/infrastructure/logger';
import { startServer, type RunningServer, type ServerDependencies } from '../../src/start-server';
import { FakeNotifier } from './fake-notifier';
import { createManualClock, type ManualClock } from './manual-clock';
import { dropSchema, generateSchemaName, TEST_DATABASE_URL } from './test-database';
import { startTestMailbox } from './test-mailbox';

export const TEST_PASSWORD = 'correct horse 1';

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
  let userCount = 0;

  const sendRequest = await createRequestSender(server);

  function createApi(getAccessToken: () => string) {
    return createApiClient(({ path, init }) => {
      const headers = { ...init.headers, authorization: `Bearer ${getAccessToken()}` };
      return sendRequest(path, { ...init, headers });
    });
  }

  const api = createApiClient(({ path, init }) => sendRequest(path, init));

  function createSessionClient(session: Awaited<ReturnType<typeof api.signIn>>, password: string) {
    const user = {
      id: session.user.id,
      email: session.user.email,
      password,
      accessToken: session.accessToken,
      refreshToken: session.refreshToken!,
      api: createApi((): string => user.accessToken),
      /** Needed after the clock has moved by 30 minutes or more. */
      async refreshAccessToken() {
        const body = { refreshToken: session.refreshToken };
        user.accessToken = (await api.refreshAccessToken({ body })).accessToken;
      },
    };
    return user;
  }

  return {
    ...server,
    settings,
    config,
    clock,
    pool,
    database: createDatabase(pool),
    mailbox,
    api,
    sendRequest,
    async createUser(email = `user-${++userCount}@example.com`) {
      const body = { email, password: TEST_PASSWORD };
      await api.signUp({ body });
      const code = await mailbox.takeCode(email);
      return createSessionClient(
        await api.verifySignUp({ body: { ...body, code } }),
        body.password,
      );
    },
    /** Starts another session of an existing user. */
    async signIn({ email, password }: { email: string; password: string }) {
      return createSessionClient(await api.signIn({ body: { email, password } }), password);
    },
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
