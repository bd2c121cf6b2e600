import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * `reset` closes every connection. `drop` is a network partition: the data of a connection that
 * outlasts it arrives afterwards, as TCP retransmits it, but the peer of a socket that closes
 * meanwhile receives neither its data nor the close.
 */
type ProxyMode = 'forward' | 'drop' | 'reset';

const DEFAULT_POSTGRES_PORT = 5432;
const SOCKET_OPTIONS = { noDelay: true, allowHalfOpen: true };

/** Starts a loopback proxy to the host and port of `targetUrl`. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const delayedActions: (() => void)[] = [];
  let mode: ProxyMode = 'forward';

  function runWhenForwarding(action: () => void) {
    if (mode === 'drop') delayedActions.push(action);
    else action();
  }

  function forwardData(source: Socket, destination: Socket) {
    let hasEnded = false;
    function handleEnd() {
      if (hasEnded) return;
      hasEnded = true;
      const closingSocket = mode === 'drop' ? source : destination;
      runWhenForwarding(() => closingSocket.end());
    }
    sockets.add(source);
    source.on('data', (data) => runWhenForwarding(() => hasEnded || destination.write(data)));
    source.on('end', handleEnd).on('error', handleEnd);
    source.on('close', () => sockets.delete(source));
  }

  const server = createServer(SOCKET_OPTIONS, (client) => {
    if (mode === 'reset') return void client.resetAndDestroy();
    const port = Number(target.port || DEFAULT_POSTGRES_PORT);
    const upstream = connect({ host: target.hostname, port, ...SOCKET_OPTIONS });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy());
    delayedActions.splice(0).forEach(runWhenForwarding);
  }

  return {
    url: proxyUrl.href,
    setMode,
    async stop() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
