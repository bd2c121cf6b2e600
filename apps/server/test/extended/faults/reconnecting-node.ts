import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import type { ServerProcess } from '../../support/server-process';

const RETRY_INTERVAL_MS = 50;

/**
 * Moves `node` to `firstServer`. From then on it behaves like firmware behind a load balancer: it
 * reconnects to one of `servers`, and repeats its unacknowledged messages in order.
 */
export async function keepNodeConnected(
  node,
  firstServer: ServerProcess,
  servers: ServerProcess[],
) {
  const { publishMessage } = node;
  let isFinished = false;
  let outbox = Promise.resolve();
  onTestFinished(() => void (isFinished = true));

  async function reconnectAfterClose() {
    for (let attemptIndex = 0; !isFinished; attemptIndex++) {
      await node.client.closed;
      await waitForTimeout(RETRY_INTERVAL_MS);
      const server = servers[attemptIndex % servers.length];
      // The port of a process that has ended may belong to another program by now.
      if (server.isRunning()) await node.connect(server).catch(() => undefined);
    }
  }

  async function publishUntilAcknowledged(topicSuffix: string, payload: unknown) {
    while (!isFinished) {
      try {
        return await publishMessage(topicSuffix, payload);
      } catch {
        await waitForTimeout(RETRY_INTERVAL_MS);
      }
    }
  }

  await node.connect(firstServer);
  void reconnectAfterClose();
  node.publishMessage = (topicSuffix: string, payload: unknown) =>
    (outbox = outbox.then(() => publishUntilAcknowledged(topicSuffix, payload)));
}
