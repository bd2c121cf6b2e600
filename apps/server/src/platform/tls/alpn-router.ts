import type { Socket } from 'node:net';
import { getExtensionData, readTlsClientHello } from 'read-tls-client-hello';
import { ACME_ALPN_PROTOCOL } from './acme-challenge';
import { HANDSHAKE_TIMEOUT_MS, MQTT_ALPN_PROTOCOLS, type TlsAcceptor } from './tls-acceptor';

interface Acceptors {
  acceptMqtt: TlsAcceptor;
  acceptHttps: TlsAcceptor;
  acceptChallenge: (socket: Socket) => Promise<void>;
}

/**
 * Selects the TLS server by the ALPN protocols of the ClientHello. This precedes the handshake, so
 * browsers are never asked for a client certificate.
 */
export async function routeConnection(
  socket: Socket,
  { acceptMqtt, acceptHttps, acceptChallenge }: Acceptors,
): Promise<void> {
  const timeout = setTimeout(() => socket.destroy(), HANDSHAKE_TIMEOUT_MS);
  try {
    const protocols = getExtensionData(await readTlsClientHello(socket), 'alpn')?.protocols ?? [];
    if (protocols.some((protocol) => MQTT_ALPN_PROTOCOLS.includes(protocol))) acceptMqtt(socket);
    else if (protocols.includes(ACME_ALPN_PROTOCOL)) await acceptChallenge(socket);
    else acceptHttps(socket);
  } catch {
    // The client does not speak TLS or has disconnected, or the challenge could not be loaded.
    socket.destroy();
  } finally {
    clearTimeout(timeout);
  }
}
