import type { IConnectPacket } from 'mqtt-packet';
import type { Logger } from 'pino';
import type { MqttSocket, SocketListener } from './mqtt-socket';

const CONNECT_TIMEOUT_MS = 30_000;
/** MQTT closes a connection after 1.5 keepalive periods of silence. */
const TIMEOUT_MS_PER_KEEPALIVE_SECOND = 1500;
const RETURN_CODES = { accepted: 0, unsupportedVersion: 1, serverUnavailable: 3, notAuthorized: 5 };

type Refusal = Exclude<keyof typeof RETURN_CODES, 'accepted'>;

interface HandshakeOptions {
  /** Resolves to null if the client may not connect. */
  authenticateClient: (clientId: string) => Promise<SocketListener | null>;
  logger: Logger;
}

async function admitClient(
  { clientId, protocolVersion }: IConnectPacket,
  { authenticateClient, logger }: HandshakeOptions,
): Promise<SocketListener | Refusal> {
  if (protocolVersion === 5) return 'unsupportedVersion';
  try {
    return (await authenticateClient(clientId)) ?? 'notAuthorized';
  } catch (error) {
    logger.warn({ err: error, clientId }, 'MQTT client was not authenticated');
    return 'serverUnavailable';
  }
}

/**
 * Every session is clean and has no will, whatever the client asks for: a persistent session could
 * replay writes, and a will could overwrite a newer report.
 */
async function handleConnectPacket(
  socket: MqttSocket,
  packet: IConnectPacket,
  options: HandshakeOptions,
) {
  socket.clientId = packet.clientId;
  const admission = await admitClient(packet, options);
  const isRefused = typeof admission === 'string';
  const returnCode = RETURN_CODES[isRefused ? admission : 'accepted'];
  socket.sendPacket({ cmd: 'connack', returnCode, sessionPresent: false });
  if (isRefused) {
    socket.tlsSocket.destroySoon();
    return;
  }
  if (packet.keepalive) {
    socket.startInactivityTimeout(packet.keepalive * TIMEOUT_MS_PER_KEEPALIVE_SECOND);
  }
  socket.setListener(admission);
}

/** Answers the CONNECT packet, and passes the later packets to the authenticated listener. */
export function performMqttHandshake(socket: MqttSocket, options: HandshakeOptions): void {
  const timeout = setTimeout(() => {
    socket.close(new Error(`CONNECT did not arrive: timeoutMs=${CONNECT_TIMEOUT_MS}`));
  }, CONNECT_TIMEOUT_MS);
  socket.onClosing = () => clearTimeout(timeout);
  socket.readFirstPacket((packet) => {
    clearTimeout(timeout);
    if (packet.cmd === 'connect') void handleConnectPacket(socket, packet, options);
    else socket.close(new Error(`First packet is not CONNECT: type=${packet.cmd}`));
  });
}
