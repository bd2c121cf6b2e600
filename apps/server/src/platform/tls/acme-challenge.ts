import type { Socket } from 'node:net';
import { TLSSocket, createSecureContext } from 'node:tls';
import type { TlsCredentials } from './server-certificate';
import { HANDSHAKE_TIMEOUT_MS } from './tls-acceptor';

export const ACME_ALPN_PROTOCOL = 'acme-tls/1';

type ChallengeLoader = () => Promise<TlsCredentials | undefined>;

/** Answers a CA's validation (RFC 8737), which consists of the handshake alone. */
export function createChallengeAcceptor(loadChallenge: ChallengeLoader) {
  // Anybody can open such connections, so concurrent ones share one query.
  let pendingLoad: ReturnType<ChallengeLoader> | undefined;
  return async (socket: Socket): Promise<void> => {
    pendingLoad ??= loadChallenge().finally(() => (pendingLoad = undefined));
    const credentials = await pendingLoad;
    if (credentials === undefined || socket.destroyed) {
      socket.destroy();
      return;
    }
    const tlsSocket = new TLSSocket(socket, {
      isServer: true,
      ALPNProtocols: [ACME_ALPN_PROTOCOL],
      secureContext: createSecureContext(credentials),
    });
    const timeout = setTimeout(() => tlsSocket.destroy(), HANDSHAKE_TIMEOUT_MS);
    tlsSocket.on('error', () => tlsSocket.destroy());
    tlsSocket.on('close', () => clearTimeout(timeout)).resume();
  };
}
