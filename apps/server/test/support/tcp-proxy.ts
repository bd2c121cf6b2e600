import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `drop` keeps connections open and discards their data; `reset` closes them. */
type ProxyMode = 'forward' | 'drop' | 'reset';

/** Starts a loopback proxy to the host and port of `targetUrl`. */
export async function startTcpProxy(targetUrl: string, defaultPort = 5432) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (data) => mode === 'forward' && destination.write(data));
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'reset') return void client.resetAndDestroy();
    const port = Number(target.port || defaultPort);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: proxyUrl.href,
    port: proxyUrl.port,
    setMode,
    async stop() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
