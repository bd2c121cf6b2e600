/** A named stream of JSON-serializable messages. The module that publishes on it defines it. */
export interface Channel<Message> {
  readonly name: string;
  /** Carries the message type; never set. */
  readonly messageType?: Message;
}

export function defineChannel<Message>(name: string): Channel<Message> {
  return { name };
}

/** Delivers messages to the listeners of every server process, in order per publisher. */
export interface EventBus {
  /** Calls the listeners of this process before it returns. Never throws. */
  publishMessage<Message>(channel: Channel<Message>, message: Message): void;
  /** Returns a function that removes the listener. */
  addListener<Message>(channel: Channel<Message>, listener: (message: Message) => void): () => void;
  /** True while messages do not reach the other server processes, or do not arrive from them. */
  isInterrupted?(): boolean;
}

/**
 * Published when a link between processes was interrupted. Messages may have been lost, so
 * listeners discard whatever they derived from earlier messages.
 */
export const busInterruptionChannel = defineChannel<null>('bus-interruption');
