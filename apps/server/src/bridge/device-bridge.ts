import type { Socket } from 'node:net';
import type { TLSSocket } from 'node:tls';
import type { Aedes, Client } from 'aedes';
import { Gauge } from 'prom-client';
import { PeriodicTask } from '../concurrency/periodic-task';
import { HOUR_MS } from '../infrastructure/durations';
import type { Infrastructure } from '../infrastructure/infrastructure';
import {
  certificateRevocationChannel,
  type IdentityService,
} from '../modules/identities/identities.service';
import { nodesConnectedChannel } from '../modules/presence/presence.service';
import type { ProcessLock } from '../modules/presence/process-lock';
import { busInterruptionChannel } from '../realtime/event-bus';
import type { ConnectionRegistry } from './connection-registry';
import { createMqttBroker } from './mqtt-broker';
import { NodeConnection, type ConnectionDependencies } from './node-connection';
import { NodeStream } from './node-stream';

interface BridgeDependencies
  extends ConnectionDependencies, Pick<Infrastructure, 'eventBus' | 'metrics'> {
  identityService: IdentityService;
  processLock: ProcessLock;
  connectionRegistry: ConnectionRegistry;
}

/** Admits the MQTT connections of nodes with a valid certificate, and closes obsolete ones. */
export class DeviceBridge {
  private broker?: Aedes;
  private removeListeners: (() => void)[] = [];
  /** Covers a revocation whose message did not arrive. */
  private readonly certificateCheck: PeriodicTask;

  constructor(private readonly dependencies: BridgeDependencies) {
    const { clock, logger, metrics, connectionRegistry } = dependencies;
    this.certificateCheck = new PeriodicTask({
      name: 'certificate check',
      intervalMs: HOUR_MS,
      clock,
      logger,
      runTask: () => this.closeRevokedConnections(),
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

  async start(): Promise<void> {
    const { eventBus, logger, processLock, connectionRegistry } = this.dependencies;
    const closeConnection = (nodeId: string) => connectionRegistry.findConnection(nodeId)?.close();
    this.broker = await createMqttBroker((client) => this.authenticateClient(client), logger);
    this.certificateCheck.start();
    this.removeListeners = [
      eventBus.addListener(certificateRevocationChannel, ({ nodeId }) => closeConnection(nodeId)),
      eventBus.addListener(busInterruptionChannel, () => this.certificateCheck.requestRun()),
      eventBus.addListener(nodesConnectedChannel, ({ processId, nodeIds }) => {
        if (processId !== processLock.processId) nodeIds.forEach(closeConnection);
      }),
    ];
  }

  /** `tlsSocket` has completed a mutual TLS handshake over `tcpSocket`. */
  handleConnection(tlsSocket: TLSSocket, tcpSocket: Socket): void {
    const { clock } = this.dependencies;
    if (this.broker) this.broker.handle(new NodeStream(tlsSocket, tcpSocket, clock));
    else tlsSocket.destroy();
  }

  async stop(): Promise<void> {
    const { broker } = this;
    this.broker = undefined;
    for (const removeListener of this.removeListeners) removeListener();
    for (const connection of this.dependencies.connectionRegistry.listConnections())
      connection.close();
    if (broker) await new Promise<void>((resolve) => broker.close(resolve));
    await this.certificateCheck.stop();
  }

  private async authenticateClient(client: Client): Promise<NodeConnection | null> {
    const { identityService, connectionRegistry, logger } = this.dependencies;
    // handleConnection is the only source of the broker's streams.
    const stream = client.conn as NodeStream;
    const nodeId = await identityService.authenticateSocket(stream.tlsSocket);
    if (stream.destroyed || !this.broker) return null;
    if (nodeId !== client.id) {
      logger.info({ nodeId, clientId: client.id }, 'Certificate is not valid for the client id');
      return null;
    }
    const connection = new NodeConnection(client, stream, this.dependencies);
    await connectionRegistry.openConnection(connection);
    return connection;
  }

  private async closeRevokedConnections(): Promise<void> {
    const { identityService, connectionRegistry } = this.dependencies;
    await Promise.all(
      connectionRegistry.listConnections().map(async (connection) => {
        const nodeId = await identityService.authenticateSocket(connection.stream.tlsSocket);
        if (nodeId === null) connection.close();
      }),
    );
  }
}
