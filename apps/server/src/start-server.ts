import type { Logger } from 'pino';
import { createDeviceBridge } from './bridge/device-bridge';
import { parseConfig } from './bridge/payloads/config-payload';
import { createModules } from './create-modules';
import type { Notifier } from './modules/notifications';
import { CleanupStack } from './platform/cleanup-stack';
import { systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config/config';
import { createHttpApp, type RouteAddress } from './platform/http/create-http-app';
import { createLogger } from './platform/logger';
import { connectServerPlatform, type Platform } from './platform/platform';
import { PortListeners, type BoundPorts } from './platform/port-listeners';
import { registerEventRoutes } from './realtime/events.routes';

export interface ServerDependencies {
  clock?: Clock;
  logger?: Logger;
  notifier?: Notifier;
}

export interface RunningServer extends BoundPorts {
  /** The origin of the plain HTTP listener. */
  httpUrl: string;
  caCertificatePem: string;
  routes: RouteAddress[];
  /** Null if the server had an administrator when it started. */
  firstRunUrl: string | null;
  stop: () => Promise<void>;
}

async function startServices(
  platform: Platform,
  notifier: Notifier | undefined,
  cleanupStack: CleanupStack,
): Promise<Omit<RunningServer, 'stop'>> {
  const { config, lifecycle, logger } = platform;
  const modules = createModules(platform, { parseConfig, notifier });
  const { accounts, identities } = modules;
  const bridge = createDeviceBridge(platform, modules);
  // Verifies APP_SECRET before any component starts.
  const caCertificatePem = await identities.certificateService.getCaCertificatePem();

  const { app, routes } = await createHttpApp(platform, (accessToken) =>
    accounts.authenticator.authenticateAccessToken(accessToken),
  );
  await lifecycle.registerRoutes(app);
  await registerEventRoutes(app, platform, modules);

  const listeners = new PortListeners(app, config, logger);
  cleanupStack.addCleanup(() => listeners.destroyConnections());
  await lifecycle.startComponents(cleanupStack);
  cleanupStack.addCleanup(() => listeners.closePorts());
  const ports = await listeners.openPorts({
    caCertificatePem,
    serverCertificate: identities.serverCertificate,
    handleNodeConnection: (tlsSocket, tcpSocket) => bridge.handleConnection(tlsSocket, tcpSocket),
  });
  lifecycle.handlePortsOpened();
  const firstRunUrl = await modules.admin.firstRunService.getLinkUrl();
  return { ...ports, httpUrl: app.listeningOrigin, caCertificatePem, routes, firstRunUrl };
}

/** Migrates the database and serves HTTP and MQTT. A failed start leaves nothing open. */
export async function startServer(
  config: Config,
  dependencies: ServerDependencies = {},
): Promise<RunningServer> {
  const { clock = systemClock, logger = createLogger(config.logLevel), notifier } = dependencies;
  const cleanupStack = new CleanupStack();
  try {
    const platform = await connectServerPlatform({ config, logger, clock }, cleanupStack);
    const server = await startServices(platform, notifier, cleanupStack);
    const { httpPort, httpsPort, mqttPort } = server;
    logger.info({ publicUrl: config.publicUrl, httpPort, httpsPort, mqttPort }, 'Server started');
    let shutdown: Promise<void> | undefined;
    return { ...server, stop: () => (shutdown ??= cleanupStack.runCleanups()) };
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
}
