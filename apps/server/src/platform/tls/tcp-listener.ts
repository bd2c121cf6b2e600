import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { Logger } from 'pino';

/** Holds the connection attempts of thousands of nodes after a restart. */
const BACKLOG_SIZE = 4096;

export interface TcpListener {
  port: number;
  /** Stops accepting connections and leaves the open ones. */
  closePort(): void;
  destroyConnections(): void;
}

export async function openTcpListener(
  address: { host: string; port: number },
  logger: Logger,
  handleConnection: (socket: Socket) => void,
): Promise<TcpListener> {
  const sockets = new Set<Socket>();
  function removeSocket(this: Socket): void {
    sockets.delete(this);
  }
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket.on('close', removeSocket).on('error', removeSocket));
    handleConnection(socket);
  });
  await once(server.listen({ ...address, backlog: BACKLOG_SIZE }), 'listening');
  server.on('error', (error) => logger.error({ err: error }, 'Accepting a connection failed'));
  return {
    port: (server.address() as AddressInfo).port,
    closePort: () => server.close(),
    destroyConnections: () => sockets.forEach((socket) => socket.destroy()),
  };
}
