import type { Logger } from 'pino';
import type { Channel, EventBus } from './event-bus';

/** A link is often silent, so only TCP keepalive detects that its peer is unreachable. */
export const LINK_KEEPALIVE_DELAY_MS = 5000;

/** A message as it travels between processes. */
interface BusEnvelope {
  channelName: string;
  message: unknown;
}

export interface LinkOptions {
  /** The database schema. It separates installations that share a database or a Redis server. */
  namespace: string;
  /** Receives the messages of the other processes. */
  localBus: EventBus;
  logger: Logger;
}

export function serializeEnvelope<Message>(channel: Channel<Message>, message: Message): string {
  return JSON.stringify({ channelName: channel.name, message } satisfies BusEnvelope);
}

/** Ignores a malformed `envelope`, which another program on the same channel may have sent. */
export function deliverEnvelope(envelope: string, { namespace, localBus, logger }: LinkOptions) {
  try {
    const { channelName, message } = JSON.parse(envelope) as BusEnvelope;
    localBus.publishMessage({ name: channelName }, message);
  } catch {
    logger.warn({ namespace }, 'Malformed event bus message');
  }
}
