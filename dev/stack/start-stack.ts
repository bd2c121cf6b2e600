import { loadConfig } from '@sdc/server/platform/config/config';
import { CleanupStack } from '@sdc/server/platform/cleanup-stack';
import { startServer, type ServerDependencies } from '@sdc/server/start-server';
import { randomBytes } from 'node:crypto';
import type { BoardDelays } from '../simulator/board/delays';
import { createServerCredentials } from '../simulator/board/node-keys';
import { SIMULATOR_PATH } from '../simulator/http/simulator-contract';
import { createSocketOpener } from '../simulator/mqtt/broker-socket';
import { Simulator } from '../simulator/simulator';
import { createDownloadOpener } from '../simulator/update/download-client';
import {
  createDatabaseIfMissing,
  dropSchema,
  getDatabaseUrl,
  grantAdminRole,
} from './database-schema';
import { findFreePort } from './free-port';
import { startGateway } from './gateway';
import { startMailInbox } from './mail-inbox';
import { startPortForwarder } from './port-forwarder';
import { claimCredentials } from './provision-board';
import { createUserSessionFactory, type UserCredentials, type UserSession } from './user-session';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MQTT_HOST = 'localhost';

interface StackOptions {
  /** A schema that is kept. Default: a new schema, which `stop` drops. */
  schemaName?: string;
  /** Where the gateway and the mail page listen. Everything else listens on loopback. */
  host?: string;
  /** The name of `host` in URLs. */
  publicHost?: string;
  /** Ports default to free ones. */
  port?: number;
  mqttPort?: number;
  /** Another port is used if this one is taken. Default: the inbox has no web page. */
  mailPagePort?: number;
  /** The app comes from a running Metro or from an exported directory; with neither there is none. */
  metroUrl?: string;
  webAppDirectory?: string;
  /** Default: no delays. */
  delays?: BoardDelays;
  /** Further server settings, such as `LOG_LEVEL`. */
  environment?: Record<string, string | undefined>;
  serverDependencies?: ServerDependencies;
}

interface ServerPorts {
  httpPort: number;
  mqttPort: number;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

function createRandomName(prefix: string): string {
  return `${prefix}_${randomBytes(4).toString('hex')}`;
}

async function startComponents(options: StackOptions, cleanupStack: CleanupStack) {
  const { host = LOOPBACK_ADDRESS, publicHost = LOOPBACK_ADDRESS } = options;
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const schemaName = options.schemaName ?? createRandomName('test');
  if (!options.schemaName) cleanupStack.addCleanup(() => dropSchema(databaseUrl, schemaName));

  const mailInbox = await startMailInbox(host, options.mailPagePort);
  cleanupStack.addCleanup(() => mailInbox.stop());

  const port = options.port ?? (await findFreePort());
  const url = `http://${publicHost}:${port}`;
  // The app uses plain HTTP here, but boards download firmware over TLS.
  const tls = await createServerCredentials(LOOPBACK_ADDRESS);
  const downloadProxy = await startPortForwarder(
    { host: LOOPBACK_ADDRESS, port: 0, tls },
    (): number => firstServer.httpPort,
  );
  cleanupStack.addCleanup(() => downloadProxy.stop());
  const downloadUrl = `https://${LOOPBACK_ADDRESS}:${downloadProxy.port}`;
  const buildSettings = (ports: ServerPorts) => ({
    DATABASE_URL: databaseUrl,
    DATABASE_SCHEMA: schemaName,
    APP_SECRET: 'secret-for-development-and-tests-only',
    PUBLIC_URL: url,
    FIRMWARE_DOWNLOAD_URL: downloadUrl,
    HOST: LOOPBACK_ADDRESS,
    PORT: String(ports.httpPort),
    MQTT_PORT: String(ports.mqttPort),
    MQTT_PUBLIC_HOST: MQTT_HOST,
    SMTP_URL: mailInbox.smtpUrl,
    MAIL_FROM: 'Smart Device Control <server@example.com>',
    WEB_APP_DIRECTORY: options.webAppDirectory,
    TRUST_PROXY: 'loopback',
    LOG_LEVEL: 'error',
    ...options.environment,
  });
  const launchServer = (ports: ServerPorts) =>
    startServer(loadConfig(buildSettings(ports)), options.serverDependencies);
  const firstServer = await launchServer({ httpPort: 0, mqttPort: options.mqttPort ?? 0 });
  const { httpUrl: serverUrl, mqttPort, caCertificatePem } = firstServer;
  let server: typeof firstServer | undefined = firstServer;
  const stopServer = async () => {
    await server?.stop();
    server = undefined;
  };
  cleanupStack.addCleanup(stopServer);

  const { signInUser, signUpUser } = createUserSessionFactory(serverUrl, mailInbox);
  const createUser = (credentials?: Partial<UserCredentials>) =>
    signUpUser({
      email: `${createRandomName('user')}@example.com`,
      password: 'test-password-1',
      ...credentials,
    });

  let manufacturer: Promise<UserSession> | undefined;
  const simulator = new Simulator({
    delays: options.delays,
    openSocket: createSocketOpener({
      hostName: MQTT_HOST,
      ipAddress: LOOPBACK_ADDRESS,
      port: mqttPort,
      caCertificatePem,
    }),
    openDownload: createDownloadOpener(downloadUrl, tls.cert),
    issueCredentials: async (flash) =>
      claimCredentials((await (manufacturer ??= createUser())).api, flash),
  });
  cleanupStack.addCleanup(() => simulator.removeBoards());

  const mqttAddress = { mqttHost: MQTT_HOST, mqttPort };
  const gateway = await startGateway({
    host,
    port,
    serverUrl,
    metroUrl: options.metroUrl,
    simulator,
    mqttAddress,
  });
  cleanupStack.addCleanup(gateway.stop);

  return {
    /** Origin of the app, the API and the simulator. */
    url,
    simulatorUrl: url + SIMULATOR_PATH,
    /** The server without the gateway in front. */
    serverUrl,
    mqttPort,
    caCertificatePem,
    firstRunUrl: firstServer.firstRunUrl,
    schemaName,
    /** The server's environment, with which the CLI reaches the same data. */
    settings: buildSettings(firstServer),
    simulator,
    createUser,
    async createAdmin() {
      const user = await createUser();
      await grantAdminRole(databaseUrl, schemaName, user.id);
      return user;
    },
    signInUser,
    mailPagePort: mailInbox.pagePort,
    readMailedCode: mailInbox.readMailedCode,
    stopServer,
    /** Starts the server again on the same ports, if `stopServer` has stopped it. */
    resumeServer: async () => {
      server ??= await launchServer(firstServer);
    },
  };
}

/** Starts the real server, a mail inbox and the simulator behind one origin. */
export async function startStack(options: StackOptions = {}) {
  const cleanupStack = new CleanupStack();
  const stopStack = () => cleanupStack.runCleanups();
  try {
    return { ...(await startComponents(options, cleanupStack)), stop: stopStack };
  } catch (error) {
    await stopStack();
    throw error;
  }
}
