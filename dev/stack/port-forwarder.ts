import { once, setMaxListeners } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';

/** Forwards `port`, or any free port if that one is taken, to `targetPort` on loopback. */
export async function startPortForwarder(
  { host, port }: { host: string; port: number },
  targetPort: number,
) {
  const stopController = new AbortController();
  const { signal } = stopController;
  setMaxListeners(0, signal);
  const server = createServer((socket) => {
    pipeline(socket, connect(targetPort, '127.0.0.1'), socket, { signal }).catch(() => undefined);
  });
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
