import { constants } from 'node:crypto';
import { createServer, type Server, type TlsOptions, type TLSSocket } from 'node:tls';
import type { Logger } from 'pino';
import type { ServerCertificate } from './server-certificate';
import { STOCK_FIRMWARE_ALPN_PROTOCOL } from './stock-firmware';

export const MQTT_ALPN_PROTOCOLS = [STOCK_FIRMWARE_ALPN_PROTOCOL, 'mqtt'];
export const HANDSHAKE_TIMEOUT_MS = 30_000;

export const HTTPS_OPTIONS: TlsOptions = { ALPNProtocols: ['http/1.1'] };

export function buildMqttOptions(caCertificatePem: string): TlsOptions {
  return {
    ALPNProtocols: MQTT_ALPN_PROTOCOLS,
    ca: caCertificatePem,
    requestCert: true,
    rejectUnauthorized: true,
    // Firmware never resumes a session, and issuing a ticket decodes the client certificate again.
    secureOptions: constants.SSL_OP_NO_TICKET | constants.SSL_OP_NO_RENEGOTIATION,
  };
}

/** Creates a server that binds no port: it secures the sockets emitted to it as `connection`. */
export async function createTlsServer(
  protocolOptions: TlsOptions,
  { serverCertificate, logger }: { serverCertificate: ServerCertificate; logger: Logger },
  handleConnection: (socket: TLSSocket) => void,
): Promise<Server> {
  const options: TlsOptions = {
    ...protocolOptions,
    minVersion: 'TLSv1.2',
    handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
  };
  const server = createServer({ ...options, ...(await serverCertificate.getCredentials()) });
  serverCertificate.on('renewal', (credentials) => {
    server.setSecureContext({ ...options, ...credentials });
  });
  return server.on('secureConnection', handleConnection).on('tlsClientError', (error, socket) => {
    logger.debug({ err: error, ip: socket.remoteAddress }, 'TLS handshake failed');
    socket.destroy();
  });
}
