import type { Logger } from 'pino';
import { connectInfrastructure } from './composition/connect-infrastructure';
import { createLayers } from './composition/create-layers';
import type { Layer } from './composition/layer';
import { PortListeners, type BoundPorts } from './composition/port-listeners';
import type { Config } from './config/config';
import { createHttpApp, type RouteAddress } from './http/create-http-app';
import { CleanupStack } from './infrastructure/cleanup-stack';
import { systemClock, type Clock } from './infrastructure/clock';
import type { Infrastructure } from './infrastructure/infrastructure';
import { createLogger } from './infrastructure/logger';
import { createRetentionSchedule } from './infrastructure/retention';
import type { Notifier } from './modules/notifications/notifier';
import { registerServerInfoRoutes } from './modules/server-info/server-info.routes';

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
  stop: () => Promise<void>;
}

async function startServices(
  infrastructure: Infrastructure,
  notifier: Notifier | undefined,
  cleanupStack: CleanupStack,
): Promise<Omit<RunningServer, 'stop'>> {
  const namedLayers = createLayers(infrastructure, notifier);
  const { accountLayer, identityLayer, nodeLayer } = namedLayers;
  const layers = Object.values<Layer>(namedLayers);
  // Verifies APP_SECRET before any layer starts.
  const caCertificatePem = await identityLayer.certificateService.getCaCertificatePem();

  const { app, routes } = await createHttpApp(infrastructure, (accessToken) =>
    accountLayer.sessionService.authenticateAccessToken(accessToken),
  );
  registerServerInfoRoutes(app, infrastructure);
  for (const layer of layers) await layer.registerRoutes(app);

  const listeners = new PortListeners(app, infrastructure.config, infrastructure.logger);
  cleanupStack.addCleanup(() => listeners.destroyConnections());
  for (const layer of layers) {
    await layer.start?.();
    cleanupStack.addCleanup(() => layer.stop?.());
  }
  const retentionTasks = layers.flatMap((layer) => layer.retentionTasks);
  const retentionSchedule = createRetentionSchedule(retentionTasks, infrastructure);
  retentionSchedule.start();
  cleanupStack.addCleanup(() => retentionSchedule.stop());

  cleanupStack.addCleanup(() => listeners.closePorts());
  const ports = await listeners.openPorts({
    caCertificatePem,
    serverCertificate: identityLayer.serverCertificate,
    handleNodeConnection: nodeLayer.handleNodeConnection,
  });
  return { ...ports, httpUrl: app.listeningOrigin, caCertificatePem, routes };
}

/** Migrates the database and serves HTTP and MQTT. A failed start leaves nothing open. */
export async function startServer(
  config: Config,
  dependencies: ServerDependencies = {},
): Promise<RunningServer> {
  const { clock = systemClock, logger = createLogger(config.logLevel), notifier } = dependencies;
  const cleanupStack = new CleanupStack();
  try {
    const infrastructure = await connectInfrastructure({ config, logger, clock }, cleanupStack);
    const server = await startServices(infrastructure, notifier, cleanupStack);
    const { httpPort, httpsPort, mqttPort } = server;
    logger.info({ publicUrl: config.publicUrl, httpPort, httpsPort, mqttPort }, 'Server started');
    let shutdown: Promise<void> | undefined;
    return { ...server, stop: () => (shutdown ??= cleanupStack.runCleanups()) };
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
}
