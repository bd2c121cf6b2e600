import type { Logger } from 'pino';
import type { Channel, EventBus } from './event-bus';

type Listener = (message: unknown) => void;

export class InProcessEventBus implements EventBus {
  private readonly listenersByChannelName = new Map<string, Set<Listener>>();

  constructor(private readonly logger: Logger) {}

  publishMessage<Message>(channel: Channel<Message>, message: Message): void {
    for (const listener of this.listenersByChannelName.get(channel.name) ?? []) {
      try {
        listener(message);
      } catch (error) {
        this.logger.error({ err: error, channelName: channel.name }, 'Event bus listener failed');
      }
    }
  }

  addListener<Message>(channel: Channel<Message>, listener: (message: Message) => void) {
    // The channel name determines the message type, which the map cannot express.
    const untypedListener = listener as Listener;
    const listeners = this.listenersByChannelName.get(channel.name) ?? new Set();
    this.listenersByChannelName.set(channel.name, listeners.add(untypedListener));
    return () => {
      listeners.delete(untypedListener);
    };
  }
}
