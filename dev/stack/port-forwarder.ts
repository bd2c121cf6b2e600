import { once, setMaxListeners } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { createServer as createTlsServer, type TlsOptions } from 'node:tls';

/** Forwards `port`, or any free port if that one is taken, to loopback. With `tls`, it ends TLS. */
export async function startPortForwarder(
  { host, port, tls }: { host: string; port: number; tls?: TlsOptions },
  getTargetPort: () => number,
) {
  const stopController = new AbortController();
  const { signal } = stopController;
  setMaxListeners(0, signal);
  const forwardSocket = (socket: Socket) => {
    pipeline(socket, connect(getTargetPort(), '127.0.0.1'), socket, { signal }).catch(
      () => undefined,
    );
  };
  const server = tls ? createTlsServer(tls, forwardSocket) : createServer(forwardSocket);
  await once(server.listen(port, host), 'listening').catch(() =>
    once(server.listen(0, host), 'listening'),
  );
  return {
    port: (server.address() as AddressInfo).port,
    stop() {
      server.close();
      stopController.abort();
    },
  };
}
