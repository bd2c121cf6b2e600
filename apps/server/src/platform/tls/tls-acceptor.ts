import { constants } from 'node:crypto';
import type { Socket } from 'node:net';
import { createServer, type TlsOptions, type TLSSocket } from 'node:tls';
import type { Logger } from 'pino';
import type { ServerCertificate } from './server-certificate';

export const STOCK_FIRMWARE_ALPN_PROTOCOL = 'x-amzn-mqtt-ca';

export const MQTT_ALPN_PROTOCOLS = [STOCK_FIRMWARE_ALPN_PROTOCOL, 'mqtt'];
export const HANDSHAKE_TIMEOUT_MS = 30_000;

export const HTTPS_OPTIONS: TlsOptions = { ALPNProtocols: ['http/1.1'] };

export function buildMqttOptions(caCertificatePem: string): TlsOptions {
  return {
    ALPNProtocols: MQTT_ALPN_PROTOCOLS,
    ca: caCertificatePem,
    requestCert: true,
    // requireClientCertificate refuses the connection instead.
    rejectUnauthorized: false,
    // Firmware never resumes a session, and issuing a ticket decodes the client certificate again.
    secureOptions: constants.SSL_OP_NO_TICKET | constants.SSL_OP_NO_RENEGOTIATION,
  };
}

/** Takes over a TCP socket and performs the handshake. */
export type TlsAcceptor = (tcpSocket: Socket) => void;

/** `tcpSocket` underlies `tlsSocket`; only the former can reset the connection. */
export type TlsConnectionHandler = (tlsSocket: TLSSocket, tcpSocket: Socket) => void;

function getConnectionKey({ localAddress, localPort, remoteAddress, remotePort }: Socket): string {
  return [localAddress, localPort, remoteAddress, remotePort].join();
}

export async function createTlsAcceptor(
  protocolOptions: TlsOptions,
  { serverCertificate, logger }: { serverCertificate: ServerCertificate; logger: Logger },
  handleConnection: TlsConnectionHandler,
): Promise<TlsAcceptor> {
  const options: TlsOptions = {
    ...protocolOptions,
    minVersion: 'TLSv1.2',
    handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
  };
  const server = createServer({ ...options, ...(await serverCertificate.getCredentials()) });
  serverCertificate.on('renewal', (credentials) => {
    server.setSecureContext({ ...options, ...credentials });
  });

  // A TLSSocket has no public reference to its TCP socket, but both have the same addresses.
  const pendingSockets = new Map<string, Socket>();
  server.on('secureConnection', (tlsSocket) => {
    const connectionKey = getConnectionKey(tlsSocket);
    const tcpSocket = pendingSockets.get(connectionKey);
    pendingSockets.delete(connectionKey);
    if (tcpSocket) handleConnection(tlsSocket, tcpSocket);
    else tlsSocket.destroy();
  });
  server.on('tlsClientError', (error, tlsSocket) => {
    logger.debug({ err: error, ip: tlsSocket.remoteAddress }, 'TLS handshake failed');
    tlsSocket.destroy();
  });
  return (tcpSocket) => {
    const connectionKey = getConnectionKey(tcpSocket);
    pendingSockets.set(connectionKey, tcpSocket);
    tcpSocket.on('close', () => pendingSockets.delete(connectionKey));
    server.emit('connection', tcpSocket);
  };
}
