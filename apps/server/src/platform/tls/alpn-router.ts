import type { Socket } from 'node:net';
import { getExtensionData, readTlsClientHello } from 'read-tls-client-hello';
import { HANDSHAKE_TIMEOUT_MS, MQTT_ALPN_PROTOCOLS, type TlsAcceptor } from './tls-acceptor';

/**
 * Selects the TLS server by the ALPN protocols of the ClientHello. This precedes the handshake, so
 * browsers are never asked for a client certificate.
 */
export async function routeConnection(
  socket: Socket,
  { acceptMqtt, acceptHttps }: { acceptMqtt: TlsAcceptor; acceptHttps: TlsAcceptor },
): Promise<void> {
  const timeout = setTimeout(() => socket.destroy(), HANDSHAKE_TIMEOUT_MS);
  try {
    const protocols = getExtensionData(await readTlsClientHello(socket), 'alpn')?.protocols ?? [];
    if (protocols.some((protocol) => MQTT_ALPN_PROTOCOLS.includes(protocol))) acceptMqtt(socket);
    else acceptHttps(socket);
  } catch {
    // The client does not speak TLS, or has disconnected.
    socket.destroy();
  } finally {
    clearTimeout(timeout);
  }
}
