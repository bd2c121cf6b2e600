import type { AddressInfo, Socket } from 'node:net';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import { ConfigError } from './config/config-error';
import { getErrorMessage } from './errors';
import { trackConnections } from './http/connection-drain';
import { createSocketLimiter } from './http/connection-limits';
import type { HttpApp } from './http/register-endpoint';
import { quoteShellArgument } from './shell-argument';
import { createChallengeAcceptor } from './tls/acme-challenge';
import { routeConnection } from './tls/alpn-router';
import { requireClientCertificate } from './tls/client-certificate';
import type { ServerCertificate } from './tls/server-certificate';
import { openTcpListener, type TcpListener } from './tls/tcp-listener';
import {
  buildMqttOptions,
  createTlsAcceptor,
  HTTPS_OPTIONS,
  type TlsConnectionHandler,
} from './tls/tls-acceptor';

export interface BoundPorts {
  httpPort: number;
  httpsPort: number | null;
  mqttPort: number;
}

interface TlsListenerOptions {
  caCertificatePem: string;
  serverCertificate: ServerCertificate;
  handleNodeConnection: TlsConnectionHandler;
}

function throwPortError(settingName: string, cause: unknown): never {
  const problems = [`${settingName} cannot be opened on HOST: reason=${getErrorMessage(cause)}`];
  if ((cause as NodeJS.ErrnoException).code === 'EACCES' && process.platform === 'linux') {
    const command = `sudo setcap cap_net_bind_service=+ep ${quoteShellArgument(process.execPath)}`;
    problems.push(`Allow Node to open ports below 1024 with: ${command}`);
  }
  throw new ConfigError(problems, { cause });
}

/** Connects PORT, MQTT_PORT and HTTPS_PORT to the HTTP app and the MQTT broker. */
export class PortListeners {
  private readonly tcpListeners: TcpListener[] = [];
  private readonly drainHttpConnections: () => Promise<void>;
  private readonly handshakeLimiter: ReturnType<typeof createSocketLimiter>;

  constructor(
    private readonly app: HttpApp,
    private readonly config: Config,
    private readonly logger: Logger,
  ) {
    this.drainHttpConnections = trackConnections(app.server);
    this.handshakeLimiter = createSocketLimiter(config.trustProxy);
  }

  async openPorts(options: TlsListenerOptions): Promise<BoundPorts> {
    const { app, config, handshakeLimiter, logger } = this;
    const { caCertificatePem, serverCertificate, handleNodeConnection } = options;
    const tlsContext = { serverCertificate, logger };

    const mqttOptions = buildMqttOptions(caCertificatePem);
    const acceptMqtt = await createTlsAcceptor(
      mqttOptions,
      tlsContext,
      requireClientCertificate(caCertificatePem, logger, (tlsSocket, tcpSocket) => {
        handshakeLimiter.releaseSocket(tcpSocket);
        handleNodeConnection(tlsSocket, tcpSocket);
      }),
    );
    const mqttPort = await this.openTcpPort('MQTT_PORT', config.mqttPort, acceptMqtt);

    let httpsPort = null;
    if (config.httpsPort !== null) {
      const acceptHttps = await createTlsAcceptor(
        HTTPS_OPTIONS,
        tlsContext,
        (tlsSocket, tcpSocket) => {
          handshakeLimiter.releaseSocket(tcpSocket);
          app.server.emit('connection', tlsSocket);
        },
      );
      const acceptChallenge = createChallengeAcceptor(() => serverCertificate.loadChallenge());
      httpsPort = await this.openTcpPort('HTTPS_PORT', config.httpsPort, (socket) => {
        void routeConnection(socket, { acceptMqtt, acceptHttps, acceptChallenge });
      });
    }

    await app
      .listen({ host: config.host, port: config.port })
      .catch((error: unknown) => throwPortError('PORT', error));
    return { httpPort: (app.server.address() as AddressInfo).port, httpsPort, mqttPort };
  }

  /** Waits for the running HTTP requests. Nodes stay connected, since a request may need one. */
  async closePorts(): Promise<void> {
    this.tcpListeners.forEach((listener) => listener.closePort());
    await Promise.all([this.app.close(), this.drainHttpConnections()]);
  }

  destroyConnections(): void {
    this.tcpListeners.forEach((listener) => listener.destroyConnections());
  }

  private async openTcpPort(
    settingName: string,
    port: number,
    handleConnection: (socket: Socket) => void,
  ): Promise<number> {
    const address = { host: this.config.host, port };
    const listener = await openTcpListener(address, this.logger, (socket) => {
      if (this.handshakeLimiter.admitSocket(socket)) handleConnection(socket);
      else socket.destroy();
    }).catch((error: unknown) => throwPortError(settingName, error));
    this.tcpListeners.push(listener);
    return listener.port;
  }
}
