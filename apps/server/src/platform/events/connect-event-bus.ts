import { serializeEnvelope, type LinkOptions } from './bus-envelope';
import type { EventBus } from './event-bus';
import { InProcessEventBus } from './in-process-event-bus';
import { connectOperatorLink } from './operator-link';
import type { RedisLink } from './redis-link';

interface ConnectedEventBus extends EventBus {
  close(): Promise<void>;
}

interface EventBusOptions extends Omit<LinkOptions, 'localBus'> {
  databaseUrl: string;
  redisUrl: string | null;
}

/** Creates the bus of a server process, linked to the operator CLI and to any other processes. */
export async function connectEventBus(options: EventBusOptions): Promise<ConnectedEventBus> {
  const { databaseUrl, redisUrl, namespace, logger } = options;
  const localBus = new InProcessEventBus(logger);
  const operatorLink = await connectOperatorLink({ databaseUrl, namespace, localBus, logger });
  let redisLink: RedisLink | undefined;
  try {
    if (redisUrl !== null) {
      // Imported on demand, so that a single process does not hold ioredis in memory.
      const { connectRedisLink } = await import('./redis-link');
      redisLink = await connectRedisLink({
        redisUrl,
        namespace,
        localBus,
        logger,
        announceInterruption: () => operatorLink.announceInterruption(),
      });
    }
  } catch (error) {
    await operatorLink.close();
    throw error;
  }

  return {
    publishMessage(channel, message) {
      // Sent first, so that a message published by a local listener follows it in every process.
      redisLink?.sendEnvelope(serializeEnvelope(channel, message));
      localBus.publishMessage(channel, message);
    },
    addListener: (channel, listener) => localBus.addListener(channel, listener),
    isInterrupted: () => redisLink?.isReady() === false,
    async close() {
      await Promise.all([operatorLink.close(), redisLink?.close()]);
    },
  };
}
