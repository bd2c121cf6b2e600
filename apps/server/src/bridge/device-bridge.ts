import type { Socket } from 'node:net';
import type { TLSSocket } from 'node:tls';
import { Gauge } from 'prom-client';
import type { Modules } from '../create-modules';
import { updatesOfferedChannel } from '../modules/firmware';
import { certificateRevocationChannel, type IdentityService } from '../modules/identities';
import { nodeReleasedChannel, nodesConnectedChannel, type WriteDispatcher } from '../modules/state';
import { HOUR_MS } from '../platform/clock';
import { busInterruptionChannel } from '../platform/events/event-bus';
import type { Platform } from '../platform/platform';
import { PeriodicTask } from '../platform/tasks/periodic-task';
import { ConnectionRegistry } from './connection-registry';
import { performMqttHandshake } from './mqtt-handshake';
import { MqttSocket } from './mqtt-socket';
import { NodeConnection, type ConnectionDependencies } from './node-connection';

interface BridgeDependencies
  extends ConnectionDependencies, Pick<Platform, 'eventBus' | 'metrics' | 'processLock'> {
  identityService: IdentityService;
  writeDispatcher: WriteDispatcher;
  connectionRegistry: ConnectionRegistry;
}

/** Admits the MQTT connections of nodes with a valid certificate, and closes obsolete ones. */
class DeviceBridge {
  private isRunning = false;
  /** Counts the announced revocations, and the bus interruptions that may have hidden one. */
  private invalidationCount = 0;
  private removeListeners: (() => void)[] = [];
  /** Covers a revocation or release whose message did not arrive. */
  private readonly connectionCheck: PeriodicTask;

  constructor(private readonly dependencies: BridgeDependencies) {
    const { clock, logger, metrics, connectionRegistry } = dependencies;
    this.connectionCheck = new PeriodicTask({
      name: 'connection check',
      intervalMs: HOUR_MS,
      clock,
      logger,
      runTask: async () => {
        await this.closeRevokedConnections();
        for (const nodeId of await dependencies.reportService.listNodeIdsWithErasures()) {
          connectionRegistry.findConnection(nodeId)?.handleRelease();
        }
      },
    });
    new Gauge({
      name: 'sdc_mqtt_connections',
      help: 'Nodes that are connected to this process.',
      registers: [metrics],
      collect() {
        this.set(connectionRegistry.listConnections().length);
      },
    });
  }

  start(): void {
    const { eventBus, processLock, connectionRegistry, writeDispatcher } = this.dependencies;
    const closeConnection = (nodeId: string) => connectionRegistry.findConnection(nodeId)?.close();
    this.isRunning = true;
    this.connectionCheck.start();
    writeDispatcher.start(
      (delivery) =>
        connectionRegistry.findConnection(delivery.nodeId)?.deliverWrites(delivery) ?? false,
    );
    this.removeListeners = [
      eventBus.addListener(certificateRevocationChannel, ({ nodeId }) => {
        this.invalidationCount++;
        closeConnection(nodeId);
      }),
      eventBus.addListener(busInterruptionChannel, () => {
        this.invalidationCount++;
        this.connectionCheck.requestRun();
      }),
      eventBus.addListener(nodeReleasedChannel, ({ nodeId }) => {
        connectionRegistry.findConnection(nodeId)?.handleRelease();
      }),
      eventBus.addListener(updatesOfferedChannel, (offers) => {
        for (const offer of offers) {
          connectionRegistry.findConnection(offer.nodeId)?.updateLink?.sendOffer(offer);
        }
      }),
      eventBus.addListener(nodesConnectedChannel, ({ processId, nodeIds }) => {
        if (processId !== processLock.processId) nodeIds.forEach(closeConnection);
      }),
    ];
  }

  /** `tlsSocket` has completed a mutual TLS handshake over `tcpSocket`. */
  handleConnection(tlsSocket: TLSSocket, tcpSocket: Socket): void {
    const socket = new MqttSocket(tlsSocket, tcpSocket, this.dependencies);
    performMqttHandshake(socket, {
      authenticateClient: (clientId) => this.authenticateClient(socket, clientId),
      logger: this.dependencies.logger,
    });
  }

  async stop(): Promise<void> {
    const { connectionRegistry, presenceService, reportService, writeDispatcher } =
      this.dependencies;
    this.isRunning = false;
    presenceService.beginShutdown();
    for (const removeListener of this.removeListeners) removeListener();
    for (const connection of connectionRegistry.listConnections()) connection.close();
    await Promise.all([
      this.connectionCheck.stop(),
      writeDispatcher.stop(),
      reportService.waitUntilIdle(),
    ]);
  }

  private async authenticateClient(
    socket: MqttSocket,
    clientId: string,
  ): Promise<NodeConnection | null> {
    const { identityService, connectionRegistry, logger } = this.dependencies;
    const { invalidationCount } = this;
    const nodeId = await identityService.authenticateSocket(socket.tlsSocket);
    if (!this.isRunning) socket.close();
    if (socket.isClosed) return null;
    // A revocation that arrived during the query found no connection to close.
    if (invalidationCount !== this.invalidationCount) {
      return this.authenticateClient(socket, clientId);
    }
    if (nodeId !== clientId) {
      logger.info({ nodeId, clientId }, 'Certificate is not valid for the client id');
      return null;
    }
    const connection = new NodeConnection(nodeId, socket, this.dependencies);
    await connectionRegistry.openConnection(connection);
    return connection;
  }

  private async closeRevokedConnections(): Promise<void> {
    const { identityService, connectionRegistry } = this.dependencies;
    await Promise.all(
      connectionRegistry.listConnections().map(async (connection) => {
        const nodeId = await identityService.authenticateSocket(connection.socket.tlsSocket);
        if (nodeId === null) connection.close();
      }),
    );
  }
}

export function createDeviceBridge(
  { clock, eventBus, lifecycle, logger, metrics, processLock }: Platform,
  { identities, nodes, state, history, alerts, firmware }: Modules,
): DeviceBridge {
  const bridge = new DeviceBridge({
    clock,
    eventBus,
    logger,
    metrics,
    processLock,
    connectionRegistry: new ConnectionRegistry(),
    identityService: identities.identityService,
    associationService: nodes.associationService,
    presenceService: state.presenceService,
    reportGapDetector: state.reportGapDetector,
    reportService: state.reportService,
    writeDispatcher: state.writeDispatcher,
    sampleRecorder: history.sampleRecorder,
    nodeAlertService: alerts.nodeAlertService,
    updateTracker: firmware.updateTracker,
  });
  lifecycle.addComponent(bridge);
  return bridge;
}
