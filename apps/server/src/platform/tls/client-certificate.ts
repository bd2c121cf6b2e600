import { X509Certificate } from 'node:crypto';
import type { Logger } from 'pino';
import { isSignedBy } from './certificate-chain';
import type { TlsConnectionHandler } from './tls-acceptor';

const CLIENT_AUTHENTICATION_OID = '1.3.6.1.5.5.7.3.2';

function isClientCertificate(certificate: X509Certificate | undefined, issuer: X509Certificate) {
  if (certificate === undefined || !isSignedBy(certificate, issuer)) return false;
  // Contrary to its type, keyUsage is undefined for a certificate without the extension.
  return new Set(certificate.keyUsage).has(CLIENT_AUTHENTICATION_OID);
}

/**
 * Passes on only the connections with a client certificate of the CA. Unlike OpenSSL, this ignores
 * the validity period: the clock may be wrong now, or may have been wrong at the time of issue.
 */
export function requireClientCertificate(
  caCertificatePem: string,
  logger: Logger,
  handleConnection: TlsConnectionHandler,
): TlsConnectionHandler {
  const issuer = new X509Certificate(caCertificatePem);
  return (tlsSocket, tcpSocket) => {
    if (tlsSocket.authorized || isClientCertificate(tlsSocket.getPeerX509Certificate(), issuer)) {
      handleConnection(tlsSocket, tcpSocket);
      return;
    }
    const { authorizationError: reason, remoteAddress: ip } = tlsSocket;
    logger.debug({ reason, ip }, 'Client certificate was refused');
    tlsSocket.destroy();
  };
}
