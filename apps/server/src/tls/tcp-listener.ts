import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { ConfigError } from '../config/config-error';
import { getErrorMessage } from '../infrastructure/error-message';

/** Holds the connection attempts of thousands of nodes after a restart. */
const BACKLOG_SIZE = 4096;

export interface ListenAddress {
  settingName: string;
  host: string;
  port: number;
}

/** Returns the bound port, which the system chooses if `address.port` is 0. */
export async function bindServer(server: Server, address: ListenAddress): Promise<number> {
  const { settingName, host, port } = address;
  try {
    await once(server.listen({ host, port, backlog: BACKLOG_SIZE }), 'listening');
  } catch (error) {
    const problem = `${settingName} cannot be opened on HOST: reason=${getErrorMessage(error)}`;
    throw new ConfigError([problem], { cause: error });
  }
  return (server.address() as AddressInfo).port;
}

export interface TcpListener {
  port: number;
  /** Stops accepting connections and leaves the open ones. */
  closePort(): void;
  destroyConnections(): void;
}

export async function openTcpListener(
  address: ListenAddress,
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
  return {
    port: await bindServer(server, address),
    closePort: () => server.close(),
    destroyConnections: () => sockets.forEach((socket) => socket.destroy()),
  };
}
