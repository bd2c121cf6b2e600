import { Aedes } from 'aedes';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Starts a loopback broker that keeps its retained messages in memory only. */
export async function startBroker(port: number, options = {}) {
  const broker = await Aedes.createBroker(options);
  const server = createServer({ noDelay: true }, broker.handle);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    async stop() {
      broker.close();
      await once(server.close(), 'close');
    },
  };
}
